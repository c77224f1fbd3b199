from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import NEW_PASSWORD, PASSWORD, generate_email, get_error

WRONG_CODE = "0"
INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def verification_code(mailer, unverified_phone):
    return mailer.receive_code(unverified_phone.email)


@pytest.fixture
def reset_code(server, mailer, phone):
    server.request_reset_code(phone.email)
    return mailer.receive_code(phone.email)


def verify_email(phone, code):
    return phone.post("/account/verify-email", code=code)


def test_the_mailed_code_verifies_the_email(unverified_phone, verification_code):
    verify_email(unverified_phone, verification_code)

    assert unverified_phone.get("/account").json()["emailVerified"] is True


def test_spaces_in_a_code_are_ignored(unverified_phone, verification_code):
    typed_code = f" {verification_code[:4]} {verification_code[4:]}\n"

    assert verify_email(unverified_phone, typed_code).status_code == 204


def test_a_retried_verification_succeeds(unverified_phone, verification_code):
    verify_email(unverified_phone, verification_code)

    assert verify_email(unverified_phone, verification_code).status_code == 204


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
def test_a_code_allows_five_attempts(
    unverified_phone, verification_code, failure_count, expected_status
):
    for _ in range(failure_count):
        verify_email(unverified_phone, WRONG_CODE)

    assert verify_email(unverified_phone, verification_code).status_code == expected_status


def test_concurrent_attempts_are_all_counted(server, phone, reset_code):
    with ThreadPoolExecutor(5) as executor:
        list(executor.map(server.reset_password, [phone.email] * 5, [WRONG_CODE] * 5))

    assert get_error(server.reset_password(phone.email, reset_code)) == INVALID_CODE


def test_a_new_code_replaces_the_previous_one(mailer, unverified_phone, verification_code):
    unverified_phone.post("/account/verification-code")
    new_code = mailer.receive_code(unverified_phone.email)

    assert get_error(verify_email(unverified_phone, verification_code)) == INVALID_CODE
    assert verify_email(unverified_phone, new_code).status_code == 204


def test_a_verification_code_does_not_reset_a_password(server, unverified_phone, verification_code):
    response = server.reset_password(unverified_phone.email, verification_code)

    assert get_error(response) == INVALID_CODE


def test_a_reset_replaces_the_password(server, phone, reset_code):
    server.reset_password(phone.email, reset_code)

    assert server.sign_in(phone.email, PASSWORD).status_code == 401
    assert server.sign_in(phone.email, NEW_PASSWORD).status_code == 200


def test_a_reset_signs_out_every_device(server, phone, second_phone, reset_code):
    server.reset_password(phone.email, reset_code)

    assert not phone.is_signed_in()
    assert not second_phone.is_signed_in()


@pytest.mark.usefixtures("verification_code")
def test_a_reset_verifies_the_email(server, mailer, unverified_phone):
    email = unverified_phone.email
    server.request_reset_code(email)

    server.reset_password(email, mailer.receive_code(email))

    assert server.sign_in(email, NEW_PASSWORD).json()["account"]["emailVerified"] is True


def test_a_code_works_once(server, phone, reset_code):
    server.reset_password(phone.email, reset_code).raise_for_status()

    assert get_error(server.reset_password(phone.email, reset_code)) == INVALID_CODE


def test_an_expired_code_is_refused(server, phone, reset_code):
    server.execute_sql(
        "UPDATE one_time_codes SET expires_at = expires_at - interval '30 minutes'"
        " WHERE account_id = %s",
        phone.account_id,
    )

    assert get_error(server.reset_password(phone.email, reset_code)) == INVALID_CODE


def test_a_code_request_does_not_reveal_whether_an_email_has_an_account(server, phone):
    responses = [server.request_reset_code(email) for email in (phone.email, generate_email())]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_a_reset_for_an_unknown_email_fails_like_a_wrong_code(server):
    assert get_error(server.reset_password(generate_email(), WRONG_CODE)) == INVALID_CODE


def test_an_unknown_email_gets_no_mail(server, mailer, phone):
    unknown_email = generate_email()

    server.request_reset_code(unknown_email)
    # The worker runs tasks in order, so this mail shows that the first task has finished.
    server.request_reset_code(phone.email)
    mailer.receive_code(phone.email)

    assert mailer.get_queue(unknown_email).empty()


def test_a_code_request_is_refused_without_smtp(start_server):
    response = start_server(smtp_host="").request_reset_code(generate_email())

    assert get_error(response) == (403, "mail_disabled")
