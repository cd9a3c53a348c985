import pytest

from kitproof.accounts.models import User
from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import NEW_PASSWORD, PASSWORD, build_user_body
from kitproof.accounts.tests.requests import get_current_user, post_login, post_refresh
from kitproof.audit_chain.models import AuditEntry
from tests.tenant import create_client


def post_password_change(user, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | overrides
    return create_client(user).post("/auth/password", body)


def post_temporary_password(tenant, user):
    return tenant.admin_client.post(
        f"/users/{user.id}/temporary-password", {"temporaryPassword": NEW_PASSWORD}
    )


def test_new_password_signs_in(tenant):
    post_password_change(tenant.staff)

    assert post_login(tenant.staff.email, NEW_PASSWORD).status_code == 200


def test_previous_password_is_refused(tenant):
    post_password_change(tenant.staff)

    assert post_login(tenant.staff.email, PASSWORD).status_code == 401


def test_change_ends_other_sessions(tenant):
    other_tokens = create_session(tenant.staff)

    post_password_change(tenant.staff)

    assert post_refresh(other_tokens).status_code == 401


def test_change_returns_valid_tokens(tenant):
    access_token = post_password_change(tenant.staff).json()["access"]

    assert get_current_user(access_token).status_code == 200


@pytest.mark.parametrize("must_change_password", [False, True])
def test_change_writes_one_audit_entry(tenant, must_change_password):
    post_password_change(tenant.create_user(must_change_password=must_change_password))

    assert [entry.action for entry in AuditEntry.unscoped.all()] == ["password_changed"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"currentPassword": "incorrect"}, "incorrect_password"),
        ({"newPassword": PASSWORD}, "password_unchanged"),
        ({"newPassword": "k3y-z"}, "password_too_short"),
        ({"newPassword": "840193756284"}, "password_entirely_numeric"),
    ],
)
def test_invalid_change_is_refused(tenant, overrides, expected_code):
    response = post_password_change(tenant.staff, **overrides)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_temporary_password_gives_no_access_to_data(tenant):
    tenant.admin_client.post("/users", build_user_body(temporaryPassword=PASSWORD))
    headers = {"Authorization": f"Bearer {post_login('sam@example.com').json()['access']}"}

    assert create_client().get("/sync", headers=headers).json()["code"] == "password_change_required"


def test_change_clears_temporary_flag(tenant):
    response = post_password_change(tenant.create_user(must_change_password=True))

    assert response.json()["user"]["mustChangePassword"] is False


def test_password_set_by_admin_is_temporary(tenant):
    post_temporary_password(tenant, tenant.staff)

    assert post_login(tenant.staff.email, NEW_PASSWORD).json()["user"]["mustChangePassword"] is True


def test_admin_cannot_replace_own_password_without_current_one(tenant):
    assert post_temporary_password(tenant, tenant.admin).json()["code"] == "own_password"


def test_sign_in_fails_if_password_is_replaced_during_check(tenant, monkeypatch):
    def check_password(user, password):
        post_temporary_password(tenant, user)
        return True

    monkeypatch.setattr(User, "check_password", check_password)

    assert post_login(tenant.staff.email).status_code == 401
