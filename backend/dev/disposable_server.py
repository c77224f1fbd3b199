"""Runs the real API and worker on empty storage, for the app's tests.

Prints one JSON line when ready, {"url": ...}, and one for each mail,
{"mail": {"recipient": ..., "purpose": "verify_email" | "reset_password", "code": ...}}.
SIGTERM or SIGINT stops it and removes its database, Redis keys and files.
"""

import argparse
import json
from dataclasses import asdict

from dev.runners import allow_origins, create_shutdown_event, run_api, run_worker
from dev.settings import create_disposable_settings
from waymeter.app import create_app
from waymeter.mail.messages import CodeMail


class JsonLineMailer:
    async def send_mail(self, mail: CodeMail) -> None:
        print(json.dumps({"mail": asdict(mail)}), flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="default: a free port")
    port = parser.parse_args().port
    shutdown_event = create_shutdown_event()
    with (
        create_disposable_settings() as settings,
        run_worker(settings, JsonLineMailer()),
        run_api(allow_origins(create_app(settings), ".*"), port=port) as url,
    ):
        print(json.dumps({"url": url}), flush=True)
        shutdown_event.wait()


if __name__ == "__main__":
    main()
