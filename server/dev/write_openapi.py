"""Write openapi.json from the code, without connecting to PostgreSQL or Redis."""

import argparse
import json
from pathlib import Path

from dev.settings import DevSettings
from meguri.app import create_app
from meguri.notices.push import SocketPushGateway

DOCUMENT_PATH = Path(__file__).parent.parent / "openapi.json"


def render_document() -> str:
    app = create_app(DevSettings(), SocketPushGateway())
    return json.dumps(app.spec, ensure_ascii=False, indent=2, sort_keys=True) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--check", action="store_true", help="write nothing; exit 1 if it is stale"
    )
    arguments = parser.parse_args()
    document = render_document()
    if not arguments.check:
        DOCUMENT_PATH.write_text(document, encoding="utf-8")
    elif DOCUMENT_PATH.read_text(encoding="utf-8") != document:
        raise SystemExit("server/openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
