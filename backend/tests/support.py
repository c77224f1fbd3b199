"""Clients that use the API as a phone does."""

import json
import queue
import secrets
import time
from contextlib import contextmanager
from uuid import uuid4

import httpx2
from websockets.sync.client import connect

from dev.databases import connect_to_database
from dev.samples import DEVICE_BACKUP, TRIP_FIELDS, WALK_FIELDS, generate_track

PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different password"
JSON_HEADERS = {"Content-Type": "application/json"}
TRACK = generate_track(3)
# Only a failing test waits this long.
TIMEOUT_S = 30


def generate_email():
    return f"driver-{secrets.token_hex(6)}@example.com"


def generate_id():
    return str(uuid4())


def get_error(response):
    return response.status_code, response.json()["code"]


def get_error_locations(response):
    assert get_error(response) == (422, "validation_failed")
    return [error["location"] for error in response.json()["fieldErrors"]]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_S} s"
        time.sleep(0.02)


class RecordingMailer:
    def __init__(self):
        self._queues = {}

    def get_queue(self, recipient):
        return self._queues.setdefault(recipient, queue.Queue())

    async def send_mail(self, mail):
        self.get_queue(mail.recipient).put(mail)

    def receive_code(self, recipient):
        return self.get_queue(recipient).get(timeout=TIMEOUT_S).code


class Server(httpx2.Client):
    """An anonymous client of one running API, with access to its database and files."""

    def __init__(self, url, settings):
        super().__init__(base_url=f"{url}/api/v1", timeout=TIMEOUT_S, trust_env=False)
        self.url = url
        self.settings = settings

    def execute_sql(self, statement, *parameters):
        with connect_to_database(self.settings.database_url) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def register(self, email, password=PASSWORD):
        body = {"email": email, "password": password, "deviceName": "First phone"}
        return self.post("/auth/register", json=body)

    def sign_in(self, email, password=PASSWORD):
        body = {"email": email, "password": password, "deviceName": "Second phone"}
        return self.post("/auth/sign-in", json=body)

    def refresh_tokens(self, refresh_token):
        return self.post("/auth/refresh", json={"refreshToken": refresh_token})

    def sign_out(self, refresh_token):
        return self.post("/auth/sign-out", json={"refreshToken": refresh_token})

    def request_reset_code(self, email, **options):
        return self.post("/auth/password-reset-code", json={"email": email}, **options)

    def reset_password(self, email, code):
        body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
        return self.post("/auth/reset-password", json=body)

    def create_unverified_phone(self):
        return Phone(self, self.register(generate_email()))

    def create_phone(self):
        phone = self.create_unverified_phone()
        self.execute_sql("UPDATE accounts SET email_verified = true WHERE email = %s", phone.email)
        return phone

    def sign_in_phone(self, email):
        return Phone(self, self.sign_in(email))

    def open_websocket(self):
        return connect(f"{self.url.replace('http', 'ws', 1)}/api/v1/changes/live", proxy=None)


class Phone:
    """A signed-in device."""

    def __init__(self, server, sign_in_response):
        body = sign_in_response.raise_for_status().json()
        self.server = server
        self.account_id = body["account"]["id"]
        self.email = body["account"]["email"]
        self.access_token = body["tokens"]["accessToken"]
        self.refresh_token = body["tokens"]["refreshToken"]
        self.headers = {"Authorization": f"Bearer {self.access_token}"}
        self.storage_directory = server.settings.storage_directory / self.account_id

    def request(self, method, path, headers=None, **options):
        return self.server.request(method, path, headers=self.headers | (headers or {}), **options)

    def get(self, path, **parameters):
        return self.request("GET", path, params=parameters)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def is_signed_in(self):
        return {200: True, 401: False}[self.get("/account").status_code]

    def upload_trip(self, trip_id, track=TRACK, track_content=None, **fields):
        content = json.dumps(track).encode() if track_content is None else track_content
        data = {**TRIP_FIELDS, "pointCount": len(track), **fields}
        files = {"track": ("track.json", content)}
        return self.request("PUT", f"/trips/{trip_id}", data=data, files=files)

    def create_trip(self, **options):
        return self.upload_trip(generate_id(), **options).raise_for_status().json()["id"]

    def rename_trip(self, trip_id, name):
        return self.request("PATCH", f"/trips/{trip_id}", json={"name": name})

    def upload_walk(self, walk_id, **fields):
        return self.request("PUT", f"/walks/{walk_id}", json=WALK_FIELDS | fields)

    def create_walk(self):
        return self.upload_walk(generate_id()).raise_for_status().json()["id"]

    def save_backup(self, installation_id, **fields):
        path = f"/device-backups/{installation_id}"
        return self.request("PUT", path, json=DEVICE_BACKUP | fields)

    def read_feed(self, **parameters):
        return self.get("/changes", **parameters).raise_for_status().json()

    def list_files(self):
        return sorted(self.storage_directory.glob("*"))

    @contextmanager
    def watch_changes(self):
        with self.server.open_websocket() as websocket:
            websocket.send(json.dumps({"type": "authenticate", "accessToken": self.access_token}))
            assert json.loads(websocket.recv(TIMEOUT_S)) == {"type": "ready"}
            yield websocket
