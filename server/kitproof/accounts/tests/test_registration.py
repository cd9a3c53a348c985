import pytest

from kitproof.accounts.tests.requests import post_registration
from tests.concurrency import run_concurrently
from tests.tenant import create_client

pytestmark = pytest.mark.django_db


def test_first_user_becomes_admin():
    assert post_registration().json()["user"]["role"] == "admin"


def test_new_organisation_has_starter_templates_marked_for_review():
    headers = {"Authorization": f"Bearer {post_registration().json()['access']}"}

    templates = create_client().get("/templates", headers=headers).json()["results"]

    assert [template["needsReview"] for template in templates] == [True] * 16


def test_registration_closes_after_first_organisation(tenant):
    assert post_registration().json()["code"] == "registration_closed"


def test_signup_setting_keeps_registration_open(tenant, settings):
    settings.ALLOW_ORGANISATION_SIGNUP = True

    assert post_registration().status_code == 201


def test_common_password_is_refused():
    assert post_registration(password="password123").json()["code"] == "password_too_common"


def test_nested_field_error_has_dotted_path():
    response = post_registration(site={"name": "Depot", "lat": 91, "lng": 0})

    assert list(response.json()["fieldErrors"]) == ["site.lat"]


@pytest.mark.django_db(transaction=True)
def test_one_of_simultaneous_first_registrations_succeeds():
    status_codes = run_concurrently(
        lambda index: post_registration(email=f"a{index}@example.com").status_code, 4
    )

    assert sorted(status_codes) == [201, 403, 403, 403]
