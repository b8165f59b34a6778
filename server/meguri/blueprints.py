"""The blueprint class of every feature, with role checks and declared errors."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from apiflask import APIBlueprint, FileSchema, HTTPTokenAuth
from flask import Response

from meguri.auth.models import Role
from meguri.auth.sessions import Actor, authenticate_token
from meguri.errors import ErrorCode
from meguri.schemas import Schema

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)
token_auth.get_user_roles(lambda actor: actor.role)


def get_actor() -> Actor:
    actor: Actor | None = token_auth.current_user
    if actor is None:
        raise RuntimeError("get_actor was called in a route without allow_roles.")
    return actor


class FeatureBlueprint(APIBlueprint):
    def allow_roles(self, *roles: Role) -> Callable[[ViewT], ViewT]:
        return self.auth_required(token_auth, roles=[role.value for role in roles])

    def declare_output(
        self,
        schema: type[Schema] | FileSchema | None,
        status_code: int = 200,
        content_type: str = "application/json",
    ) -> Callable[[Callable[..., object]], Callable[..., Response]]:
        """APIFlask's `output`, typed for views that return any serializable object."""
        decorator = self.output(schema or {}, status_code, content_type=content_type)
        return cast(
            "Callable[[Callable[..., object]], Callable[..., Response]]", decorator
        )

    def declare_errors(self, *codes: ErrorCode) -> Callable[[ViewT], ViewT]:
        """List the route's own error codes in the OpenAPI document."""
        return self.doc(extensions={"x-error-codes": [code.value for code in codes]})
