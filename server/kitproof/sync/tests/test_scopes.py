from uuid import uuid4

import pytest

from kitproof.accounts.serializers import MAX_TEAM_COUNT_PER_USER
from kitproof.accounts.tests.factories import create_borrower
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_assignment, create_staff_team
from kitproof.certificates.tests.factories import create_certificate
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan, create_loan_request
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.shifts.tests.factories import create_shift
from kitproof.sync.tests.pulling import get_current_cursor, pull_changes
from tests.tenant import Tenant, create_client


@pytest.fixture(autouse=True)
def use_small_pages(monkeypatch):
    monkeypatch.setattr("kitproof.sync.selectors.PAGE_SIZE", 7)


def pull_scopes(user, cursor=""):
    return pull_changes(create_client(user), cursor, by_scope=True)


def list_scope_names(changes, row):
    return [change["scope"] for change in changes if change["id"] == str(row.id)]


def create_open_work(tenant, team):
    asset = create_asset(tenant)
    create_assignment(tenant, asset, team=team)
    create_assignment(tenant)
    create_loan(tenant)
    create_loan(tenant, borrower_user=create_borrower(tenant))
    create_loan_request(tenant, asset)
    create_issue(tenant)
    create_certificate(tenant)
    create_qualification(tenant)
    create_shift(tenant)


def list_records(changes, user):
    """Omit the user's own record, whose private fields no directory has."""
    records = [(change["entity"], change["id"], change["record"]) for change in changes if change["record"]]
    return sorted(record for record in records if record[:2] != ("user", str(user.id)))


@pytest.mark.parametrize("role", ["staff", "supervisor", "admin"])
@pytest.mark.parametrize("is_delta", [False, True], ids=["full", "delta"])
def test_scopes_hold_each_record_of_the_working_set_once(tenant, role, is_delta):
    user = getattr(tenant, role)
    team = create_staff_team(tenant)
    cursor = pull_scopes(user)[1] if is_delta else ""
    working_set_cursor = get_current_cursor(create_client(user)) if is_delta else ""
    create_open_work(tenant, team)

    changes, _ = pull_scopes(user, cursor)

    expected_changes, _ = pull_changes(create_client(user), working_set_cursor)
    assert list_records(changes, user) == list_records(expected_changes, user)


def test_staff_scopes_are_named_after_their_organisation_user_and_team(tenant):
    team = create_staff_team(tenant)

    page = tenant.staff_client.get("/sync", {"byScope": "true"}).json()

    assert [scope["name"] for scope in page["scopes"]] == [
        f"register:{tenant.organisation.id}",
        f"directory:{tenant.organisation.id}:staff",
        f"work:user:{tenant.staff.id}",
        f"work:team:{team.id}",
        f"personal:{tenant.staff.id}",
    ]


def test_second_user_of_a_device_downloads_no_register(tenant):
    asset = create_asset(tenant)
    _, cursor = pull_scopes(tenant.supervisor)

    changes, _ = pull_scopes(tenant.staff, cursor)

    assert list_scope_names(changes, asset) == []


def test_second_user_of_a_device_receives_later_changes_to_the_register(tenant):
    _, cursor = pull_scopes(tenant.supervisor)
    asset = create_asset(tenant)

    changes, _ = pull_scopes(tenant.staff, cursor)

    assert list_scope_names(changes, asset) == [f"register:{tenant.organisation.id}"]


def test_admin_downloads_no_work_that_a_supervisor_has_pulled(tenant):
    assignment = create_assignment(tenant)
    _, cursor = pull_scopes(tenant.supervisor)

    changes, _ = pull_scopes(tenant.admin, cursor)

    assert list_scope_names(changes, assignment) == []


def test_team_member_downloads_no_work_that_another_has_pulled(tenant):
    team = create_staff_team(tenant)
    assignment = create_assignment(tenant, team=team)
    _, cursor = pull_scopes(tenant.staff)

    changes, _ = pull_scopes(tenant.create_user(role="staff", team_ids=[team.id]), cursor)

    assert list_scope_names(changes, assignment) == []


def test_loan_of_a_team_member_is_only_in_their_own_scope(tenant):
    create_staff_team(tenant)
    loan = create_loan(tenant)

    changes, _ = pull_scopes(tenant.staff)

    assert list_scope_names(changes, loan) == [f"work:user:{tenant.staff.id}"]


def test_staff_directory_has_no_email_of_the_user_who_pulled_it(tenant):
    changes, _ = pull_scopes(tenant.staff)

    assert {change["record"]["email"] for change in changes if change["entity"] == "user"} == {None}


def test_supervisor_cursor_gives_staff_no_loan_of_another_user(tenant):
    _, cursor = pull_scopes(tenant.supervisor)
    loan = create_loan(tenant, borrower_user=tenant.admin)

    changes, _ = pull_scopes(tenant.staff, cursor)

    assert list_scope_names(changes, loan) == []


def test_cursor_of_another_organisation_starts_a_full_pull(tenant):
    _, cursor = pull_scopes(Tenant().staff)

    page = tenant.staff_client.get("/sync", {"byScope": "true", "cursor": cursor}).json()

    assert {scope["startsFullPull"] for scope in page["scopes"]} == {True}


def test_reassignment_moves_an_assignment_between_scopes(tenant):
    team = create_staff_team(tenant)
    assignment = create_assignment(tenant)
    _, cursor = pull_scopes(tenant.staff)

    tenant.supervisor_client.patch(f"/assignments/{assignment.id}", {"teamId": str(team.id)})

    changes, _ = pull_scopes(tenant.staff, cursor)
    assert {
        change["scope"]: bool(change["record"]) for change in changes if change["entity"] == "assignment"
    } == {f"work:user:{tenant.staff.id}": False, f"work:team:{team.id}": True}


def test_full_pull_sends_qualifications_before_assets(tenant):
    create_asset(tenant)
    create_qualification(tenant)

    changes, _ = pull_scopes(tenant.staff)

    entity_names = [change["entity"] for change in changes]
    assert entity_names.index("qualification") < entity_names.index("asset")


def test_cursor_of_a_user_with_the_most_teams_is_accepted(tenant):
    user = tenant.create_user(role="staff", team_ids=[uuid4() for _ in range(MAX_TEAM_COUNT_PER_USER)])
    _, cursor = pull_scopes(user)

    assert pull_scopes(user, cursor)[0] == []


def test_page_has_the_current_role_and_teams_of_its_user(tenant):
    team = create_staff_team(tenant)

    user = tenant.staff_client.get("/sync", {"byScope": "true"}).json()["user"]

    assert (user["role"], user["teamIds"]) == ("staff", [str(team.id)])
