"""Runs the production entry points as child processes, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import httpx2
from pydantic import SecretStr

from dev.databases import BACKEND_DIRECTORY
from waymeter.config import Settings

# With httpx's backoff, about a minute of attempts.
STARTUP_RETRY_COUNT = 8


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
    return port


def build_environment(settings: Settings) -> dict[str, str]:
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
    return {**os.environ, **variables, "PYTHONPATH": str(BACKEND_DIRECTORY)}


@contextmanager
def run_module(settings: Settings, *arguments: str) -> Iterator[None]:
    with subprocess.Popen(  # noqa: S603
        [sys.executable, "-m", *arguments],
        # Not the backend directory, whose .env may hold real SMTP credentials.
        cwd=settings.storage_directory,
        env=build_environment(settings),
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_production_api(settings: Settings) -> Iterator[str]:
    """Run one uvicorn process on loopback and yield its URL once it is ready."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with run_module(
        settings, "uvicorn", "waymeter.asgi:app", f"--port={port}", "--log-level=warning"
    ):
        with httpx2.Client(transport=httpx2.HTTPTransport(retries=STARTUP_RETRY_COUNT)) as client:
            client.get(f"{url}/api/v1/ready").raise_for_status()
        yield url


@contextmanager
def run_production_worker(settings: Settings) -> Iterator[None]:
    with run_module(settings, "celery", "--app=waymeter.worker", "worker", "--concurrency=1"):
        yield
