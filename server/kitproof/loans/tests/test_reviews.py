import pytest

from kitproof.loans.tests.factories import build_condition, create_returned_loan
from kitproof.loans.tests.queries import list_notification_titles


def create_poor_return(tenant, loan=None, **overrides):
    return create_returned_loan(tenant, loan, return_condition=build_condition(2), **overrides)


def list_review_ids(tenant):
    loans = tenant.supervisor_client.get("/loans", {"needsReview": True}).json()["results"]
    return [loan["id"] for loan in loans]


def test_lower_score_notifies_supervisors(tenant):
    create_poor_return(tenant)

    assert list_notification_titles(tenant.admin, read_at=None) == ["Came back worse: Circular saw"]


@pytest.mark.parametrize(("score", "expected_count"), [(1, 1), (3, 1), (4, 0), (5, 0)])
def test_only_a_lower_score_needs_review(tenant, score, expected_count):
    create_returned_loan(tenant, return_condition=build_condition(score))

    assert len(list_review_ids(tenant)) == expected_count


def test_review_removes_the_loan_from_the_list(tenant):
    tenant.supervisor_client.post(f"/loans/{create_poor_return(tenant).id}/review")

    assert list_review_ids(tenant) == []


def test_second_review_keeps_the_first_reviewer(tenant):
    path = f"/loans/{create_poor_return(tenant).id}/review"
    tenant.supervisor_client.post(path)

    assert tenant.admin_client.post(path).json()["reviewedBy"] == str(tenant.supervisor.id)


def test_duplicate_return_with_a_lower_score_needs_review(tenant):
    loan = create_poor_return(tenant, create_returned_loan(tenant), recorded_offline=True)

    assert list_review_ids(tenant) == [str(loan.id)]
