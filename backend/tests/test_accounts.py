import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import (
    JSON_HEADERS,
    NEW_PASSWORD,
    PASSWORD,
    generate_email,
    generate_id,
    get_error,
    get_error_locations,
)
from waymeter.accounts.passwords import PasswordHasher
from waymeter.database import Base


def test_registration_signs_in_an_unverified_account(unverified_phone):
    assert unverified_phone.get("/account").json()["emailVerified"] is False


def test_an_unverified_account_cannot_upload(unverified_phone):
    assert get_error(unverified_phone.upload_trip(generate_id())) == (403, "email_not_verified")


def test_accounts_start_verified_without_smtp(start_server):
    response = start_server(smtp_host="").register(generate_email())

    assert response.json()["account"]["emailVerified"] is True


def test_a_setting_closes_registration(start_server):
    response = start_server(registration_open=False).register(generate_email())

    assert get_error(response) == (403, "registration_closed")


def test_registration_refuses_a_known_email_in_another_case(server, phone):
    assert get_error(server.register(phone.email.upper())) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(server):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(server.register, [generate_email()] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("password", ["7 chars", "a" * 73, "é" * 37, "has a \x00 in it"])
def test_registration_refuses_an_unusable_password(server, password):
    response = server.register(generate_email(), password)

    assert get_error_locations(response) == [["body", "password"]]


@pytest.mark.parametrize("field", ["email", "password", "deviceName"])
def test_sign_in_refuses_a_lone_surrogate(server, field):
    body = {"email": generate_email(), "password": PASSWORD, "deviceName": "Phone"}
    body[field] = f"\ud83d{body[field]}"

    response = server.post("/auth/sign-in", content=json.dumps(body), headers=JSON_HEADERS)

    assert get_error_locations(response) == [["body", field]]


def test_sign_in_ignores_email_case_and_surrounding_spaces(server, phone):
    response = server.sign_in(f"  {phone.email.upper()} ")

    assert response.json()["account"]["id"] == phone.account_id


def test_sign_in_accepts_either_unicode_form_of_a_password(server):
    email = generate_email()
    server.register(email, "caf\u00e9 au lait")

    assert server.sign_in(email, "cafe\u0301 au lait").status_code == 200


def test_sign_in_does_not_reveal_whether_an_email_has_an_account(server, phone):
    wrong_password = server.sign_in(phone.email, "wrong password")
    unknown_email = server.sign_in(generate_email(), "wrong password")

    assert get_error(wrong_password) == get_error(unknown_email) == (401, "invalid_credentials")
    assert wrong_password.json()["message"] == unknown_email.json()["message"]


def test_sign_in_refuses_a_password_that_changed_during_its_check(server, phone, monkeypatch):
    async def verify_during_change(*_):
        server.execute_sql("UPDATE accounts SET password_hash = '' WHERE id = %s", phone.account_id)
        return True

    monkeypatch.setattr(PasswordHasher, "verify_password", verify_during_change)

    assert get_error(server.sign_in(phone.email)) == (401, "invalid_credentials")


def change_password(phone, current_password=PASSWORD):
    return phone.post(
        "/account/change-password", currentPassword=current_password, newPassword=NEW_PASSWORD
    )


def test_a_password_change_replaces_the_password(server, phone):
    change_password(phone)

    assert server.sign_in(phone.email, PASSWORD).status_code == 401
    assert server.sign_in(phone.email, NEW_PASSWORD).status_code == 200


def test_a_password_change_signs_out_only_the_other_devices(phone, second_phone):
    change_password(phone)

    assert phone.is_signed_in()
    assert not second_phone.is_signed_in()


def test_a_password_change_needs_the_current_password(phone):
    assert get_error(change_password(phone, "wrong password")) == (403, "wrong_password")


def list_tables_with_rows(server, account_id):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if server.execute_sql(
            f"SELECT 1 FROM {table} WHERE {table.c.get('account_id', 'id')} = %s", account_id
        )
    }


def test_account_deletion_removes_its_rows_from_every_table(server, mailer, phone):
    phone.create_trip()
    phone.create_walk()
    phone.save_backup(generate_id())
    server.request_reset_code(phone.email)
    mailer.receive_code(phone.email)
    assert list_tables_with_rows(server, phone.account_id) == set(Base.metadata.tables)

    phone.post("/account/delete", password=PASSWORD)

    assert list_tables_with_rows(server, phone.account_id) == set()


def test_account_deletion_removes_only_its_own_files(server, phone):
    other_account = server.create_phone()
    other_account.create_trip()
    phone.create_trip()

    phone.post("/account/delete", password=PASSWORD)

    assert not phone.storage_directory.exists()
    assert len(other_account.list_files()) == 1


def test_account_deletion_needs_the_password(phone):
    response = phone.post("/account/delete", password="wrong password")

    assert get_error(response) == (403, "wrong_password")
    assert phone.is_signed_in()


def test_an_unverified_account_can_be_deleted(unverified_phone):
    assert unverified_phone.post("/account/delete", password=PASSWORD).status_code == 204
