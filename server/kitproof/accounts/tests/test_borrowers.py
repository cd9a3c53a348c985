from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import NEW_PASSWORD, TeamFactory, create_borrower
from kitproof.accounts.users import set_temporary_password
from kitproof.workflows.users import update_user
from tests.tenant import create_client


def build_borrower_body(**overrides):
    return {"clientId": str(uuid4()), "name": "Kofi Mensah"} | overrides


def list_user_ids(client, **query):
    return [user["id"] for user in client.get("/users", query).json()["results"]]


@pytest.mark.parametrize("recorded_offline", [False, True])
def test_supervisor_adds_a_borrower_who_cannot_sign_in(tenant, recorded_offline):
    body = build_borrower_body(company="Pennine", phone="07700 900123", recordedOffline=recorded_offline)

    user = tenant.supervisor_client.post("/borrowers", body).json()

    assert [user[key] for key in ["id", "company", "phone", "email", "canSignIn"]] == [
        body["clientId"],
        "Pennine",
        "07700 900123",
        None,
        False,
    ]


def test_repeated_request_stores_one_borrower(tenant):
    body = build_borrower_body()
    tenant.supervisor_client.post("/borrowers", body)

    response = tenant.supervisor_client.post("/borrowers", body)

    assert response.status_code == 200
    assert list_user_ids(tenant.supervisor_client, canSignIn=False) == [body["clientId"]]


def test_staff_do_not_receive_borrowers(tenant):
    borrower = create_borrower(tenant)

    assert str(borrower.id) not in list_user_ids(tenant.staff_client)


def test_staff_do_not_receive_the_phone_of_a_former_borrower(tenant):
    user = update_user(actor=tenant.admin, user=create_borrower(tenant), email="kofi@example.com")

    assert tenant.staff_client.get(f"/users/{user.id}").json()["phone"] is None


def test_editing_a_borrower_keeps_omitted_fields(tenant):
    borrower = create_borrower(tenant, company="Pennine")

    user = tenant.supervisor_client.patch(f"/borrowers/{borrower.id}", {"phone": "0113 496 0000"}).json()

    assert (user["company"], user["phone"]) == ("Pennine", "0113 496 0000")


def test_supervisor_cannot_edit_a_user_who_can_sign_in(tenant):
    response = tenant.supervisor_client.patch(f"/borrowers/{tenant.admin.id}", {"name": "Renamed"})

    assert (response.status_code, response.json()["code"]) == (409, "user_can_sign_in")


def test_email_invites_a_borrower_to_sign_in(tenant):
    path = f"/users/{create_borrower(tenant).id}"

    user = tenant.admin_client.patch(path, {"email": "kofi@example.com", "role": "supervisor"}).json()

    assert (user["canSignIn"], user["status"], user["role"]) == (True, "invited", "supervisor")


def test_former_borrower_signs_in_with_the_same_id(tenant):
    user = update_user(actor=tenant.admin, user=create_borrower(tenant), email="kofi@example.com")
    set_temporary_password(actor=tenant.admin, user=user, temporary_password=NEW_PASSWORD)

    response = create_client().post("/auth/login", {"email": "kofi@example.com", "password": NEW_PASSWORD})

    assert response.json()["user"]["id"] == str(user.id)


def test_borrower_cannot_be_given_a_password(tenant):
    path = f"/users/{create_borrower(tenant).id}/temporary-password"

    response = tenant.admin_client.post(path, {"temporaryPassword": NEW_PASSWORD})

    assert response.json()["code"] == "user_cannot_sign_in"


def test_borrower_cannot_be_promoted(tenant):
    response = tenant.admin_client.patch(f"/users/{create_borrower(tenant).id}", {"role": "admin"})

    assert response.json()["code"] == "user_cannot_sign_in"


def test_borrower_cannot_be_given_a_team(tenant):
    team = TeamFactory(organisation=tenant.organisation)

    response = tenant.admin_client.patch(f"/users/{create_borrower(tenant).id}", {"teamIds": [team.id]})

    assert response.json()["code"] == "user_cannot_sign_in"


def test_team_cannot_list_a_borrower_as_a_member(tenant):
    response = tenant.admin_client.post("/teams", {"name": "Yard", "memberIds": [create_borrower(tenant).id]})

    assert response.json()["code"] == "user_cannot_sign_in"


def test_borrower_cannot_be_given_a_shift(tenant):
    start = timezone.now()
    body = {"userId": create_borrower(tenant).id, "siteId": tenant.site.id}

    response = tenant.admin_client.post("/shifts", body | {"start": start, "end": start + timedelta(hours=8)})

    assert response.json()["code"] == "user_cannot_sign_in"
