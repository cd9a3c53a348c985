"""A forklift with a shift, a weekly and a 500-hour schedule, from Monday 22 March to Sunday 4 April 2027.

The clocks go forward on Sunday 28 March. The driver works 06:00 to 14:00 on weekdays, and their phone is
offline from Tuesday 30 March until Thursday 1 April.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_schedule
from kitproof.assignments.models import Assignment
from kitproof.assignments.reminders import send_due_reminders
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import (
    build_inspection_body,
    build_pass_values,
    create_meter_template,
)
from kitproof.shifts.tests.factories import create_shift
from tests.readiness.device import StaffDevice, run_app_rule
from tests.tenant import create_client

SHIFT, WEEKLY, SERVICE = "shift", "weekly", "service"


class Step(NamedTuple):
    local_time: str
    # The schedules that require an inspection after the step, on the phone.
    expected_names: list[str]
    passed_name: str | None = None
    reading: float | None = None
    # Given only while the phone is offline. Otherwise the server must agree with the phone.
    expected_server_names: list[str] | None = None


STEPS = [
    Step("01-04 09:00", [WEEKLY, SHIFT], SERVICE, 1000),
    Step("03-22 05:55", [WEEKLY, SHIFT]),
    Step("03-22 06:08", [WEEKLY], SHIFT, 1452),
    Step("03-22 09:00", [], WEEKLY),
    Step("03-22 14:00", []),
    Step("03-22 14:01", [SHIFT]),
    # Yesterday's pass at 06:08 does not cover today's driver.
    Step("03-23 06:00", [SHIFT]),
    Step("03-23 06:05", [], SHIFT, 1459),
    # A mistyped reading is flagged. The pass counts, and the service is not made due.
    Step("03-24 06:05", [], SHIFT, 14660),
    Step("03-25 05:50", [], SHIFT, 1473),
    Step("03-25 14:01", [SHIFT]),
    Step("03-26 06:05", [], SHIFT, 1480),
    # An unrostered pass on Saturday night lasts 12 hours, which the clock change makes 09:00.
    Step("03-27 12:00", [SHIFT]),
    Step("03-27 20:00", [], SHIFT, 1486),
    Step("03-28 09:00", []),
    Step("03-28 09:01", [SHIFT]),
    # The week keeps its time of day across the clock change.
    Step("03-29 06:05", [], SHIFT, 1488),
    Step("03-29 09:00", []),
    Step("03-29 09:01", [WEEKLY]),
    Step("03-30 06:05", [WEEKLY], SHIFT, 1494, expected_server_names=[WEEKLY, SHIFT]),
    Step("03-30 06:30", [], WEEKLY, expected_server_names=[WEEKLY, SHIFT]),
    Step("03-30 14:01", [SHIFT], expected_server_names=[WEEKLY, SHIFT]),
    Step("03-31 06:05", [SERVICE], SHIFT, 1501, expected_server_names=[WEEKLY, SHIFT]),
    Step("03-31 10:00", [], SERVICE, 1502, expected_server_names=[WEEKLY, SHIFT]),
    Step("04-01 06:05", [], SHIFT, 1506, expected_server_names=[WEEKLY, SHIFT]),
    Step("04-01 07:00", []),
    Step("04-01 14:01", [SHIFT]),
    Step("04-02 06:05", [], SHIFT, 1513),
    Step("04-04 12:00", [SHIFT]),
]


def parse_local_time(text):
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=ZoneInfo("Europe/London"))


class Fortnight:
    def __init__(self, tenant, time_machine):
        self.tenant, self.time_machine = tenant, time_machine
        self.move_clock("01-04 08:00")
        self.templates = {
            SHIFT: create_meter_template(tenant),
            WEEKLY: create_template(tenant),
            SERVICE: create_meter_template(tenant, name="Service"),
        }
        self.asset = create_asset(tenant, self.templates[WEEKLY], interval_days=7)
        self.names_by_schedule_id = {str(self.asset.schedules.get().id): WEEKLY}
        self.add_schedule(SHIFT, interval_count=1, interval_unit="shift", is_use_based=True)
        self.add_schedule(SERVICE, interval_count=500, interval_unit="meter")
        for day_offset in (*range(5), *range(7, 12)):
            create_shift(tenant, start=parse_local_time("03-22 06:00") + timedelta(days=day_offset))
        self.device = StaffDevice(tenant.staff)
        self.unsent_inspections = []
        self.app_inputs, self.server_results = [], []

    def move_clock(self, local_time):
        self.time_machine.move_to(parse_local_time(local_time).timestamp(), tick=False)

    def add_schedule(self, name, **settings):
        schedule = create_schedule(self.tenant, self.asset, self.templates[name], **settings)
        self.names_by_schedule_id[str(schedule.id)] = name

    def run_step(self, step):
        self.move_clock(step.local_time)
        send_due_reminders()
        client, is_offline = create_client(self.tenant.staff), step.expected_server_names is not None
        if step.passed_name:
            self.record_pass(self.templates[step.passed_name], step.reading, is_offline=is_offline)
        if not is_offline:
            for inspection in self.unsent_inspections:
                assert client.post("/inspections", inspection["body"]).status_code == 201
            self.unsent_inspections = []
            self.device.pull_asset()
        self.server_results.append(client.get(f"/assets/{self.asset.id}/restrictions").json())
        self.app_inputs.append(
            {
                "asset": self.device.asset,
                "at": timezone.now().isoformat(),
                "shifts": self.device.shifts,
                "unsentInspections": list(self.unsent_inspections),
            }
        )

    def record_pass(self, template, reading, *, is_offline):
        body = build_inspection_body(
            self.asset, recordedOffline=is_offline, **build_pass_values(template, reading)
        )
        self.unsent_inspections.append({"body": body, "items": template.items, "timeZone": "Europe/London"})

    def summarise_results(self, results):
        return {
            step.local_time: (
                result["readiness"],
                {self.names_by_schedule_id[restriction["refId"]] for restriction in result["restrictions"]},
            )
            for step, result in zip(STEPS, results, strict=True)
        }


def run_fortnight(tenant, time_machine):
    fortnight = Fortnight(tenant, time_machine)
    for step in STEPS:
        fortnight.run_step(step)
    return fortnight


def build_expected_summary(names):
    return ("check_required" if names else "ready", set(names))


def test_server_shows_the_right_readiness(tenant, time_machine):
    fortnight = run_fortnight(tenant, time_machine)

    assert fortnight.summarise_results(fortnight.server_results) == {
        step.local_time: build_expected_summary(step.expected_server_names or step.expected_names)
        for step in STEPS
    }


def test_phone_shows_the_right_readiness(tenant, time_machine):
    fortnight = run_fortnight(tenant, time_machine)

    assert fortnight.summarise_results(run_app_rule(fortnight.app_inputs)) == {
        step.local_time: build_expected_summary(step.expected_names) for step in STEPS
    }


def test_server_stores_the_schedules_that_the_phone_showed_offline(tenant, time_machine):
    fortnight = run_fortnight(tenant, time_machine)

    results = dict(zip((step.local_time for step in STEPS), run_app_rule(fortnight.app_inputs), strict=True))

    expected_deadlines = ["2027-04-06T05:30:00.000Z", "2027-04-01T13:00:00.000Z", 2002]
    assert results["04-01 06:05"]["deadlines"] == results["04-01 07:00"]["deadlines"] == expected_deadlines


def test_shift_schedule_is_never_assigned(tenant, time_machine):
    fortnight = run_fortnight(tenant, time_machine)

    schedule_ids = Assignment.unscoped.values_list("schedule_id", flat=True)

    assert {fortnight.names_by_schedule_id[str(key)] for key in schedule_ids} == {WEEKLY, SERVICE}
