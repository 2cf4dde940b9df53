"""Writes `openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.app import build_dev_settings, create_dev_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    # Building the document opens no connection and signs no token.
    settings = build_dev_settings(
        database_url="postgresql://unused", secret_key="0" * 32, photo_directory=Path()
    )
    document = create_dev_app(settings, [], has_demo_data=False).openapi()
    document_text = json.dumps(document, indent=2, ensure_ascii=False, sort_keys=True)
    OUTPUT_PATH.write_text(document_text + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
