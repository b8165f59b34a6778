"""Completes the OpenAPI document with error responses and the rules the app shows."""

import json
import re
from collections import defaultdict
from typing import Any

from apiflask import APIFlask

from meguri.chat.schemas import MAX_MESSAGE_LENGTH
from meguri.error_responses import ErrorResponse
from meguri.errors import ErrorCode, get_http_status
from meguri.points.models import INTERVIEW_POINTS, POINTS_PER_CARD, VISIT_POINTS

SCHEMA_PREFIX = "#/components/schemas/"


def list_error_codes(operation: dict[str, Any]) -> list[ErrorCode]:
    """Combine the codes that a route declares with those its signature implies."""
    codes = [*map(ErrorCode, operation.pop("x-error-codes", []))]
    locations = {parameter["in"] for parameter in operation.get("parameters", [])}
    if "security" in operation:
        codes += [ErrorCode.UNAUTHENTICATED, ErrorCode.FORBIDDEN]
    if "requestBody" in operation:
        codes += [ErrorCode.BAD_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE]
    if "requestBody" in operation or "query" in locations:
        codes.append(ErrorCode.VALIDATION_FAILED)
    if "path" in locations:
        codes.append(ErrorCode.NOT_FOUND)
    return [*codes, ErrorCode.DATABASE_UNAVAILABLE]


def add_error_responses(operation: dict[str, Any]) -> None:
    codes_by_status = defaultdict(list)
    for code in list_error_codes(operation):
        codes_by_status[get_http_status(code)].append(f"`{code}`")
    for status, codes in sorted(codes_by_status.items()):
        operation["responses"].setdefault(
            str(status),
            {
                "description": ", ".join(codes),
                "content": {
                    "application/json": {
                        "schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}
                    }
                },
            },
        )


def merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """Rename each `Parent.Child` copy that APIFlask makes to the shared `Child`."""
    components = document["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema
        for name, schema in components["schemas"].items()
    }
    merged: dict[str, Any] = json.loads(
        re.sub(rf"(?<={SCHEMA_PREFIX})\w+\.", "", json.dumps(document))
    )
    return merged


def complete_document(document: dict[str, Any]) -> dict[str, Any]:
    error_schema = ErrorResponse.model_json_schema(
        ref_template=SCHEMA_PREFIX + "{model}"
    )
    schemas = document["components"]["schemas"]
    schemas.update(error_schema.pop("$defs"))
    schemas["ErrorResponse"] = error_schema
    for path in document["paths"].values():
        for operation in path.values():
            add_error_responses(operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    document["info"]["x-points"] = {
        "visit": VISIT_POINTS,
        "interview": INTERVIEW_POINTS,
        "perCard": POINTS_PER_CARD,
    }
    document["info"]["x-max-message-length"] = MAX_MESSAGE_LENGTH
    return merge_nested_schemas(document)


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
    )
    app.spec_processor(complete_document)  # type: ignore[arg-type]
