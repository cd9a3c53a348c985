from uuid import uuid4

import pytest

from config import settings as production_settings
from kitproof.accounts.tests.factories import NEW_PASSWORD
from kitproof.accounts.tests.requests import post_login, post_login_by_id, post_registration, post_reset
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def rate_limits(settings):
    settings.REDIS_KEY_PREFIX = f"test-{uuid4().hex}"
    settings.RATE_LIMITS = dict(production_settings.RATE_LIMITS)
    return settings.RATE_LIMITS


def fail_sign_ins(email, attempt_count):
    return [post_login(email, "incorrect").status_code for _ in range(attempt_count)]


def test_two_hundred_staff_sign_in_from_one_address_after_a_typo_each(tenant):
    emails = [tenant.create_user().email for _ in range(200)]
    for email in emails:
        fail_sign_ins(email, 1)

    assert [post_login(email).status_code for email in emails] == [200] * 200


def test_correct_password_is_throttled_after_ten_failures(tenant):
    fail_sign_ins(tenant.staff.email.upper(), 10)

    response = post_login(tenant.staff.email)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_user_id_and_email_share_failure_count(tenant):
    fail_sign_ins(tenant.staff.email, 10)

    assert post_login_by_id(tenant.staff.id).status_code == 429


def test_throttled_response_has_retry_after_header(tenant):
    fail_sign_ins(tenant.staff.email, 10)

    assert "Retry-After" in post_login(tenant.staff.email)


def test_unknown_address_is_throttled_like_a_known_one():
    assert fail_sign_ins("unknown@example.com", 11) == [401] * 10 + [429]


def test_sign_in_clears_failure_count(tenant):
    fail_sign_ins(tenant.staff.email, 9)

    post_login(tenant.staff.email)

    assert fail_sign_ins(tenant.staff.email, 10) == [401] * 10


@pytest.mark.django_db(transaction=True)
def test_new_password_clears_failure_count(tenant):
    fail_sign_ins(tenant.staff.email, 10)

    tenant.admin_client.post(
        f"/users/{tenant.staff.id}/temporary-password", {"temporaryPassword": NEW_PASSWORD}
    )

    assert post_login(tenant.staff.email, NEW_PASSWORD).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_simultaneous_attempts_are_counted_atomically(rate_limits):
    rate_limits["sign_in_per_account"] = "3/hour"

    status_codes = run_concurrently(lambda index: post_login("unknown@example.com").status_code, 8)

    assert sorted(status_codes) == [401] * 3 + [429] * 5


def test_address_is_the_entry_added_by_the_proxy(rate_limits):
    rate_limits["sign_in_per_address"] = "1/hour"
    headers = ["192.0.2.1, 203.0.113.1", "192.0.2.2, 203.0.113.1", "203.0.113.2"]

    responses = [post_login("unknown@example.com", HTTP_X_FORWARDED_FOR=header) for header in headers]

    assert [response.status_code for response in responses] == [401, 429, 401]


@pytest.mark.parametrize("limit_name", ["reset_per_account", "reset_per_address"])
def test_reset_is_throttled(rate_limits, limit_name):
    rate_limits[limit_name] = "1/hour"

    assert [post_reset("unknown@example.com").status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize("limit_name", ["registration_per_account", "registration_per_address"])
def test_registration_is_throttled(rate_limits, limit_name):
    rate_limits[limit_name] = "1/hour"

    responses = [post_registration() for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]


def test_password_change_is_throttled(tenant):
    body = {"currentPassword": "incorrect", "newPassword": NEW_PASSWORD}

    responses = [tenant.staff_client.post("/auth/password", body) for _ in range(11)]

    assert [response.status_code for response in responses] == [400] * 10 + [429]


def test_sign_in_works_without_redis(tenant, unavailable_redis):
    assert post_login(tenant.staff.email).status_code == 200


def test_limits_apply_without_redis(tenant, unavailable_redis):
    assert fail_sign_ins(tenant.staff.email, 11) == [401] * 10 + [429]
