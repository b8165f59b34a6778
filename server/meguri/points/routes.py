from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.pagination import PageQuery
from meguri.points import operations
from meguri.points.schemas import PointsResponse

blueprint = FeatureBlueprint("points", __name__)


@blueprint.get("/points")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(PageQuery, location="query")
@blueprint.declare_output(PointsResponse)
def get_points(query_data: PageQuery) -> object:
    return operations.get_points_summary(get_actor().user_id, query_data)
