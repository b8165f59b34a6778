from uuid import UUID

from apiflask import FileSchema
from flask import Response, request, send_from_directory

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.companies import operations
from meguri.companies.catalog import get_catalog
from meguri.companies.logos import (
    MAX_LOGO_BYTES,
    build_size_error,
    get_logo_directory,
    replace_logo,
)
from meguri.companies.schemas import (
    BookmarkListResponse,
    CompanyDetailResponse,
    CompanySummaryResponse,
    ExhibitListResponse,
    LogoRequest,
)
from meguri.errors import ErrorCode

SECONDS_PER_YEAR = 365 * 24 * 60 * 60
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES

blueprint = FeatureBlueprint("companies", __name__)


@blueprint.before_request
def apply_logo_size_limit() -> None:
    if request.endpoint == "companies.upload_logo":
        request.max_content_length = MAX_UPLOAD_BYTES
        if (request.content_length or 0) > MAX_UPLOAD_BYTES:
            raise build_size_error()


@blueprint.get("/fairs/<uuid:fair_id>/exhibits")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(ExhibitListResponse)
@blueprint.doc(responses={304: "The list matches `If-None-Match`."})
def list_exhibits(fair_id: UUID) -> object:
    """List exhibits in booth order. The list is empty before `publishAt`."""
    catalog = get_catalog(fair_id)
    response = Response(catalog.body, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.set_data(catalog.gzip_body)
        response.headers["Content-Encoding"] = "gzip"
    response.headers["Cache-Control"] = "private, no-cache"
    response.set_etag(catalog.etag, weak=True)
    return response.make_conditional(request)


@blueprint.get("/companies/<uuid:company_id>")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(CompanyDetailResponse)
def get_company(company_id: UUID) -> object:
    return operations.get_visible_company(company_id)


@blueprint.get("/bookmarks")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(BookmarkListResponse)
def list_bookmarks() -> object:
    return {"bookmarks": operations.list_bookmarked_companies(get_actor().user_id)}


@blueprint.put("/bookmarks/<uuid:company_id>")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(None, status_code=204)
def add_bookmark(company_id: UUID) -> None:
    operations.add_bookmark(get_actor().user_id, company_id)


@blueprint.delete("/bookmarks/<uuid:company_id>")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(None, status_code=204)
def remove_bookmark(company_id: UUID) -> None:
    operations.remove_bookmark(get_actor().user_id, company_id)


@blueprint.put("/me/company/logo")
@blueprint.allow_roles(Role.COMPANY_STAFF)
@blueprint.input(LogoRequest, location="files")
@blueprint.declare_output(CompanySummaryResponse)
@blueprint.declare_errors(ErrorCode.INVALID_IMAGE, ErrorCode.IMAGE_TOO_LARGE)
def upload_logo(files_data: LogoRequest) -> object:
    return replace_logo(get_actor().get_company_id(), files_data.logo.stream)


@blueprint.get("/logos/<uuid:logo_id>.png")
@blueprint.declare_output(FileSchema(), content_type="image/png")
def get_logo(logo_id: UUID) -> object:
    response = send_from_directory(
        get_logo_directory(), f"{logo_id}.png", max_age=SECONDS_PER_YEAR
    )
    response.cache_control.immutable = True
    return response
