from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.requests import (
    get_current_user,
    patch_user,
    post_login,
    post_login_by_id,
    post_refresh,
)
from tests.tenant import create_client


def test_email_matches_in_any_letter_case(tenant):
    response = post_login(tenant.staff.email.upper())

    assert get_current_user(response.json()["access"]).json()["id"] == str(tenant.staff.id)


@pytest.mark.parametrize("overrides", [{"password": "incorrect"}, {"email": "unknown@example.com"}])
def test_invalid_credentials_are_refused(tenant, overrides):
    response = post_login(**{"email": tenant.staff.email} | overrides)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_user_id_signs_in_after_email_change(tenant):
    patch_user(tenant, tenant.staff.id, email="renamed@example.com")

    assert post_login_by_id(tenant.staff.id).json()["user"]["email"] == "renamed@example.com"


@pytest.mark.django_db
def test_unknown_user_id_is_refused_like_incorrect_password():
    assert post_login_by_id(uuid4()).json()["code"] == "invalid_credentials"


@pytest.mark.django_db
def test_sign_in_needs_email_or_user_id():
    response = create_client().post("/auth/login", {"password": "incorrect"})

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_access_token_expires(tenant):
    tokens = create_session(tenant.staff)

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert get_current_user(tokens.access).status_code == 401


def test_refresh_token_is_reusable(tenant):
    tokens = create_session(tenant.staff)
    post_refresh(tokens)

    assert get_current_user(post_refresh(tokens).json()["access"]).status_code == 200


def test_refresh_token_is_not_an_access_token(tenant):
    assert get_current_user(create_session(tenant.staff).refresh).status_code == 401


def test_logout_invalidates_both_tokens(tenant):
    tokens = create_session(tenant.staff)

    create_client().post("/auth/logout", {"refresh": tokens.refresh})

    assert (get_current_user(tokens.access).status_code, post_refresh(tokens).status_code) == (401, 401)
