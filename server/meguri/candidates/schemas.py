from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from meguri.candidates.models import Stage
from meguri.chat.schemas import ThreadStateResponse
from meguri.pagination import PageResponse
from meguri.profiles.schemas import ProfileResponse
from meguri.schemas import VERBATIM, Schema

Note = Annotated[str, Field(max_length=2000), VERBATIM]


class CandidateRequest(Schema):
    """Omitted fields are unchanged."""

    stage: Stage | None = None
    note: Note | None = None
    # The note that the edit started from, to detect a colleague's edit.
    previous_note: Note | None = None


class CandidateResponse(Schema):
    thread_id: UUID
    thread: ThreadStateResponse
    profile: ProfileResponse
    shared_at: datetime
    interviewed: bool
    fair_title: str | None
    stage: Stage
    note: str


class CandidateListResponse(PageResponse):
    candidates: list[CandidateResponse]
