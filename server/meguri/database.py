"""The declarative base, column types shared by models, and the session."""

import enum
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    CheckConstraint,
    CursorResult,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Text,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from meguri.clock import get_now

# Server defaults serve organizers' INSERT statements; Python defaults serve the API.
PrimaryKey = Annotated[
    UUID,
    mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    ),
]
CreationTime = Annotated[
    datetime, mapped_column(default=get_now, server_default=func.now())
]
Counter = Annotated[int, mapped_column(default=0, server_default="0")]
FalseByDefault = Annotated[bool, mapped_column(default=False, server_default="false")]
TrueByDefault = Annotated[bool, mapped_column(default=True, server_default="true")]
JsonObject = dict[str, Any]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_name)s_must_exist",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=None,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def execute_core(
    statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Execute a statement in the session's transaction, without the ORM.

    It neither flushes nor updates the session's objects. Hot paths also build their
    statements once, at import.
    """
    return db.session.connection().execute(statement, parameters)


def get_column_values(row: Model) -> dict[str, Any]:
    return {column.key: getattr(row, column.key) for column in row.__table__.columns}


def acquire_advisory_lock(key: str) -> None:
    """Serialize the transactions that name `key`, which has no row to lock."""
    db.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0)))
    )


def build_enum_check(
    table_name: str, column_name: str, members: type[enum.StrEnum]
) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in members)
    return CheckConstraint(
        f"{column_name} IN ({values})", name=f"{table_name}_{column_name}_must_be_known"
    )


def build_not_blank_check(table_name: str, column_name: str) -> CheckConstraint:
    return CheckConstraint(
        f"btrim({column_name}, ' \u3000') <> ''",
        name=f"{table_name}_{column_name}_must_not_be_blank",
    )
