from meguri.accounts import deletion, operations
from meguri.accounts.schemas import AccountRequest, AccountResponse
from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor

blueprint = FeatureBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(AccountResponse)
def get_account() -> object:
    return operations.get_account(get_actor().user_id)


@blueprint.patch("/me")
@blueprint.allow_roles(*Role)
@blueprint.input(AccountRequest)
@blueprint.declare_output(AccountResponse)
def update_account(json_data: AccountRequest) -> object:
    return operations.update_account(get_actor().user_id, json_data)


@blueprint.delete("/me")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(None, status_code=204)
def delete_account() -> None:
    deletion.delete_account(get_actor().user_id)
