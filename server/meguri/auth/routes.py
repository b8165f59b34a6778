from meguri.auth import operations
from meguri.auth.models import Role
from meguri.auth.schemas import (
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    VerifyRequest,
)
from meguri.auth.sessions import create_session_token
from meguri.auth.sign_in_codes import CODE_LIFETIME, send_sign_in_code
from meguri.blueprints import FeatureBlueprint, get_actor
from meguri.errors import ErrorCode
from meguri.extensions import limiter
from meguri.vocabularies import Language

# 3,000 visitors behind one venue Wi-Fi, with three attempts each.
LIMIT_PER_IP_ADDRESS = "9000 per 15 minutes"

blueprint = FeatureBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@limiter.limit(LIMIT_PER_IP_ADDRESS)
@blueprint.input(SignInCodeRequest)
@blueprint.declare_output(SignInCodeResponse)
@blueprint.declare_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE)
def request_code(json_data: SignInCodeRequest) -> object:
    send_sign_in_code(json_data.email, json_data.language or Language.JA)
    return {"expires_in_seconds": CODE_LIFETIME.seconds}


@blueprint.post("/verify")
@limiter.limit(LIMIT_PER_IP_ADDRESS)
@blueprint.input(VerifyRequest)
@blueprint.declare_output(SessionResponse)
@blueprint.declare_errors(
    ErrorCode.INVALID_SIGN_IN_CODE, ErrorCode.RATE_LIMITED, ErrorCode.FORBIDDEN
)
def verify_code(json_data: VerifyRequest) -> object:
    user = operations.sign_in(json_data.email, json_data.code, json_data.language)
    return {"token": create_session_token(user), "role": user.role, "user_id": user.id}


@blueprint.post("/sign-out")
@blueprint.allow_roles(*Role)
@blueprint.declare_output(None, status_code=204)
def sign_out() -> None:
    operations.sign_out(get_actor())
