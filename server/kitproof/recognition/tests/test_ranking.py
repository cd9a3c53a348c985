import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assignments.tests.factories import create_assignment, create_staff_team
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.recognition.ranking import Candidate, rank_candidates
from kitproof.recognition.relations import Relation, load_relations
from kitproof.recognition.tests.factories import create_embedded_asset, get_listed_ids
from kitproof.recognition.tests.photos import render_other_view

UNRELATED = Relation(is_on_loan_to_user=False, is_at_user_site=False, is_assigned_to_user=False)
ON_LOAN = UNRELATED._replace(is_on_loan_to_user=True)
AT_SITE = UNRELATED._replace(is_at_user_site=True)
ASSIGNED = UNRELATED._replace(is_assigned_to_user=True)


def rank_ids(*candidates):
    return [candidate.asset_id for candidate in rank_candidates(candidates)]


def load_relation(user, asset):
    return load_relations(user, [asset.id], site_id=None)[asset.id]


@pytest.mark.parametrize(
    ("closer", "other"), [(ON_LOAN, AT_SITE), (AT_SITE, ASSIGNED), (ASSIGNED, UNRELATED)]
)
def test_closer_relation_comes_first_between_near_equal_candidates(closer, other):
    assert rank_ids(Candidate("a", 0.95, other), Candidate("b", 0.9, closer)) == ["b", "a"]


def test_relation_does_not_outrank_a_much_higher_confidence():
    assert rank_ids(Candidate("a", 0.95, UNRELATED), Candidate("b", 0.7, ON_LOAN)) == ["a", "b"]


def test_unlisted_candidate_does_not_outrank_a_listed_one():
    assert rank_ids(Candidate("a", 0.61, UNRELATED), Candidate("b", 0.59, ON_LOAN)) == ["a", "b"]


def test_identical_asset_at_the_given_site_comes_first(tenant):
    site = SiteFactory(organisation=tenant.organisation)
    assets = [create_embedded_asset(tenant, 1), create_embedded_asset(tenant, 1, site=site)]

    first_ids = [get_listed_ids(tenant, render_other_view(1), siteId=asset.site_id)[0] for asset in assets]

    assert first_ids == [str(asset.id) for asset in assets]


def test_borrowed_asset_is_found_among_more_identical_assets_than_the_shortlist_holds(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.recognition.matching.SHORTLIST_ASSET_COUNT", 1)
    monkeypatch.setattr("kitproof.recognition.matching.RELATED_ASSET_COUNT", 1)
    assets = [create_embedded_asset(tenant, 1) for _ in range(3)]
    create_loan(tenant, assets[2])

    assert get_listed_ids(tenant, render_other_view(1))[0] == str(assets[2].id)


def test_returned_loan_is_no_relation(tenant):
    assert not load_relation(tenant.staff, create_returned_loan(tenant).asset).is_on_loan_to_user


def test_other_users_loan_is_no_relation(tenant):
    assert not load_relation(tenant.admin, create_loan(tenant).asset).is_on_loan_to_user


def test_assignment_of_the_users_team_is_a_relation(tenant):
    assignment = create_assignment(tenant, team=create_staff_team(tenant))

    assert load_relation(tenant.staff, assignment.asset).is_assigned_to_user


def test_site_defaults_to_that_of_the_users_last_inspection(tenant):
    inspection = create_inspection(tenant, author=tenant.staff)

    assert load_relation(tenant.staff, inspection.asset).is_at_user_site
