from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import CreationTime, Model, build_enum_check
from meguri.vocabularies import JobCategory, Prefecture


class Profile(Model):
    """A row exists only once every required field is filled in."""

    __tablename__ = "profiles"
    __table_args__ = (
        build_enum_check("profiles", "prefecture", Prefecture),
        build_enum_check("profiles", "desired_category", JobCategory),
        # Single characters, because names are often shorter than a trigram.
        Index(
            "profiles_search_characters_index",
            text("string_to_array(search_text, NULL)"),
            postgresql_using="gin",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    family_name: Mapped[str]
    given_name: Mapped[str]
    kana: Mapped[str]
    birth_year: Mapped[int]
    prefecture: Mapped[Prefecture | None]
    current_job: Mapped[str] = mapped_column(server_default="")
    years_experience: Mapped[int | None]
    desired_category: Mapped[JobCategory]
    skills: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    summary: Mapped[str] = mapped_column(server_default="")
    updated_at: Mapped[CreationTime]
    search_text: Mapped[str] = mapped_column(
        Computed(
            "fold_search_text(family_name || given_name || '/' || kana)", persisted=True
        ),
        deferred=True,
    )

    @hybrid_property
    def name(self) -> str:
        return self.family_name + " " + self.given_name
