"""Production entry point of the API: `uvicorn waymeter.asgi:app`."""

import logging

from waymeter.app import create_app
from waymeter.config import Settings

logging.basicConfig(level=logging.INFO, format="%(levelname)s: %(name)s: %(message)s")

app = create_app(Settings())
