from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.profiles import operations
from meguri.profiles.schemas import ProfileRequest, ProfileResponse

blueprint = FeatureBlueprint("profiles", __name__)


@blueprint.put("/profile")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(ProfileRequest)
@blueprint.declare_output(ProfileResponse)
def save_profile(json_data: ProfileRequest) -> object:
    return operations.save_profile(get_actor().user_id, json_data)
