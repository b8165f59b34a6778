from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.errors import ErrorCode
from meguri.fairs.schemas import FairQuery
from meguri.gate import follow_ups, reports, scans
from meguri.gate.schemas import (
    FairPageQuery,
    ManualScanRequest,
    ScanListResponse,
    ScanRequest,
    ScanResponse,
    SummaryResponse,
    VisitorListResponse,
    VisitorQuery,
)
from meguri.gate.tickets import Ticket
from meguri.pagination import Page, PageQuery

SCAN_ERROR_CODES = (
    ErrorCode.INVALID_TICKET,
    ErrorCode.TICKET_CANCELLED,
    ErrorCode.WRONG_DATE,
    ErrorCode.WRONG_FAIR,
    ErrorCode.ALREADY_CHECKED_IN,
    ErrorCode.NOT_CHECKED_IN,
    ErrorCode.ALREADY_EXITED,
)

blueprint = FeatureBlueprint("gate", __name__, url_prefix="/gate")


def present_visitor_page(page: Page[Ticket]) -> dict[str, object]:
    visitors = [ticket._asdict() for ticket in page.items]
    return {"visitors": visitors, "next_cursor": page.next_cursor}


@blueprint.post("/scan")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(ScanRequest)
@blueprint.declare_output(ScanResponse)
@blueprint.declare_errors(*SCAN_ERROR_CODES)
def scan_token(json_data: ScanRequest) -> object:
    """Check in or exit. A repeated `requestId` returns the first result."""
    return scans.scan_token(get_actor(), json_data)


@blueprint.post("/visitors/<uuid:reservation_id>/scan")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(ManualScanRequest)
@blueprint.declare_output(ScanResponse)
@blueprint.declare_errors(*SCAN_ERROR_CODES)
def scan_manually(reservation_id: UUID, json_data: ManualScanRequest) -> object:
    return scans.scan_manually(get_actor(), reservation_id, json_data)


@blueprint.post("/scans/<uuid:scan_id>/hand-over")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.declare_output(ScanResponse)
@blueprint.declare_errors(ErrorCode.ALREADY_HANDED_OVER, ErrorCode.SCAN_UNDONE)
def hand_over_cards(scan_id: UUID) -> object:
    return follow_ups.hand_over_cards(get_actor(), scan_id)


@blueprint.post("/scans/<uuid:scan_id>/undo")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.declare_output(ScanResponse)
@blueprint.declare_errors(ErrorCode.NOT_UNDOABLE)
def undo_scan(scan_id: UUID) -> object:
    return follow_ups.undo_scan(get_actor(), scan_id)


@blueprint.get("/scans")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(PageQuery, location="query")
@blueprint.declare_output(ScanListResponse)
def list_device_scans(query_data: PageQuery) -> object:
    """List the scans of the caller's session, newest first."""
    page = reports.list_device_scans(get_actor(), query_data)
    return {"scans": page.items, "next_cursor": page.next_cursor}


@blueprint.get("/visitors")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(VisitorQuery, location="query")
@blueprint.declare_output(VisitorListResponse)
def search_visitors(query_data: VisitorQuery) -> object:
    """Search live tickets by name, kana or the start of the ticket number."""
    return present_visitor_page(reports.search_visitors(query_data))


@blueprint.get("/pending-handovers")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(FairPageQuery, location="query")
@blueprint.declare_output(VisitorListResponse)
def list_pending_handovers(query_data: FairPageQuery) -> object:
    return present_visitor_page(reports.list_pending_handovers(query_data))


@blueprint.get("/summary")
@blueprint.allow_roles(Role.FAIR_STAFF)
@blueprint.input(FairQuery, location="query")
@blueprint.declare_output(SummaryResponse)
@blueprint.declare_errors(ErrorCode.NOT_FOUND)
def summarize_fair(query_data: FairQuery) -> object:
    return reports.summarize_fair(query_data.fair_id)
