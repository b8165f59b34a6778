from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import Model, build_enum_check


class Stage(StrEnum):
    NEW = auto()
    FOLLOW_UP = auto()
    SELECTION = auto()
    DECLINED = auto()


class CandidateNote(Model):
    """Private to the company, so it is kept out of the thread that both sides read."""

    __tablename__ = "candidate_notes"
    __table_args__ = (build_enum_check("candidate_notes", "stage", Stage),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    stage: Mapped[Stage] = mapped_column(server_default="new")
    note: Mapped[str] = mapped_column(server_default="")
