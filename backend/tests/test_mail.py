"""Mail from the production API, through the production worker, to a local SMTP server."""

import email
import email.policy
import queue
import re

import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port, run_production_api, run_production_worker
from dev.settings import create_disposable_settings
from tests.support import TIMEOUT_S, Server


class SmtpInbox:
    def __init__(self):
        self.envelopes = queue.Queue()
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.pending_failure_count:
            self.pending_failure_count -= 1
            return "451 Try again later"
        self.envelopes.put(envelope)
        return "250 OK"

    def receive_code(self, recipient):
        envelope = self.envelopes.get(timeout=TIMEOUT_S)
        assert envelope.rcpt_tos == [recipient]
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        return re.search(r"\d{8}", message.get_body().get_content()).group()


@pytest.fixture(scope="module")
def inbox():
    return SmtpInbox()


@pytest.fixture(scope="module")
def smtp_port(inbox):
    controller = Controller(inbox, "127.0.0.1", find_free_port(), ready_timeout=TIMEOUT_S)
    controller.start()
    yield controller.port
    controller.stop()


@pytest.fixture(scope="module")
def production_server(smtp_port):
    smtp_settings = {"smtp_host": "127.0.0.1", "smtp_port": smtp_port, "smtp_security": "none"}
    with create_disposable_settings() as disposable_settings:
        settings = disposable_settings.model_copy(update=smtp_settings)
        with (
            run_production_worker(settings),
            run_production_api(settings) as url,
            Server(url, settings) as server,
        ):
            yield server


def test_a_code_sent_over_smtp_verifies_the_email(production_server, inbox):
    phone = production_server.create_unverified_phone()

    response = phone.post("/account/verify-email", code=inbox.receive_code(phone.email))

    assert response.status_code == 204


def test_a_refused_mail_is_retried(production_server, inbox):
    inbox.pending_failure_count = 1
    phone = production_server.create_unverified_phone()

    response = phone.post("/account/verify-email", code=inbox.receive_code(phone.email))

    assert (inbox.pending_failure_count, response.status_code) == (0, 204)
