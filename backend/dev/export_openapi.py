"""Writes openapi.json, from which the app's API types are generated."""

import json
from typing import Any

from dev.databases import BACKEND_DIRECTORY
from waymeter.app import create_app
from waymeter.config import Settings

OPENAPI_FILE = BACKEND_DIRECTORY / "openapi.json"


def build_openapi_schema() -> dict[str, Any]:
    # The schema depends on no setting, and the app is never started.
    return create_app(Settings.model_construct()).openapi()


if __name__ == "__main__":
    OPENAPI_FILE.write_text(json.dumps(build_openapi_schema(), indent=2) + "\n")
