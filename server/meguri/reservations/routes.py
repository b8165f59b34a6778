from uuid import UUID

from meguri.auth.models import Role
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.errors import ErrorCode
from meguri.reservations import operations
from meguri.reservations.schemas import (
    ReservationListResponse,
    ReservationRequest,
    ReservationResponse,
)

blueprint = FeatureBlueprint("reservations", __name__)


@blueprint.get("/reservations")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(ReservationListResponse)
def list_reservations() -> object:
    """List the seeker's newest reservation of each fair, latest fair first."""
    return {"reservations": operations.list_reservations(get_actor().user_id)}


@blueprint.post("/reservations")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.input(ReservationRequest)
@blueprint.declare_output(ReservationResponse, status_code=201)
@blueprint.declare_errors(
    ErrorCode.NOT_FOUND,
    ErrorCode.ALREADY_RESERVED,
    ErrorCode.PROFILE_INCOMPLETE,
    ErrorCode.FAIR_NOT_RESERVABLE,
)
def create_reservation(json_data: ReservationRequest) -> object:
    return operations.create_reservation(get_actor().user_id, json_data)


@blueprint.post("/reservations/<uuid:reservation_id>/cancel")
@blueprint.allow_roles(Role.SEEKER)
@blueprint.declare_output(ReservationResponse)
@blueprint.declare_errors(ErrorCode.NOT_CANCELLABLE)
def cancel_reservation(reservation_id: UUID) -> object:
    return operations.cancel_reservation(get_actor().user_id, reservation_id)
