"""Routes for the dev menu and the end-to-end tests."""

from flask import request
from sqlalchemy import select

from dev.logins import LOGINS, TEST_DOMAIN
from dev.recorder import create_mail_recorder, create_push_recorder
from meguri.auth.models import User
from meguri.auth.operations import find_user_by_email
from meguri.auth.schemas import SessionResponse, SignInCodeRequest
from meguri.auth.sessions import create_session_token
from meguri.blueprints import FeatureBlueprint
from meguri.clock import get_today
from meguri.companies.models import Exhibit
from meguri.database import db
from meguri.errors import ApiError, ErrorCode
from meguri.fairs.models import Fair, FairStatus
from meguri.interviews.booth_codes import is_code_stale, rotate_code
from meguri.reservations.models import Reservation, TicketStatus
from meguri.settings import get_settings

BOOTH_CODE_COUNT_PER_FAIR = 3

blueprint = FeatureBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


@blueprint.get("/logins")
def list_logins() -> dict[str, object]:
    return {
        "logins": [
            {"email": login.email, "role": login.role, "label": login.label}
            for login in LOGINS
        ]
    }


@blueprint.post("/sign-in")
@blueprint.input(SignInCodeRequest)
@blueprint.declare_output(SessionResponse)
def sign_in(json_data: SignInCodeRequest) -> object:
    if not json_data.email.endswith(TEST_DOMAIN):
        raise ApiError(ErrorCode.FORBIDDEN, f"`email` must end with {TEST_DOMAIN}.")
    user = find_user_by_email(json_data.email) or User(email=json_data.email)
    if user.removed_at:
        raise ApiError(ErrorCode.FORBIDDEN, "The user's `removed_at` is set.")
    user.language = json_data.language or user.language
    db.session.add(user)
    db.session.flush()
    return {"token": create_session_token(user), "role": user.role, "user_id": user.id}


@blueprint.get("/mails")
def list_mails() -> dict[str, object]:
    recorder = create_mail_recorder(get_settings())
    return {"mails": recorder.list_records(request.args["to"])}


@blueprint.get("/pushes")
def list_pushes() -> dict[str, object]:
    recorder = create_push_recorder(get_settings())
    return {"pushes": recorder.list_records(request.args["userId"])}


def list_ticket_codes(fair: Fair) -> list[dict[str, str]]:
    tickets = db.session.execute(
        select(User.email, Reservation.ticket_token)
        .join(Reservation, Reservation.user_id == User.id)
        .where(
            Reservation.fair_id == fair.id,
            Reservation.status != TicketStatus.CANCELLED,
            User.email.endswith(TEST_DOMAIN),
        )
        .order_by(User.email)
    )
    return [
        {"label": f"チケット {email}（{fair.title}）", "code": str(token)}
        for email, token in tickets
    ]


def list_booth_codes(fair: Fair) -> list[dict[str, str]]:
    exhibits = db.session.scalars(
        select(Exhibit)
        .filter_by(fair_id=fair.id)
        .order_by(Exhibit.booth_no)
        .limit(BOOTH_CODE_COUNT_PER_FAIR)
    ).all()
    for exhibit in filter(is_code_stale, exhibits):
        rotate_code(exhibit)
    return [
        {
            "label": f"{exhibit.booth_no} {exhibit.company.name}（{fair.title}）",
            "code": exhibit.interview_code,
        }
        for exhibit in exhibits
    ]


@blueprint.get("/codes")
def list_codes() -> dict[str, object]:
    """List what today's QR codes hold, for pasting in place of the camera."""
    fairs = db.session.scalars(
        select(Fair)
        .where(Fair.date == get_today(), Fair.status != FairStatus.CANCELLED)
        .order_by(Fair.open_at)
    )
    codes = []
    for fair in fairs.all():
        codes += list_ticket_codes(fair) + list_booth_codes(fair)
    return {"codes": codes}
