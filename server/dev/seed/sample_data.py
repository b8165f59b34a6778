import json
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_DNS, UUID, uuid5


def load_samples(name: str) -> list[dict[str, Any]]:
    path = Path(__file__).with_name(f"{name}.json")
    return json.loads(path.read_text(encoding="utf-8"))


def derive_id(*key_parts: object) -> UUID:
    """Derive a stable id, so that seeding again finds the row that it made."""
    return uuid5(NAMESPACE_DNS, "/".join(map(str, ("seed.example.com", *key_parts))))
