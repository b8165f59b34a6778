"""JSON parsing of request bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider


class DepthCheckedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers 400 to a ValueError, and 500 to anything else.
            raise ValueError("The JSON document is nested too deeply.") from error
