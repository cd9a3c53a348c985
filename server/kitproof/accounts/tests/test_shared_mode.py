from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import NEW_PASSWORD
from kitproof.accounts.tests.requests import patch_user
from tests.tenant import create_client

PIN_HEADERS = {"X-Unlock-Method": "pin"}


def create_session_id(user):
    return str(create_session(user).session_id)


def post_session_status(session_ids):
    return create_client().post("/auth/session-status", {"sessionIds": session_ids})


def list_ended_ids(session_ids):
    return post_session_status(session_ids).json()["endedSessionIds"]


def test_deactivation_ends_only_that_users_session(tenant):
    staff_id, supervisor_id = create_session_id(tenant.staff), create_session_id(tenant.supervisor)

    patch_user(tenant, tenant.staff.id, active=False)

    assert list_ended_ids([staff_id, supervisor_id]) == [staff_id]


def test_replaced_password_ends_session(tenant):
    session_id = create_session_id(tenant.staff)

    tenant.admin_client.post(
        f"/users/{tenant.staff.id}/temporary-password", {"temporaryPassword": NEW_PASSWORD}
    )

    assert list_ended_ids([session_id]) == [session_id]


def test_session_ends_with_its_refresh_token(tenant):
    session_id = create_session_id(tenant.staff)

    with time_machine.travel(timezone.now() + timedelta(days=91)):
        assert list_ended_ids([session_id]) == [session_id]


def test_status_of_fifty_sessions_takes_one_query(tenant, django_assert_num_queries):
    session_ids = [create_session_id(tenant.staff) for _ in range(50)]

    with django_assert_num_queries(1):
        post_session_status(session_ids)


@pytest.mark.django_db
def test_status_of_more_than_five_hundred_sessions_is_refused():
    assert post_session_status([str(uuid4()) for _ in range(501)]).status_code == 400


@pytest.mark.parametrize(
    ("is_enabled", "expected_action"), [(True, "shared_mode_enabled"), (False, "shared_mode_disabled")]
)
def test_change_of_shared_mode_is_audited(tenant, is_enabled, expected_action):
    tenant.supervisor_client.post("/auth/shared-mode", {"isEnabled": is_enabled})

    entry = tenant.admin_client.get("/audit-entries").json()["results"][0]
    assert (entry["actorId"], entry["action"]) == (str(tenant.supervisor.id), expected_action)


def test_admin_operation_after_pin_unlock_requires_password(tenant):
    response = tenant.admin_client.post("/teams", {"name": "Night crew"}, headers=PIN_HEADERS)

    assert (response.status_code, response.json()["code"]) == (403, "password_required")


def test_admin_needs_no_password_for_operation_of_lower_role(tenant):
    assert tenant.admin_client.patch("/me", {"name": "Alex"}, headers=PIN_HEADERS).status_code == 200


def test_supervisor_is_not_asked_for_password_for_admin_operation(tenant):
    response = tenant.supervisor_client.post("/teams", {"name": "Night crew"}, headers=PIN_HEADERS)

    assert response.json()["code"] == "permission_denied"
