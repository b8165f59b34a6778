from typing import Annotated
from uuid import UUID

from pydantic import Field

from meguri.auth.models import Role
from meguri.companies.schemas import CompanySummaryResponse
from meguri.profiles.schemas import ProfileResponse
from meguri.schemas import TRIMMED, Schema
from meguri.vocabularies import Language


class AccountRequest(Schema):
    """Omitted fields are unchanged. `displayName` applies to staff only."""

    language: Language | None = None
    display_name: Annotated[str, Field(max_length=50), TRIMMED] | None = None
    notify_messages: bool | None = None
    notify_reminders: bool | None = None
    notify_exhibitors: bool | None = None


class AccountResponse(Schema):
    id: UUID
    email: str
    role: Role
    language: Language
    display_name: str | None
    notify_messages: bool
    notify_reminders: bool
    notify_exhibitors: bool
    profile: ProfileResponse | None
    company: CompanySummaryResponse | None
