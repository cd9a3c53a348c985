import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.analytics.tests.history import (
    NOVEMBER,
    fetch_json,
    record_answers,
    record_assignment,
    register_asset,
    travel_to,
)
from kitproof.assignments.services import cancel_assignment
from kitproof.assignments.tests.factories import create_staff_team

DUE_AT = "2026-10-12 16:00"
LATE_AT = "2026-10-12 16:01"


def fetch_row(tenant, subject, **query):
    body = fetch_json(tenant, "/performance", **query)
    return next((row for row in body["users"] + body["teams"] if row["id"] == str(subject.id)), None)


@pytest.fixture
def team(tenant):
    """Its member has four assignments: two done on time, one done late and one not done."""
    team = create_staff_team(tenant)
    record_assignment(tenant, DUE_AT, DUE_AT)
    record_assignment(tenant, DUE_AT, "2026-10-11 09:00", team=team)
    record_assignment(tenant, DUE_AT, LATE_AT)
    record_assignment(tenant, DUE_AT)
    return team


def test_completion_rate_is_done_over_assigned(tenant, team):
    row = fetch_row(tenant, tenant.staff)

    assert (row["doneCount"], row["assignedCount"], row["completionRate"]) == (3, 4, 0.75)


def test_on_time_rate_is_done_by_due_time_over_done(tenant, team):
    row = fetch_row(tenant, tenant.staff)

    assert (row["onTimeCount"], row["onTimeRate"]) == (2, 2 / 3)


def test_failed_item_rate_excludes_not_applicable_answers(tenant):
    record_answers(tenant, {"Guard": "fail", "Cable": "fail", "Blade": "pass", "Case": "na"})
    record_answers(tenant, {"Guard": "pass", "Cable": "pass"})

    row = fetch_row(tenant, tenant.staff)

    assert (row["failedItemCount"], row["assessedItemCount"], row["failedItemRate"]) == (2, 5, 0.4)


def test_zero_denominators_give_null_rates(tenant):
    row = fetch_row(tenant, tenant.staff)

    assert (row["completionRate"], row["onTimeRate"], row["failedItemRate"]) == (None, None, None)


@pytest.mark.parametrize(("cancelled_at", "expected_count"), [(DUE_AT, 0), (LATE_AT, 1)])
def test_cancelled_assignment_counts_only_if_it_was_overdue(tenant, cancelled_at, expected_count):
    assignment = record_assignment(tenant, DUE_AT)
    with travel_to(cancelled_at):
        cancel_assignment(actor=tenant.supervisor, assignment=assignment)

    assert fetch_row(tenant, tenant.staff)["assignedCount"] == expected_count


@pytest.mark.parametrize(("period", "expected_counts"), [({}, (1, 1)), (NOVEMBER, (0, 0))])
def test_assignment_done_early_counts_in_the_period_of_its_completion(tenant, period, expected_counts):
    record_assignment(tenant, "2026-11-02 09:00", "2026-10-30 09:00")

    row = fetch_row(tenant, tenant.staff, **period)

    assert (row["onTimeCount"], row["assignedCount"]) == expected_counts


def test_only_open_future_assignments_are_not_yet_due(tenant):
    record_assignment(tenant, "2026-11-03 09:00")
    record_assignment(tenant, "2026-11-05 09:00")
    record_assignment(tenant, "2026-11-05 09:00", "2026-11-04 09:00")

    row = fetch_row(tenant, tenant.staff, **NOVEMBER)

    assert (row["assignedCount"], row["notYetDueCount"]) == (3, 1)


def test_assignment_done_by_a_colleague_counts_for_its_assignee(tenant):
    record_assignment(tenant, DUE_AT, DUE_AT, author=tenant.supervisor)

    assert [fetch_row(tenant, user)["doneCount"] for user in (tenant.staff, tenant.supervisor)] == [1, 0]


def test_team_counts_its_own_and_its_members_assignments_once(tenant, team):
    record_assignment(tenant, DUE_AT, team=team)
    record_assignment(tenant, DUE_AT, user=tenant.supervisor)

    row = fetch_row(tenant, team)

    assert (row["assignedCount"], row["completionRate"]) == (5, 0.6)


def test_total_counts_a_member_of_two_teams_once(tenant, team):
    create_staff_team(tenant)

    assert fetch_json(tenant, "/performance")["total"]["assignedCount"] == 4


def test_team_filter_lists_only_its_members(tenant, team):
    body = fetch_json(tenant, "/performance", teamId=team.id)

    assert [row["id"] for row in body["users"]] == [str(tenant.staff.id)]


def test_team_filter_totals_only_its_assignments(tenant, team):
    record_assignment(tenant, DUE_AT, user=tenant.supervisor)

    assert fetch_json(tenant, "/performance", teamId=team.id)["total"]["assignedCount"] == 4


def test_site_filter_keeps_only_its_assignments(tenant, team):
    site = SiteFactory(organisation=tenant.organisation)
    record_assignment(tenant, DUE_AT, asset=register_asset(tenant, site=site))

    assert fetch_row(tenant, tenant.staff, siteId=site.id)["assignedCount"] == 1


def test_users_are_ordered_by_name(tenant, team):
    first_user = tenant.create_user(name="Aaron Bell")

    assert fetch_json(tenant, "/performance")["users"][0]["id"] == str(first_user.id)


@pytest.fixture
def deactivated_user(tenant):
    """Completed one assignment in October."""
    record_assignment(tenant, DUE_AT, DUE_AT)
    tenant.staff.is_active = False
    tenant.staff.save()
    return tenant.staff


def test_deactivated_user_is_listed_for_a_period_with_their_records(tenant, deactivated_user):
    assert fetch_row(tenant, deactivated_user)["doneCount"] == 1


def test_deactivated_user_is_omitted_for_a_period_without_their_records(tenant, deactivated_user):
    assert fetch_row(tenant, deactivated_user, **NOVEMBER) is None


@pytest.mark.parametrize(
    ("count_name", "path", "team_parameter", "query", "expected_counts"),
    [
        ("assignedCount", "/assignments", "creditedTeamId", {"isCancelled": False}, [4, 5]),
        ("doneCount", "/assignments", "creditedTeamId", {"status": "done"}, [3, 3]),
        (
            "onTimeCount",
            "/assignments",
            "creditedTeamId",
            {"status": "done", "isCompletedLate": False},
            [2, 2],
        ),
        ("inspectionCount", "/inspections", "teamId", {}, [4, 4]),
        ("inspectionWithFailedItemCount", "/inspections", "teamId", {"hasFailedItems": True}, [1, 1]),
    ],
)
def test_count_equals_listed_rows(tenant, team, count_name, path, team_parameter, query, expected_counts):
    record_assignment(tenant, DUE_AT, team=team)
    record_assignment(tenant, DUE_AT, DUE_AT, user=tenant.supervisor, author=tenant.supervisor)
    with travel_to(DUE_AT):
        cancel_assignment(actor=tenant.supervisor, assignment=record_assignment(tenant, DUE_AT))
    record_answers(tenant, {"Guard": "fail", "Cable": "fail"})
    subjects = {"userId": tenant.staff, team_parameter: team}

    counts = [fetch_row(tenant, subject)[count_name] for subject in subjects.values()]
    pages = [fetch_json(tenant, path, **query, **{name: subject.id}) for name, subject in subjects.items()]

    assert counts == [len(page["results"]) for page in pages] == expected_counts


def test_query_count_does_not_depend_on_user_count(tenant, team, django_assert_max_num_queries):
    for _ in range(10):
        tenant.create_user()
    fetch_json(tenant, "/performance")

    with django_assert_max_num_queries(9):
        fetch_json(tenant, "/performance")
