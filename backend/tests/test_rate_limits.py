from redis import Redis

from tests.support import generate_email, get_error

RATE_LIMITED = (429, "rate_limited")
ONE_REQUEST = "1 per 15 minutes"
# uvicorn trusts this header from loopback, as it does from a local reverse proxy.
OTHER_CLIENT_HEADERS = {"X-Forwarded-For": "203.0.113.7"}


def test_sign_in_is_limited(start_server, phone):
    server = start_server(sign_in_rate_limit=ONE_REQUEST)
    server.sign_in(phone.email, "wrong password")

    assert get_error(server.sign_in(phone.email)) == RATE_LIMITED


def test_registration_is_limited(start_server):
    server = start_server(registration_rate_limit=ONE_REQUEST)
    server.register(generate_email())

    assert get_error(server.register(generate_email())) == RATE_LIMITED


def test_mail_is_limited_per_client(start_server):
    server = start_server(mail_rate_limit=ONE_REQUEST)
    server.request_reset_code(generate_email())

    same_client = server.request_reset_code(generate_email())
    other_client = server.request_reset_code(generate_email(), headers=OTHER_CLIENT_HEADERS)

    assert (same_client.status_code, other_client.status_code) == (429, 202)


def test_mail_to_one_address_is_limited_across_clients(start_server):
    server = start_server(mail_rate_limit=ONE_REQUEST)
    email = generate_email()
    server.request_reset_code(email)

    assert get_error(server.request_reset_code(email, headers=OTHER_CLIENT_HEADERS)) == RATE_LIMITED


def test_a_limited_response_says_when_to_retry(start_server):
    server = start_server(sign_in_rate_limit=ONE_REQUEST)
    server.sign_in(generate_email())

    response = server.sign_in(generate_email())

    assert 1 < int(response.headers["Retry-After"]) <= 15 * 60


def test_api_instances_share_their_counters(start_server):
    first_server = start_server(sign_in_rate_limit=ONE_REQUEST)
    second_server = start_server(**dict(first_server.settings))
    first_server.sign_in(generate_email())

    assert get_error(second_server.sign_in(generate_email())) == RATE_LIMITED


def test_counter_keys_hold_no_email(start_server):
    server = start_server()
    server.request_reset_code(generate_email())

    with Redis.from_url(server.settings.redis_url) as redis:
        [key] = redis.keys(f"{server.settings.redis_key_prefix}*recipient*")

    assert b"example.com" not in key
