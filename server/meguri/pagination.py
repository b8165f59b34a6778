"""Keyset pagination over (timestamp, id), newest first."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_

from meguri.schemas import Schema

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)

PageSize = Annotated[int, Field(ge=1, le=200)]


class PageQuery(Schema):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    limit: PageSize = 30


class PageResponse(Schema):
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def limit_to_page(
    statement: SelectT,
    query: PageQuery,
    timestamp_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
) -> SelectT:
    """Select one row beyond the page, which tells `build_page` that more follow."""
    if query.cursor:
        microseconds, row_id = query.cursor.split("_")
        timestamp = EPOCH + int(microseconds) * MICROSECOND
        statement = statement.where(
            tuple_(timestamp_column, id_column)
            < tuple_(literal(timestamp), literal(UUID(row_id)))
        )
    return statement.order_by(timestamp_column.desc(), id_column.desc()).limit(
        query.limit + 1
    )


def build_page(
    rows: Sequence[ItemT],
    query: PageQuery,
    get_sort_key: Callable[[ItemT], tuple[datetime, UUID]],
) -> Page[ItemT]:
    items = rows[: query.limit]
    if len(rows) == len(items):
        return Page(items, None)
    timestamp, row_id = get_sort_key(items[-1])
    return Page(items, f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}")
