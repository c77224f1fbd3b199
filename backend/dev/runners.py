"""Runs the API, the worker and the scheduler as threads, so that none outlives the process."""

import signal
import socket
import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread

import uvicorn
from celery import Celery
from celery.beat import EmbeddedService
from celery.contrib.testing.worker import start_worker
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from waymeter.config import Settings
from waymeter.jobs.tasks import create_worker_app
from waymeter.mail.mailer import Mailer

STARTUP_POLL_INTERVAL_S = 0.01
# Bounds the wait for a client that never finishes its request.
SHUTDOWN_TIMEOUT_S = 3


def create_shutdown_event() -> Event:
    """Return an event that SIGINT and SIGTERM set, instead of interrupting start or cleanup."""
    shutdown_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: shutdown_event.set())
    return shutdown_event


def allow_origins(app: ASGIApp, origin_pattern: str) -> ASGIApp:
    """Add CORS for the app's browser preview. Phones do not need it."""
    return CORSMiddleware(
        app,
        allow_origin_regex=origin_pattern,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )


@contextmanager
def run_api(app: ASGIApp, host: str = "127.0.0.1", port: int = 0) -> Iterator[str]:
    """Serve `app` with uvicorn and yield its loopback URL. Port 0 selects a free port."""
    with socket.create_server((host, port)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        server = uvicorn.Server(
            uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S)
        )
        # uvicorn's event loop closes the socket that it is given.
        thread = Thread(target=server.run, args=([listener.dup()],))
        thread.start()
        try:
            while not server.started:
                if not thread.is_alive():
                    raise RuntimeError("uvicorn exited during startup")
                time.sleep(STARTUP_POLL_INTERVAL_S)
            yield url
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_worker(settings: Settings, mailer: Mailer) -> Iterator[Celery]:
    """Use at most one at a time: Celery stops all the workers of a process together."""
    app = create_worker_app(settings, mailer)
    app.conf.worker_hijack_root_logger = False
    with app, start_worker(app, perform_ping_check=False, loglevel="WARNING"):
        yield app


@contextmanager
def run_scheduler(worker_app: Celery) -> Iterator[None]:
    # The base scheduler keeps its state in memory, not in a file.
    scheduler = EmbeddedService(worker_app, thread=True, scheduler_cls="celery.beat:Scheduler")
    scheduler.start()  # type: ignore[union-attr]  # The stubs omit that it is a thread.
    try:
        yield
    finally:
        scheduler.stop()
