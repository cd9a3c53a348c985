import json
from datetime import datetime, timedelta

import pytest

from kitproof.assets.meters import Reading, find_reading_flag
from kitproof.assets.tests.factories import create_asset, create_schedule
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.models import Assignment
from kitproof.assignments.reminders import send_due_reminders
from kitproof.assignments.tests.factories import create_staff_team
from kitproof.inspections.tests.factories import (
    build_pass_values,
    create_inspection,
    create_meter_template,
    create_past_inspection,
)
from kitproof.notifications.models import Notification
from kitproof.privacy.retention.purge import purge_organisation
from tests.rule_cases import parametrize_rule_cases
from tests.tenant import create_client

NOW = datetime.fromisoformat("2027-01-11T09:00Z")
DAY = timedelta(days=1)


@pytest.fixture
def forklift(tenant, time_machine):
    """It read 4,312 hours two days ago."""
    time_machine.move_to(NOW, tick=False)
    asset = create_asset(tenant, create_meter_template(tenant), asset_tag="FL-1")
    create_past_inspection(tenant, asset, age=2 * DAY, **build_pass_values(asset.template, 4312))
    return asset


@pytest.fixture
def service(tenant, forklift):
    """It is due every 50 hours, and passed yesterday at 4,312."""
    template, team = create_meter_template(tenant, name="Service"), create_staff_team(tenant)
    create_past_inspection(tenant, forklift, age=DAY, **build_pass_values(template))
    return create_schedule(
        tenant, forklift, template, interval_count=50, interval_unit="meter", team_id=team.id
    )


def submit_reading(tenant, asset, value):
    return create_inspection(tenant, asset, **build_pass_values(asset.template, value))


def accept_reading(tenant, inspection, acceptance):
    path = f"/inspections/{inspection.id}/accept-reading"
    return create_client(tenant.supervisor).post(path, {"acceptance": acceptance})


def fetch_json(tenant, path, query=None):
    return create_client(tenant.supervisor).get(path, query).json()


def fetch_reading(tenant, asset):
    return fetch_json(tenant, f"/assets/{asset.id}")["meterReading"]


def fetch_due_reading(tenant, schedule):
    return fetch_json(tenant, f"/schedules/{schedule.id}")["nextDueReading"]


@parametrize_rule_cases("meterReadings")
def test_plausibility_rule(case):
    reading, previous = (
        values and Reading(values["value"], datetime.fromisoformat(values["readAt"]))
        for values in (case["reading"], case["previous"])
    )

    assert find_reading_flag(reading, previous, unit=case["reading"]["unit"]) == case["expectedFlag"]


def test_plausible_reading_becomes_the_assets(tenant, forklift):
    inspection = submit_reading(tenant, forklift, 4320.5)

    assert (inspection.flags, fetch_reading(tenant, forklift)) == ([], 4320.5)


@pytest.mark.parametrize(
    ("value", "expected_flag"), [(431, "meter_reading_lower"), (43120, "meter_reading_high")]
)
def test_implausible_reading_is_stored_and_flagged(tenant, forklift, value, expected_flag):
    inspection = submit_reading(tenant, forklift, value)

    assert (inspection.meter_reading, inspection.flags) == (value, [expected_flag])
    assert fetch_reading(tenant, forklift) == 4312


def test_review_does_not_accept_a_reading(tenant, forklift):
    inspection = submit_reading(tenant, forklift, 431)

    create_client(tenant.supervisor).post(f"/inspections/{inspection.id}/review")

    assert fetch_reading(tenant, forklift) == 4312


def test_accepted_reading_becomes_the_assets_and_needs_no_review(tenant, forklift):
    response = accept_reading(tenant, submit_reading(tenant, forklift, 4132), "correction")

    assert (response.json()["needsReview"], fetch_reading(tenant, forklift)) == (False, 4132)


def test_reading_cannot_be_accepted_over_a_later_one(tenant, forklift, time_machine):
    inspection = submit_reading(tenant, forklift, 431)
    time_machine.shift(DAY)
    submit_reading(tenant, forklift, 4320)

    response = accept_reading(tenant, inspection, "correction")

    assert (response.status_code, response.json()["code"]) == (409, "meter_reading_superseded")


@pytest.mark.parametrize(
    ("value", "expected_flags"), [(4316, []), (431, ["meter_reading_lower"]), (4325, ["meter_reading_high"])]
)
def test_late_reading_is_compared_with_both_neighbours(tenant, forklift, value, expected_flags):
    submit_reading(tenant, forklift, 4320)

    inspection = create_past_inspection(
        tenant, forklift, age=DAY, **build_pass_values(forklift.template, value)
    )

    assert (inspection.flags, fetch_reading(tenant, forklift)) == (expected_flags, 4320)


@pytest.mark.parametrize(("value", "expected_codes"), [(4361.9, []), (4362, ["inspection_overdue"])])
def test_meter_schedule_lapses_at_its_due_reading(tenant, forklift, service, value, expected_codes):
    submit_reading(tenant, forklift, value)

    assert list_restriction_codes(forklift) == expected_codes


@pytest.mark.parametrize(
    ("value", "expected_deadline"),
    [(4320, ("2199-12-31T00:00:00+00:00", 4362)), (4362, ("2027-01-12T23:59:59+00:00", None))],
)
def test_assignment_is_dated_once_the_reading_is_reached(tenant, forklift, service, value, expected_deadline):
    submit_reading(tenant, forklift, value)

    assignment = Assignment.unscoped.get(schedule_id=service.id)
    assert (assignment.due_at.isoformat(), assignment.due_reading) == expected_deadline


@pytest.mark.usefixtures("service")
def test_audit_trail_shows_no_date_for_an_undated_assignment(tenant):
    entry = fetch_json(tenant, "/audit-entries", {"entity": "assignment"})["results"][0]

    assert {"label": "Due", "before": None, "after": "By meter reading"} in entry["changes"]


def test_personal_export_has_no_date_for_an_undated_assignment(tenant, service):
    Assignment.unscoped.filter(schedule_id=service.id).update(assignee_user=tenant.staff, team=None)

    export = json.loads(create_client(tenant.staff).get("/me/export").getvalue())

    assert [(row["dueAt"], row["dueReading"]) for row in export["assignments"] if row["dueReading"]] == [
        (None, 4362)
    ]


def test_team_is_reminded_once_when_a_tenth_of_the_interval_remains(tenant, forklift, service):
    for value in (4356, 4357, 4358):
        submit_reading(tenant, forklift, value)
        send_due_reminders()

    bodies = Notification.unscoped.filter(kind="due_soon").values_list("body", flat=True)
    assert list(bodies) == ["FL-1 · Service · Due at 4,362 hours"]


def test_early_service_is_on_time_in_its_own_period(tenant, forklift, service):
    create_inspection(tenant, forklift, **build_pass_values(service.template, 4340))

    assignment = Assignment.unscoped.get(schedule_id=service.id, status="done")
    assert (assignment.due_at, fetch_due_reading(tenant, service)) == (NOW, 4390)


def test_service_with_a_flagged_reading_counts_from_the_reading_before(tenant, forklift, service):
    create_inspection(tenant, forklift, **build_pass_values(service.template, 43400))

    assert fetch_due_reading(tenant, service) == 4362


def test_service_counts_from_its_own_reading_once_that_is_accepted(tenant, forklift, service):
    inspection = create_inspection(tenant, forklift, **build_pass_values(service.template, 4500))

    accept_reading(tenant, inspection, "correction")

    assert (fetch_due_reading(tenant, service), list_restriction_codes(forklift)) == (4550, [])


def test_service_before_any_reading_counts_from_the_first(tenant):
    asset = create_asset(tenant, create_meter_template(tenant))
    schedule = create_schedule(tenant, asset, interval_count=500, interval_unit="meter")
    create_inspection(tenant, asset, **build_pass_values(schedule.template))

    submit_reading(tenant, asset, 1000)

    assert fetch_due_reading(tenant, schedule) == 1500


def test_repeated_replacement_keeps_the_remaining_hours(tenant, forklift, service):
    submit_reading(tenant, forklift, 4342)
    inspection = submit_reading(tenant, forklift, 3)

    status_codes = [accept_reading(tenant, inspection, "replacement").status_code for _ in range(2)]

    assert (status_codes, fetch_due_reading(tenant, service)) == ([200, 200], 23)


def test_second_reading_of_a_new_meter_is_not_another_replacement(tenant, forklift, service):
    inspections = [submit_reading(tenant, forklift, value) for value in (3, 11)]

    for inspection in inspections:
        accept_reading(tenant, inspection, "replacement")

    assert (fetch_reading(tenant, forklift), fetch_due_reading(tenant, service)) == (11, 53)


def test_correction_below_the_due_reading_ends_the_lapse(tenant, forklift, service):
    submit_reading(tenant, forklift, 4372)

    accept_reading(tenant, submit_reading(tenant, forklift, 4327), "correction")

    assert (fetch_due_reading(tenant, service), list_restriction_codes(forklift)) == (4362, [])


def test_accepted_reading_raises_no_verification_alarm(tenant, forklift, service):
    accept_reading(tenant, submit_reading(tenant, forklift, 3.5), "replacement")

    assert create_client(tenant.admin).get("/audit-entries/verify").json()["mismatches"] == []


def test_retention_keeps_the_pass_of_a_meter_schedule_in_date(tenant, forklift, service, time_machine):
    time_machine.shift(40 * 365 * DAY)
    submit_reading(tenant, forklift, 4320)

    purge_organisation(tenant.organisation.id)

    old_inspections = forklift.inspections.filter(checked_at__lte=NOW)
    assert [inspection.template_id for inspection in old_inspections] == [service.template_id]


def test_usage_counts_readings_but_not_a_replacement(tenant, forklift):
    submit_reading(tenant, forklift, 4320)
    accept_reading(tenant, submit_reading(tenant, forklift, 3), "replacement")
    submit_reading(tenant, forklift, 5)

    usage_weeks = fetch_json(tenant, f"/assets/{forklift.id}/lifecycle")["usageWeeks"]

    assert usage_weeks[-1] == {"startDate": "2027-01-11", "loanHours": 0, "meterUsage": 10}


def test_utilisation_counts_meter_hours(tenant, forklift, time_machine):
    time_machine.shift(DAY)
    submit_reading(tenant, forklift, 4318)
    time_machine.shift(DAY)

    analytics = fetch_json(tenant, "/analytics", {"startDate": "2027-01-12", "endDate": "2027-01-12"})

    utilisation = analytics["utilisation"]
    assert (utilisation["meterHours"], utilisation["rate"], utilisation["idleAssetCount"]) == (6, 0.25, 0)
