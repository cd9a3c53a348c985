from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.models import Asset, Schedule
from kitproof.assets.schedule_settings import ScheduleSettings, list_schedule_settings
from kitproof.assets.tests.factories import build_schedule_body, create_asset, create_schedule
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import load_open_assignments
from kitproof.assignments.tests.factories import import_assets
from kitproof.checklists.tests.factories import create_archived_template, create_template
from kitproof.inspections.tests.factories import build_pass_values, create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.reports.evidence.asset_state import load_printed_asset_state
from kitproof.shifts.tests.factories import create_shift
from kitproof.workflows.assets import insert_assets
from kitproof.workflows.schedules import replace_schedules
from kitproof.writes.transaction import begin_write
from tests.tenant import create_client

NOW = datetime.fromisoformat("2027-08-31T09:00Z")
HOUR, DAY = timedelta(hours=1), timedelta(days=1)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def asset(tenant):
    """Its weekly primary schedule has just passed."""
    asset = create_asset(tenant)
    create_inspection(tenant, asset)
    return asset


def pass_schedule(tenant, schedule):
    create_inspection(tenant, schedule.asset, **build_pass_values(schedule.template))
    schedule.refresh_from_db()


def find_open_assignment(schedule):
    assignments = load_open_assignments([schedule.asset])
    return next((row for row in assignments if row.schedule_id == schedule.id), None)


def create_shift_schedule(tenant, asset):
    return create_schedule(tenant, asset, interval_count=1, interval_unit="shift", is_use_based=True)


def test_new_schedule_requires_its_first_pass(tenant, asset):
    response = tenant.supervisor_client.post("/schedules", build_schedule_body(tenant, asset))

    assert (response.status_code, response.json()["nextDueAt"]) == (201, "2027-09-01T22:59:59Z")
    assert list_restriction_codes(asset) == ["never_inspected"]


def test_new_schedule_counts_an_earlier_pass_with_its_template(tenant, asset):
    schedule = create_schedule(tenant, asset, asset.template)

    assert schedule.last_passed_at == NOW


def test_list_starts_with_the_primary_schedule(tenant, asset):
    create_schedule(tenant, asset)
    create_asset(tenant)

    results = tenant.staff_client.get("/schedules", {"assetId": asset.id}).json()["results"]

    assert [(row["isPrimary"], row["intervalUnit"]) for row in results] == [(True, "day"), (False, "month")]


def test_repeated_request_adds_one_schedule(tenant, asset):
    body = build_schedule_body(tenant, asset, clientId=str(uuid4()))

    status_codes = [tenant.supervisor_client.post("/schedules", body).status_code for _ in range(2)]

    assert (status_codes, asset.schedules.count()) == ([201, 200], 2)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"intervalCount": 0}, "intervalCount"),
        ({"intervalCount": 121}, "intervalCount"),
        ({"intervalCount": 2, "intervalUnit": "shift"}, "intervalCount"),
        ({"intervalUnit": "week"}, "intervalUnit"),
    ],
)
def test_invalid_interval_is_a_field_error(tenant, asset, overrides, expected_field):
    response = tenant.supervisor_client.post("/schedules", build_schedule_body(tenant, asset, **overrides))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [expected_field])
    assert asset.schedules.count() == 1


def test_eleventh_schedule_is_refused(tenant, asset):
    for _ in range(9):
        create_schedule(tenant, asset, asset.template)

    response = tenant.supervisor_client.post("/schedules", build_schedule_body(tenant, asset))

    assert (response.status_code, response.json()["code"]) == (400, "schedule_count_invalid")


def test_archived_template_cannot_be_scheduled(tenant, asset):
    body = build_schedule_body(tenant, asset, templateId=str(create_archived_template(tenant).id))

    assert tenant.supervisor_client.post("/schedules", body).json()["code"] == "template_archived"


def test_template_of_a_further_schedule_cannot_be_archived(tenant, asset):
    schedule = create_schedule(tenant, asset)

    response = tenant.admin_client.post(f"/templates/{schedule.template_id}/archive")

    assert response.json()["code"] == "template_in_use"


def test_primary_schedule_cannot_be_removed(tenant, asset):
    response = tenant.supervisor_client.delete(f"/schedules/{asset.schedules.get().id}")

    assert (response.status_code, response.json()["code"]) == (409, "schedule_primary")


def test_primary_schedule_cannot_count_meter_units(tenant, asset):
    path = f"/schedules/{asset.schedules.get().id}"

    response = tenant.supervisor_client.patch(path, {"intervalUnit": "meter"})

    assert response.json()["code"] == "primary_schedule_undated"


def test_removal_ends_the_restriction_and_cancels_the_assignment(tenant, asset):
    schedule = create_schedule(tenant, asset)

    tenant.supervisor_client.delete(f"/schedules/{schedule.id}")

    assert list_restriction_codes(asset) == []
    assert Assignment.unscoped.get(schedule_id=schedule.id).status == "cancelled"


def test_removal_raises_no_verification_alarm(tenant, asset):
    tenant.supervisor_client.delete(f"/schedules/{create_schedule(tenant, asset).id}")

    assert load_printed_asset_state(Asset.unscoped.get(pk=asset.pk)).mismatches == []


def test_pass_completes_only_the_assignment_of_its_schedule(tenant, asset):
    schedule = create_schedule(tenant, asset)
    assignments = [find_open_assignment(row) for row in (asset.schedules.get(is_primary=True), schedule)]

    pass_schedule(tenant, schedule)

    assert [Assignment.unscoped.get(pk=row.pk).status for row in assignments] == ["pending", "done"]
    assert find_open_assignment(schedule).due_at.isoformat() == "2028-02-29T10:00:00+00:00"


def test_assignment_goes_to_the_team_of_its_schedule(tenant):
    drivers, fitters = TeamFactory.create_batch(2, organisation=tenant.organisation)

    schedule = create_schedule(tenant, create_asset(tenant, responsible_team=drivers), team_id=fitters.id)

    assert find_open_assignment(schedule).team_id == fitters.id


def test_rescheduling_moves_only_the_schedule_of_the_assignment(tenant, asset):
    schedule = create_schedule(tenant, asset)
    path = f"/assignments/{find_open_assignment(schedule).id}"

    tenant.supervisor_client.patch(path, {"dueAt": NOW + 3 * DAY})

    due_times = asset.schedules.order_by("-is_primary").values_list("next_due_at", flat=True)
    assert list(due_times) == [NOW + 7 * DAY, NOW + 3 * DAY]


def test_schedule_that_lapsed_during_a_repair_is_not_assigned_as_missed(tenant, asset, time_machine):
    schedule = create_schedule(tenant, asset, asset.template, interval_count=1, interval_unit="day")
    issue = create_issue(tenant, asset)
    time_machine.shift(3 * DAY)

    create_client(tenant.supervisor).post(f"/issues/{issue.id}/resolve", {"note": "Repaired"})

    assert find_open_assignment(schedule).due_at.isoformat() == "2027-09-04T22:59:59+00:00"
    assert list_restriction_codes(asset) == ["inspection_overdue", "reinspection_due"]


@pytest.mark.parametrize(
    ("shift_start", "expected_due_at"),
    [
        pytest.param(NOW - 3 * HOUR, NOW + 5 * HOUR, id="during the shift"),
        pytest.param(NOW + HOUR, NOW + 9 * HOUR, id="an hour before the shift"),
        pytest.param(NOW + 2 * HOUR, NOW + 12 * HOUR, id="two hours before the shift"),
        pytest.param(NOW - 8 * HOUR, NOW + 12 * HOUR, id="as the shift ends"),
    ],
)
def test_shift_pass_lasts_for_its_authors_shift(tenant, asset, shift_start, expected_due_at):
    schedule = create_shift_schedule(tenant, asset)
    create_shift(tenant, start=shift_start)

    pass_schedule(tenant, schedule)

    assert schedule.next_due_at == expected_due_at


def test_making_a_schedule_use_based_cancels_its_assignment(tenant, asset):
    schedule = create_schedule(tenant, asset)

    tenant.supervisor_client.patch(f"/schedules/{schedule.id}", {"isUseBased": True})

    assert find_open_assignment(schedule) is None


def test_lapsed_use_based_schedule_is_not_counted_as_overdue(tenant, asset, time_machine):
    pass_schedule(tenant, create_shift_schedule(tenant, asset))
    time_machine.shift(DAY)

    period = {"startDate": "2027-08-31", "endDate": "2027-09-01"}
    compliance = create_client(tenant.supervisor).get("/analytics", period).json()["compliance"]

    assert (compliance["overdueCount"], compliance["awaitingCheckCount"]) == (0, 1)


def test_pdf_names_the_schedule_that_restricts_the_asset(tenant, asset, time_machine):
    pass_schedule(tenant, create_shift_schedule(tenant, asset))
    time_machine.shift(DAY)

    state = load_printed_asset_state(Asset.unscoped.get(pk=asset.pk))

    assert state.restrictions == "Needs its check before use: Service"
    assert state.schedules == "Saw check, every 7 days\nService, every shift, when in use"


def test_asset_edit_that_repeats_interval_days_keeps_months(tenant, asset):
    path = f"/schedules/{asset.schedules.get().id}"
    tenant.supervisor_client.patch(path, {"intervalCount": 6, "intervalUnit": "month"})

    response = tenant.supervisor_client.patch(f"/assets/{asset.id}", {"intervalDays": 182})

    assert response.json()["schedules"][0]["intervalUnit"] == "month"


@pytest.mark.parametrize(
    ("imported_check_at", "imported_due_at", "expected_deadline"),
    [
        pytest.param(NOW, NOW + 9 * DAY, (NOW + 9 * DAY, "rescheduled"), id="earlier than the interval"),
        pytest.param(NOW, NOW + 99 * DAY, (NOW + 30 * DAY, "interval"), id="later than the interval"),
        pytest.param(None, NOW + 99 * DAY, (NOW + 99 * DAY, "first_check"), id="without a last check"),
    ],
)
def test_imported_due_time_never_extends_an_interval(
    tenant, imported_check_at, imported_due_at, expected_deadline
):
    asset = Asset(
        organisation=tenant.organisation, site=tenant.site, name="Hoist", imported_check_at=imported_check_at
    )
    settings = ScheduleSettings(create_template(tenant).id, 1, "month", imported_due_at=imported_due_at)

    with begin_write(tenant.admin) as write:
        insert_assets(write, [asset], {asset: [settings]})

    assert asset.schedules.values_list("next_due_at", "due_reason").get() == expected_deadline


def test_replacement_keeps_the_row_of_a_matching_schedule(tenant, asset):
    kept_schedule, removed_schedule = create_schedule(tenant, asset), create_schedule(tenant, asset)
    settings = [
        ScheduleSettings(asset.template_id, 7),
        ScheduleSettings(kept_schedule.template_id, 3, "month"),
    ]

    with begin_write(tenant.admin) as write:
        replace_schedules(write, {write.reload_row(asset): settings})

    assert list_schedule_settings(Asset.unscoped.get(pk=asset.pk)) == settings
    assert list(Schedule.unscoped.filter(pk__in=[kept_schedule.id, removed_schedule.id])) == [kept_schedule]


@pytest.mark.usefixtures("use_large_bulk_batches")
def test_replacement_runs_no_query_for_each_asset(tenant):
    first, second, third = (ScheduleSettings(create_template(tenant).id, count) for count in (1, 2, 3))

    def count_queries(asset_count):
        assets = import_assets(tenant, asset_count)
        with begin_write(tenant.admin) as write:
            replace_schedules(write, dict.fromkeys(assets, (first, second)))
        with CaptureQueriesContext(connection) as queries, begin_write(tenant.admin) as write:
            stored_assets = Asset.unscoped.filter(pk__in=[asset.pk for asset in assets])
            replace_schedules(write, dict.fromkeys(stored_assets, (second, third)))
        return len(queries)

    assert count_queries(8) == count_queries(2)
