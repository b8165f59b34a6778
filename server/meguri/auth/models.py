from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    Text,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import (
    Counter,
    CreationTime,
    Model,
    PrimaryKey,
    TrueByDefault,
    build_enum_check,
)
from meguri.vocabularies import Language

# Looser than RFC 5322 on dots: Japanese mobile carriers issued such addresses.
EMAIL_PATTERN = r"^[A-Za-z0-9._+/=?&#!$*^{|}~'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$"


class Role(StrEnum):
    SEEKER = auto()
    COMPANY_STAFF = auto()
    FAIR_STAFF = auto()


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        Index("users_email_must_be_unique", text("lower(email)"), unique=True),
        Index("users_push_token_must_be_unique", "push_token", unique=True),
        Index(None, "role", "company_id"),
        build_enum_check("users", "role", Role),
        build_enum_check("users", "language", Language),
        CheckConstraint(
            f"email ~ $pattern${EMAIL_PATTERN}$pattern$",
            name="users_email_must_be_an_address",
        ),
        CheckConstraint(
            "email IS NOT NULL OR removed_at IS NOT NULL",
            name="users_email_is_required",
        ),
        CheckConstraint(
            "role <> 'company_staff' OR company_id IS NOT NULL",
            name="users_company_staff_must_have_a_company",
        ),
        CheckConstraint(
            "role = 'company_staff' OR company_id IS NULL",
            name="users_only_company_staff_may_have_a_company",
        ),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.SEEKER, server_default="seeker")
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.JA, server_default="ja")
    push_token: Mapped[str | None]
    notify_messages: Mapped[TrueByDefault]
    notify_reminders: Mapped[TrueByDefault]
    notify_exhibitors: Mapped[TrueByDefault]
    created_at: Mapped[CreationTime]
    # The row outlives the account, because ledger and audit rows refer to it.
    removed_at: Mapped[datetime | None]

    @hybrid_property
    def staff_label(self) -> str:
        """How colleagues see this user. Seekers see `display_name` only."""
        return self.display_name or self.email or ""

    @staff_label.inplace.expression
    @classmethod
    def _select_staff_label(cls) -> ColumnElement[str]:
        return func.coalesce(func.nullif(cls.display_name, ""), cls.email)


class UserSession(Model):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The latest sockets of this session, so that any instance can close them.
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class SignInCode(Model):
    """Only the newest code of an address is valid."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(primary_key=True)
    email_digest: Mapped[str] = mapped_column(index=True)
    code_digest: Mapped[str]
    failure_count: Mapped[Counter]
    created_at: Mapped[CreationTime]
    used_at: Mapped[datetime | None]


class SignInFailure(Model):
    __tablename__ = "sign_in_failures"

    id: Mapped[PrimaryKey]
    email_digest: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
