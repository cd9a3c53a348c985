import pytest
from django.core.management import call_command

from kitproof.accounts.tests.requests import post_registration
from tests.tenant import create_client

pytestmark = pytest.mark.django_db


def is_code_requested():
    return create_client().get("/auth/register").json()["isSetupCodeRequired"]


def test_new_server_requests_the_code():
    assert is_code_requested() is True


def test_server_with_an_organisation_does_not_request_the_code(tenant):
    assert is_code_requested() is False


@pytest.mark.parametrize("allows_signup", [False, True])
@pytest.mark.parametrize("setup_code", ["", "----", "0000-0000-0000-0000", "王伟"])
def test_first_registration_with_an_invalid_code_is_refused(settings, allows_signup, setup_code):
    settings.ALLOW_ORGANISATION_SIGNUP = allows_signup

    response = post_registration(setupCode=setup_code)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (403, ["setupCode"])


def test_printed_code_is_accepted():
    assert post_registration(setupCode=call_command("print_setup_code")).status_code == 201


def test_letter_case_and_separators_are_ignored():
    typed_code = call_command("print_setup_code").lower().replace("-", " ")

    assert post_registration(setupCode=typed_code).status_code == 201


def test_code_of_another_secret_key_is_refused(settings):
    other_code = call_command("print_setup_code")
    settings.SECRET_KEY = "other-" * 10

    assert post_registration(setupCode=other_code).json()["code"] == "setup_code_invalid"


def test_further_organisation_needs_no_code(tenant, settings):
    settings.ALLOW_ORGANISATION_SIGNUP = True

    assert post_registration(setupCode="").status_code == 201


def test_code_does_not_reopen_registration(tenant):
    response = post_registration(setupCode=call_command("print_setup_code"))

    assert response.json()["code"] == "registration_closed"
