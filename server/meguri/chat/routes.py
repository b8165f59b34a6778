from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.chat import messages, threads
from meguri.chat.models import Thread
from meguri.chat.presenters import present_message, present_thread_with_company
from meguri.chat.schemas import (
    InterestResponse,
    MessageListResponse,
    MessagePageQuery,
    ReadRequest,
    ReportRequest,
    ThreadListResponse,
    ThreadResponse,
    UnreadResponse,
)
from meguri.errors import ErrorCode
from meguri.pagination import PageQuery

blueprint = FeatureBlueprint("chat", __name__)


def present_own_thread(thread: Thread) -> dict[str, object]:
    return present_thread_with_company(thread, threads.get_side(get_actor()))


@blueprint.post("/companies/<uuid:company_id>/interest")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(InterestResponse)
@blueprint.declare_errors(ErrorCode.PROFILE_INCOMPLETE)
def express_interest(company_id: UUID) -> object:
    return {"thread_id": threads.open_interest_thread(get_actor().user_id, company_id)}


@blueprint.get("/threads")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.input(PageQuery, location="query")
@blueprint.declare_output(ThreadListResponse)
def list_threads(query_data: PageQuery) -> object:
    page = threads.list_threads(get_actor(), query_data)
    return {
        "threads": [present_own_thread(thread) for thread in page.items],
        "next_cursor": page.next_cursor,
    }


@blueprint.get("/threads/unread")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.declare_output(UnreadResponse)
def count_unread() -> object:
    return threads.count_unread(get_actor())


@blueprint.get("/threads/<uuid:thread_id>")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.declare_output(ThreadResponse)
def get_thread(thread_id: UUID) -> object:
    return present_own_thread(threads.get_thread(get_actor(), thread_id))


@blueprint.get("/threads/<uuid:thread_id>/messages")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.input(MessagePageQuery, location="query")
@blueprint.declare_output(MessageListResponse)
def list_messages(thread_id: UUID, query_data: MessagePageQuery) -> object:
    """List the newest messages, oldest first. The cursor leads to older ones."""
    side = threads.get_side(get_actor())
    page = messages.list_messages(get_actor(), thread_id, query_data)
    return {
        "messages": [present_message(message, side) for message in page.items],
        "next_cursor": page.next_cursor,
    }


@blueprint.post("/threads/<uuid:thread_id>/read")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.input(ReadRequest)
@blueprint.declare_output(ThreadResponse)
def mark_thread_read(thread_id: UUID, json_data: ReadRequest) -> object:
    return present_own_thread(
        messages.mark_thread_read(get_actor(), thread_id, json_data.sequence)
    )


@blueprint.put("/threads/<uuid:thread_id>/block")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(ThreadResponse)
def block_thread(thread_id: UUID) -> object:
    return present_own_thread(threads.block_thread(get_actor(), thread_id))


@blueprint.delete("/threads/<uuid:thread_id>/block")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(ThreadResponse)
def unblock_thread(thread_id: UUID) -> object:
    return present_own_thread(threads.unblock_thread(get_actor(), thread_id))


@blueprint.post("/threads/<uuid:thread_id>/reports")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.input(ReportRequest)
@blueprint.declare_output(None, status_code=204)
@blueprint.declare_errors(ErrorCode.RATE_LIMITED)
def report_thread(thread_id: UUID, json_data: ReportRequest) -> None:
    threads.report_thread(get_actor(), thread_id, json_data)
