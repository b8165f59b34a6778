from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.errors import ErrorCode
from meguri.fairs.schemas import FairQuery
from meguri.interviews import booth_codes, operations
from meguri.interviews.schemas import (
    BoothCodeListResponse,
    BoothCodeResponse,
    InterviewListResponse,
    InterviewPreviewResponse,
    InterviewRequest,
    InterviewResponse,
    ShareListResponse,
)

INTERVIEW_ERROR_CODES = (
    ErrorCode.INVALID_CODE,
    ErrorCode.CODE_EXPIRED,
    ErrorCode.PROFILE_INCOMPLETE,
    ErrorCode.NOT_CHECKED_IN,
)

blueprint = FeatureBlueprint("interviews", __name__)


@blueprint.get("/booth-codes")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.declare_output(BoothCodeListResponse)
def list_booth_codes() -> object:
    """List today's codes. The first call of a day rotates them."""
    return booth_codes.list_booth_codes(get_actor().get_company_id())


@blueprint.post("/booth-codes/<uuid:exhibit_id>/replace")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.declare_output(BoothCodeResponse)
def replace_booth_code(exhibit_id: UUID) -> object:
    return booth_codes.replace_booth_code(get_actor().get_company_id(), exhibit_id)


@blueprint.post("/interviews/preview")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(InterviewRequest)
@blueprint.declare_output(InterviewPreviewResponse)
@blueprint.declare_errors(*INTERVIEW_ERROR_CODES)
def preview_interview(json_data: InterviewRequest) -> object:
    return operations.preview_interview(get_actor().user_id, json_data)


@blueprint.post("/interviews")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(InterviewRequest)
@blueprint.declare_output(InterviewResponse)
@blueprint.declare_errors(*INTERVIEW_ERROR_CODES)
def record_interview(json_data: InterviewRequest) -> object:
    """Send the profile. A repeated `requestId` returns the first result."""
    return operations.record_interview(get_actor().user_id, json_data)


@blueprint.get("/interviews")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(FairQuery, location="query")
@blueprint.declare_output(InterviewListResponse)
def list_interviews(query_data: FairQuery) -> object:
    user_id = get_actor().user_id
    return {"interviews": operations.list_interviews(user_id, query_data.fair_id)}


@blueprint.get("/threads/<uuid:thread_id>/shares")
@blueprint.allow_roles(Role.SEEKER, Role.COMPANY_STAFF)
@blueprint.declare_output(ShareListResponse)
def list_shares(thread_id: UUID) -> object:
    return {"shares": operations.list_shares(get_actor(), thread_id)}
