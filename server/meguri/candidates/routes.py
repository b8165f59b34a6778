from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.candidates import operations
from meguri.candidates.schemas import (
    CandidateListResponse,
    CandidateRequest,
    CandidateResponse,
)
from meguri.errors import ErrorCode
from meguri.pagination import PageQuery

blueprint = FeatureBlueprint("candidates", __name__)


@blueprint.get("/candidates")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.input(PageQuery, location="query")
@blueprint.declare_output(CandidateListResponse)
def list_candidates(query_data: PageQuery) -> object:
    """List candidates, most recently added first, each with the latest snapshot."""
    page = operations.list_candidates(get_actor(), query_data)
    return {"candidates": page.items, "next_cursor": page.next_cursor}


@blueprint.get("/candidates/<uuid:thread_id>")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.declare_output(CandidateResponse)
def get_candidate(thread_id: UUID) -> object:
    return operations.get_candidate(get_actor(), thread_id)


@blueprint.patch("/candidates/<uuid:thread_id>")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.input(CandidateRequest)
@blueprint.declare_output(CandidateResponse)
@blueprint.declare_errors(ErrorCode.NOTE_CHANGED, ErrorCode.THREAD_CLOSED)
def update_candidate(thread_id: UUID, json_data: CandidateRequest) -> object:
    return operations.update_candidate(get_actor(), thread_id, json_data)
