from functools import cache
from typing import Literal

from redis import Redis, RedisError
from sqlalchemy import select

from meguri.blueprints import FeatureBlueprint
from meguri.circuit_breaker import REDIS_TIMEOUTS
from meguri.database import db
from meguri.schemas import Schema
from meguri.settings import get_settings

DependencyState = Literal["ok", "unavailable"]

blueprint = FeatureBlueprint("health", __name__)


class HealthResponse(Schema):
    database: DependencyState
    redis: DependencyState


@cache
def get_redis_client(url: str) -> Redis:
    return Redis.from_url(url, **REDIS_TIMEOUTS)


def check_redis() -> DependencyState:
    try:
        get_redis_client(get_settings().redis_url).ping()
    except RedisError:
        return "unavailable"
    return "ok"


@blueprint.get("/health")
@blueprint.declare_output(HealthResponse)
def get_health() -> object:
    """Answer 503 without PostgreSQL, and 200 without Redis: the gate still works."""
    redis_state = check_redis()
    db.session.execute(select(1))
    return {"database": "ok", "redis": redis_state}
