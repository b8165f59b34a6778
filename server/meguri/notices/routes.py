from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.errors import ErrorCode
from meguri.notices import operations
from meguri.notices.schemas import (
    NoticeListResponse,
    PushTokenRequest,
    ReadNoticesRequest,
)
from meguri.pagination import PageQuery

blueprint = FeatureBlueprint("notices", __name__)


@blueprint.get("/notices")
@blueprint.allow_roles(*Role)
@blueprint.input(PageQuery, location="query")
@blueprint.declare_output(NoticeListResponse)
def list_notices(query_data: PageQuery) -> object:
    page = operations.list_notices(get_actor().user_id, query_data)
    return {"notices": page.items, "next_cursor": page.next_cursor}


@blueprint.post("/notices/read")
@blueprint.allow_roles(*Role)
@blueprint.input(ReadNoticesRequest)
@blueprint.declare_output(None, status_code=204)
@blueprint.declare_errors(ErrorCode.NOT_FOUND)
def mark_notices_read(json_data: ReadNoticesRequest) -> None:
    operations.mark_notices_read_through(
        get_actor().user_id, json_data.through_notice_id
    )


@blueprint.put("/me/push-token")
@blueprint.allow_roles(*Role)
@blueprint.input(PushTokenRequest)
@blueprint.declare_output(None, status_code=204)
def register_push_token(json_data: PushTokenRequest) -> None:
    operations.register_push_token(get_actor().user_id, json_data.token)
