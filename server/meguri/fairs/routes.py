from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint
from meguri.fairs import operations
from meguri.fairs.schemas import FairListResponse, FairResponse

blueprint = FeatureBlueprint("fairs", __name__)


@blueprint.get("/fairs")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(FairListResponse)
def list_fairs() -> object:
    """List fairs from today on, cancelled ones included, soonest first."""
    return {"fairs": operations.list_upcoming_fairs()}


@blueprint.get("/fairs/<uuid:fair_id>")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(FairResponse)
def get_fair(fair_id: UUID) -> object:
    return operations.get_fair_with_seminars(fair_id)
