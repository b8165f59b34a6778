from uuid import UUID

from meguri.auth.operations import lock_active_user
from meguri.clock import get_now
from meguri.database import JsonObject, db
from meguri.errors import ApiError, ErrorCode
from meguri.profiles.models import Profile
from meguri.profiles.schemas import ProfileRequest, ProfileResponse


def save_profile(user_id: UUID, fields: ProfileRequest) -> Profile:
    lock_active_user(user_id)
    return db.session.merge(
        Profile(user_id=user_id, updated_at=get_now(), **fields.model_dump())
    )


def check_profile(profile: Profile | None) -> Profile:
    if profile is None:
        raise ApiError(ErrorCode.PROFILE_INCOMPLETE, "The seeker has no profile.")
    return profile


def require_profile(user_id: UUID) -> Profile:
    return check_profile(db.session.get(Profile, user_id))


def create_profile_snapshot(user_id: UUID) -> JsonObject:
    return ProfileResponse.serialize(require_profile(user_id))
