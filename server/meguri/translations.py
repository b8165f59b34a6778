"""Texts of e-mails and notices, from meguri/locales."""

import json
from functools import cache
from importlib.resources import files
from typing import NamedTuple

from meguri.vocabularies import Language


class RenderedText(NamedTuple):
    title: str
    body: str


@cache
def load_templates(language: Language) -> dict[str, dict[str, str]]:
    path = files("meguri") / "locales" / f"{language}.json"
    templates: dict[str, dict[str, str]] = json.loads(path.read_bytes())
    return templates


def render_text(language: Language, key: str, **values: object) -> RenderedText:
    template = load_templates(language)[key]
    return RenderedText(template["title"], template["body"].format(**values))
