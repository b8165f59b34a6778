from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.auth.models import User
from meguri.database import CreationTime, Model, PrimaryKey, build_enum_check
from meguri.fairs.models import Fair
from meguri.translations import RenderedText, render_text


class NoticeKind(StrEnum):
    NEW_MESSAGE = auto()
    UNREAD_THREAD = auto()
    REMINDER = auto()
    EXHIBITORS_PUBLISHED = auto()
    FAIR_CANCELLED = auto()
    FAIR_DATE_CHANGED = auto()


class Notice(Model):
    """An outbox row. It holds no message text and names no company or seeker."""

    __tablename__ = "notices"
    __table_args__ = (
        build_enum_check("notices", "kind", NoticeKind),
        UniqueConstraint(
            "user_id", "deduplication_key", name="notices_must_be_unique_per_cause"
        ),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "thread_id", "user_id", "created_at"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NoticeKind]
    deduplication_key: Mapped[str]
    fair_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fairs.id", ondelete="CASCADE")
    )
    thread_id: Mapped[UUID | None] = mapped_column(ForeignKey("threads.id"))
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
    # When the next delivery attempt is due; null once none is.
    push_due_at: Mapped[datetime | None]
    mail_due_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    fair: Mapped[Fair | None] = relationship()

    @property
    def content(self) -> RenderedText:
        return render_text(self.user.language, self.kind, fair=self.fair)

    @property
    def title(self) -> str:
        return self.content.title

    @property
    def body(self) -> str:
        return self.content.body
