import pytest

from kitproof.accounts.tests.factories import create_borrower
from kitproof.accounts.tests.requests import patch_user
from tests.tenant import create_client


@pytest.fixture(autouse=True)
def colleague(tenant):
    return tenant.create_user(name="Priya Nair", role="supervisor")


@pytest.mark.parametrize(
    "name",
    [
        "Priya Nair",
        "priya  NAIR.",
        "Pr\u00edya Nair",
        "Nair, Priya",
        "Priya Nair (Supervisor)",
        "PriyaNair",
        "PRlYA NAlR",
        "Pri\u200bya Nair",
        "\u0420riya Nair",
    ],
)
def test_staff_cannot_take_a_name_that_reads_as_a_colleagues(tenant, name):
    response = tenant.staff_client.patch("/me", {"name": name})

    assert (response.status_code, response.json()["code"]) == (409, "user_name_confusable")


@pytest.mark.parametrize("name", ["Priya Shah", "Si\u00e2n O'Nair", "\u041e\u043b\u0435\u043d\u0430"])
def test_staff_can_take_a_distinct_name(tenant, name):
    assert tenant.staff_client.patch("/me", {"name": name}).json()["name"] == name


def test_name_of_a_deactivated_user_stays_reserved(tenant, colleague):
    patch_user(tenant, colleague.id, active=False)

    assert tenant.staff_client.patch("/me", {"name": "Priya Nair"}).status_code == 409


def test_namesake_can_correct_their_letter_case(tenant):
    client = create_client(tenant.create_user(name="priya nair"))

    assert client.patch("/me", {"name": "Priya Nair"}).status_code == 200


def test_rename_does_not_reveal_a_borrower_to_staff(tenant):
    borrower = create_borrower(tenant)

    assert tenant.staff_client.patch("/me", {"name": borrower.name}).status_code == 200


def test_supervisor_cannot_rename_a_borrower_to_a_colleague(tenant):
    response = tenant.supervisor_client.patch(
        f"/borrowers/{create_borrower(tenant).id}", {"name": "Priya Nair"}
    )

    assert response.json()["code"] == "user_name_confusable"


def test_admin_can_make_namesakes(tenant):
    assert patch_user(tenant, tenant.staff.id, name="Priya Nair").json()["name"] == "Priya Nair"
