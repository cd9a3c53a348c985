import pytest
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import InvitedUserFactory, TeamFactory, build_user_body
from kitproof.accounts.tests.requests import patch_user, post_login, post_refresh
from tests.concurrency import run_concurrently
from tests.tenant import create_client


def test_address_of_another_organisation_is_in_use_in_any_case(tenant, other_tenant):
    response = tenant.admin_client.post("/users", build_user_body(email=other_tenant.staff.email.upper()))

    assert (response.status_code, response.json()["code"]) == (409, "email_in_use")


def test_address_cannot_be_changed_to_one_in_use(tenant):
    assert patch_user(tenant, tenant.staff.id, email=tenant.admin.email).json()["code"] == "email_in_use"


def test_role_change_applies_to_next_request(tenant):
    client = tenant.staff_client

    patch_user(tenant, tenant.staff.id, role="admin")

    assert client.post("/teams", {"name": "Crew"}).status_code == 201


def test_update_keeps_omitted_fields(tenant):
    team = TeamFactory(organisation=tenant.organisation)
    user = tenant.create_user(team_ids=[team.id], is_active=False)

    body = patch_user(tenant, user.id, name="Renamed").json()

    assert (body["teamIds"], body["active"]) == ([str(team.id)], False)


@pytest.mark.parametrize("changes", [{"role": "supervisor"}, {"active": False}])
def test_last_admin_who_can_sign_in_is_protected(tenant, changes):
    tenant.create_user(role="admin", is_active=False)
    InvitedUserFactory(organisation=tenant.organisation, role="admin")

    assert patch_user(tenant, tenant.admin.id, **changes).json()["code"] == "last_admin"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_demotions_leave_one_admin(tenant):
    admins = [tenant.admin, tenant.create_user(role="admin")]

    run_concurrently(
        lambda index: create_client(admins[index]).patch(f"/users/{admins[index].id}", {"role": "staff"}), 2
    )

    assert User.unscoped.filter(role="admin").count() == 1


def test_deactivated_user_cannot_sign_in(tenant):
    patch_user(tenant, tenant.staff.id, active=False)

    response = post_login(tenant.staff.email)

    assert (response.status_code, response.json()["code"]) == (401, "account_deactivated")


def test_incorrect_password_does_not_reveal_a_deactivation(tenant):
    patch_user(tenant, tenant.staff.id, active=False)

    response = post_login(tenant.staff.email, "incorrect")

    assert response.json() == post_login("unknown@example.com", "incorrect").json()


def test_temporary_password_of_a_new_user_is_trimmed(tenant):
    tenant.admin_client.post("/users", build_user_body(temporaryPassword=" yellow ladder 42 "))

    assert post_login("sam@example.com", "yellow ladder 42").status_code == 200


def test_replacement_temporary_password_is_trimmed(tenant):
    body = {"temporaryPassword": "yellow ladder 42 "}
    tenant.admin_client.post(f"/users/{tenant.staff.id}/temporary-password", body)

    assert post_login(tenant.staff.email, "yellow ladder 42").status_code == 200


def test_invitation_replaces_a_temporary_password(tenant):
    user = tenant.create_user(must_change_password=True)

    response = tenant.admin_client.post(f"/users/{user.id}/invitation")

    assert (response.json()["status"], post_login(user.email).status_code) == ("invited", 401)


def test_reactivated_user_keeps_their_password(tenant):
    patch_user(tenant, tenant.staff.id, active=False)

    patch_user(tenant, tenant.staff.id, active=True)

    assert post_login(tenant.staff.email).status_code == 200


def test_reactivation_does_not_restore_sessions(tenant):
    tokens = create_session(tenant.staff)
    patch_user(tenant, tenant.staff.id, active=False)

    patch_user(tenant, tenant.staff.id, active=True)

    assert post_refresh(tokens).status_code == 401


def test_erased_user_cannot_be_reactivated(tenant):
    user = tenant.create_user(is_active=False, email=None, erased_at=timezone.now())

    assert patch_user(tenant, user.id, active=True).json()["code"] == "user_erased"


@pytest.mark.parametrize("is_enabled", [False, True])
def test_profile_update_stores_the_biometric_setting(tenant, is_enabled):
    client = create_client(tenant.create_user(biometric_enabled=not is_enabled))

    assert client.patch("/me", {"biometricEnabled": is_enabled}).json()["biometricEnabled"] is is_enabled


def test_profile_update_cannot_change_role(tenant):
    assert tenant.staff_client.patch("/me", {"role": "admin"}).json()["role"] == "staff"


@pytest.mark.parametrize(
    ("role", "expected_values"),
    [
        ("staff", (None, None)),
        ("supervisor", ("sam@example.com", None)),
        ("admin", ("sam@example.com", "invited")),
    ],
)
def test_email_and_status_depend_on_reader(tenant, role, expected_values):
    user = InvitedUserFactory(organisation=tenant.organisation, email="sam@example.com")

    body = create_client(getattr(tenant, role)).get(f"/users/{user.id}").json()

    assert (body["email"], body["status"]) == expected_values


def test_list_has_constant_query_count(tenant, django_assert_num_queries):
    client = tenant.admin_client

    # The session, the page, and the reader's own push tokens.
    with django_assert_num_queries(3):
        client.get("/users")
