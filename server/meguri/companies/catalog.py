"""A fair's exhibitor list, encoded once per catalog version.

The list is the largest response and is the same for every caller.
"""

import gzip
import hashlib
import re
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from meguri.companies.models import CatalogVersion, Company, Exhibit
from meguri.companies.schemas import ExhibitListResponse
from meguri.database import db
from meguri.errors import require_row
from meguri.fairs.models import Fair

FAIR_WITH_VERSION = select(
    Fair, select(CatalogVersion.version).scalar_subquery()
).where(Fair.id == bindparam("fair_id"))


@dataclass(frozen=True)
class EncodedCatalog:
    body: bytes
    gzip_body: bytes
    etag: str


def get_booth_sort_key(exhibit: Exhibit) -> str:
    """Pad numbers, so that A-2 sorts before A-10."""
    return re.sub(r"\d+", lambda number: number[0].zfill(10), exhibit.booth_no)


def list_exhibits(fair_id: UUID) -> list[Exhibit]:
    exhibits = db.session.scalars(
        select(Exhibit)
        .options(joinedload(Exhibit.company).selectinload(Company.positions))
        .where(Exhibit.fair_id == fair_id)
    )
    return sorted(exhibits, key=get_booth_sort_key)


@lru_cache(maxsize=32)
def encode_catalog(
    fair_id: UUID, _version: UUID, publish_at: datetime, *, published: bool
) -> EncodedCatalog:
    catalog = ExhibitListResponse.model_validate(
        {
            "exhibits": list_exhibits(fair_id) if published else [],
            "publish_at": publish_at,
            "published": published,
        }
    )
    body = catalog.model_dump_json(by_alias=True).encode()
    return EncodedCatalog(body, gzip.compress(body), hashlib.sha256(body).hexdigest())


def get_catalog(fair_id: UUID) -> EncodedCatalog:
    row = db.session.execute(FAIR_WITH_VERSION, {"fair_id": fair_id}).first()
    fair, version = require_row(row, "fair")
    return encode_catalog(
        fair.id, version, fair.publish_at, published=fair.exhibitors_published
    )
