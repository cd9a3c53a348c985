from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import create_loan, create_loan_request, create_returned_loan


@pytest.mark.parametrize("path", ["/loans", "/loan-requests", "/sync", "/audit-entries"])
def test_staff_receive_no_loan_or_request_of_another_user(tenant, path):
    other_user = tenant.create_user()
    rows = [create_loan(tenant, borrower_user=other_user), create_loan_request(tenant, actor=other_user)]

    response = tenant.staff_client.get(path)

    assert response.status_code == 200
    assert [row for row in rows if str(row.id) in response.text] == []


@pytest.mark.parametrize("path", ["/loans", "/loans/{id}", "/sync", "/audit-entries"])
def test_staff_receive_no_supervisor_signature_key_of_own_loan(tenant, path):
    loan = create_returned_loan(tenant, actor=tenant.supervisor)
    create_returned_loan(tenant, loan, actor=tenant.admin, recorded_offline=True)

    response = tenant.staff_client.get(path.format(id=loan.id))

    assert response.status_code == 200
    assert [row for row in loan.returns.all() if str(row.signature_key) in response.text] == []


def test_staff_receive_own_return_signature_key(tenant):
    loan = create_returned_loan(tenant, actor=tenant.supervisor, is_signed_by_borrower=True)

    response = tenant.staff_client.get(f"/loans/{loan.id}")

    assert response.json()["returnSignatureKey"] == str(loan.return_signature_key)


def test_staff_cannot_annotate_another_users_loan(tenant):
    loan = create_loan(tenant, borrower_user=tenant.create_user())

    response = tenant.staff_client.post(
        "/annotations", {"clientId": uuid4(), "loanId": loan.id, "text": "Seen"}
    )

    assert response.status_code == 404


def test_working_set_holds_only_open_loans(tenant):
    open_loan = create_loan(tenant)
    create_returned_loan(tenant)

    changes = tenant.staff_client.get("/sync").json()["changes"]

    assert [change["id"] for change in changes if change["entity"] == "loan"] == [str(open_loan.id)]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("megan", 1), ("mégan", 1), ("HOIST", 1), ("megan hoist", 1), ("megan circular", 0)],
)
def test_search_matches_borrower_and_asset(tenant, search, expected_count):
    create_loan(
        tenant, create_asset(tenant, name="Chain hoist"), borrower_user=tenant.create_user(name="Megan Hart")
    )
    create_loan(tenant, borrower_user=tenant.create_user(name="Sam Reed"))

    response = tenant.supervisor_client.get("/loans", {"search": search})

    assert len(response.json()["results"]) == expected_count


def test_returned_loans_are_listed_by_latest_return(tenant):
    first_loan, second_loan = create_loan(tenant), create_loan(tenant)
    create_returned_loan(tenant, second_loan)
    create_returned_loan(tenant, first_loan)

    response = tenant.supervisor_client.get("/loans", {"status": "returned"})

    assert [loan["id"] for loan in response.json()["results"]] == [str(first_loan.id), str(second_loan.id)]


def test_list_makes_no_query_per_loan(tenant, django_assert_max_num_queries):
    for _ in range(5):
        create_returned_loan(tenant)
    client = tenant.supervisor_client

    with django_assert_max_num_queries(4):
        client.get("/loans")
