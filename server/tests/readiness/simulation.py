"""One asset's random history. Each step acts through the API and reports the outcome to the oracle."""

from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.assignments.selectors import load_open_assignments
from kitproof.assignments.tests.factories import build_assignment_body
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_failed_answer, build_inspection_body
from kitproof.issues.models import Issue
from kitproof.issues.tests.factories import build_issue_body
from kitproof.loans.tests.factories import build_condition, build_loan_body, build_return_body
from kitproof.shifts.tests.factories import create_shift
from tests.readiness.certificates import CertificateSteps
from tests.readiness.oracle import InspectionEvent, OneOffAssignment, Oracle, compute_true_reading
from tests.tenant import create_client

MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)
NO_TIME = timedelta()

# The answer to the critical item, the answer to the other item, and the condition score.
INSPECTION_OUTCOMES = {
    "passed": ("pass", "pass", 4),
    "non_critical_failure": ("pass", "fail", 4),
    "critical_failure": ("fail", "pass", 4),
    "unserviceable": ("pass", "pass", 1),
    "critical_skipped": ("na", "pass", 4),
    "all_skipped": ("na", "na", 4),
}
BLOCKING_OUTCOMES = {"critical_failure", "unserviceable"}
INTERVALS = [(1, "shift"), (3, "day"), (1, "month"), (5, "meter"), (50, "meter")]


class Simulation:
    def __init__(self, tenant, time_machine, *, seed):
        self.tenant = tenant
        self.time_machine = time_machine
        self.random = Random(seed)
        meter_item = build_item(type="number", critical=False, unit="h", isMeter=True)
        self.templates = [
            create_template(tenant, [build_item(), build_item(critical=False), meter_item], name=name)
            for name in ("Weekly check", "Other check")
        ]
        self.asset = create_asset(tenant, self.templates[0], interval_days=7)
        self.oracle = Oracle(
            template_id=str(self.templates[0].id), interval_days=7, time_zone=tenant.site.time_zone
        )
        self.certificate_steps = CertificateSteps(self)
        self.unreviewed_events = {}
        self.open_loan_ids = []
        self.log_lines = []
        # The inspection that the latest step stored, if it stored one.
        self.inspection = None
        # Nothing can flag a mistyped first reading, so this one is right, and older than any other.
        self.submit_inspection(outcome="passed", template=self.templates[1], delay=20 * DAY)

    def run_step(self):
        overdue_issue_ids = self.oracle.certificates.list_overdue_issue_ids(timezone.now())
        weights_by_action = {
            **self.certificate_steps.get_weights_by_action(),
            self.advance_time: 4,
            self.advance_to_due_time: 2,
            self.submit_online_pass: 8,
            self.submit_random_inspection: 8,
            self.review_inspection: 4 if self.unreviewed_events else 0,
            self.report_issue: 1,
            self.resolve_issue: 25 if self.oracle.blocking_issue_ids or overdue_issue_ids else 1,
            self.lend_asset: 1,
            self.return_loan: 3 if self.open_loan_ids else 0,
            self.create_one_off_assignment: 2,
            self.cancel_assignment: 1,
            self.reschedule_assignment: 3,
            self.change_interval: 2,
            self.change_template: 1,
            self.save_further_schedule: 3,
            self.remove_further_schedule: len(self.oracle.further_schedules),
            self.roster_shift: 2,
            self.toggle_archived: 40 if self.oracle.is_archived else 0.5,
            self.toggle_missing: 40 if self.oracle.is_missing else 0.5,
        }
        [action] = self.random.choices(list(weights_by_action), list(weights_by_action.values()))
        self.inspection = None
        self.time_machine.shift(MINUTE)
        action()

    def send_request(self, user, method, path, body=None, *, note=""):
        """Return the response's body, or None if it has none or the server refuses the request."""
        response = getattr(create_client(user), method)(path, body)
        assert response.status_code in (200, 201, 204, 400, 409), response.content
        self.log_lines.append(f"{timezone.now()} {method} {path} {note or body} -> {response.status_code}")
        return response.json() if response.status_code in (200, 201) else None

    def choose_delay(self):
        """Return how long a record waited on its device. No delay means that it is made online."""
        return self.random.choice([NO_TIME, NO_TIME, NO_TIME, 3 * MINUTE, 2 * DAY, 10 * DAY])

    def choose_due_time(self):
        return timezone.now() + self.random.choice([2 * MINUTE, 5 * HOUR, 2 * DAY, 20 * DAY])

    def choose_assignment_id(self):
        assignment_ids = list(self.oracle.one_off_assignments)
        primary_id = self.asset.schedules.get(is_primary=True).id
        assignment_ids += [
            str(row.id) for row in load_open_assignments([self.asset]) if row.schedule_id == primary_id
        ]
        return self.random.choice(assignment_ids) if assignment_ids else None

    def get_current_template(self):
        return next(template for template in self.templates if str(template.id) == self.oracle.template_id)

    def advance_time(self):
        self.time_machine.shift(self.random.choice([HOUR, 13 * HOUR, DAY, 3 * DAY, 8 * DAY]))

    def advance_to_due_time(self):
        """Move to the last instant that is in date, or to the millisecond after it."""
        asset = create_client(self.tenant.staff).get(f"/assets/{self.asset.id}").json()
        offset = timedelta(milliseconds=self.random.randint(0, 1))
        self.time_machine.move_to(max(timezone.now(), datetime.fromisoformat(asset["nextDueAt"]) + offset))

    def submit_online_pass(self):
        templates = self.templates if self.oracle.further_schedules else [self.get_current_template()]
        self.submit_inspection(outcome="passed", template=self.random.choice(templates))

    def submit_random_inspection(self):
        delay = self.choose_delay()
        self.submit_inspection(
            outcome=self.random.choice(["passed", "passed", *INSPECTION_OUTCOMES]),
            template=self.random.choice([self.get_current_template(), *self.templates]),
            duration=self.random.choice([NO_TIME, 5 * MINUTE, 13 * HOUR, 3 * DAY]),
            delay=delay,
            clock_skew=NO_TIME if delay else self.random.choice([NO_TIME, -5 * MINUTE, 5 * MINUTE]),
            reading_factor=self.random.choice([1, 1, 1, 0.1, 10]),
        )

    def submit_inspection(
        self, *, outcome, template, duration=NO_TIME, delay=NO_TIME, clock_skew=NO_TIME, reading_factor=1
    ):
        """A `reading_factor` other than 1 mistypes the meter reading."""
        assignment_ids = [
            assignment_id
            for assignment_id, assignment in self.oracle.one_off_assignments.items()
            if assignment.template_id == str(template.id)
        ]
        event = InspectionEvent(
            template_id=str(template.id),
            assignment_id=self.random.choice([None, None, *assignment_ids]),
            started_at=timezone.now() - delay - duration,
            submitted_at=timezone.now() - delay,
            is_blocking=outcome in BLOCKING_OUTCOMES,
            shifts=self.oracle.shifts,
        )
        *values, score = INSPECTION_OUTCOMES[outcome]
        is_meter_read = outcome != "all_skipped"
        values.append(compute_true_reading(event.submitted_at) * reading_factor if is_meter_read else "na")
        body = build_inspection_body(
            self.asset,
            templateId=event.template_id,
            assignmentId=event.assignment_id,
            answers=[build_failed_answer(*pair) for pair in zip(template.items, values, strict=True)],
            aiCondition={"score": score, "aiScore": None, "notes": ""},
            startedAt=(event.started_at + clock_skew).isoformat(),
            submittedAt=(event.submitted_at + clock_skew).isoformat(),
            recordedOffline=bool(delay),
        )
        note = f"{values}, {template.name}, duration {duration}, delay {delay}, clock skew {clock_skew}"
        inspection = self.send_request(self.tenant.staff, "post", "/inspections", body, note=note)
        if inspection is None:
            return
        has_later_reading = event.submitted_at < self.oracle.last_read_at
        if is_meter_read and reading_factor == 1 and not has_later_reading:
            self.oracle.last_read_at = event.submitted_at
        # The app corrects its clock, so only an API client sends skewed times. Nor does a device hold a
        # later reading when it makes a record, which would change what a meter schedule counts from.
        units = {schedule["intervalUnit"] for schedule in self.oracle.further_schedules.values()}
        if not (clock_skew or (has_later_reading and "meter" in units)):
            self.inspection = {"body": body, "items": template.items, "timeZone": self.tenant.site.time_zone}
        if event.is_blocking:
            self.oracle.blocking_issue_ids.add(inspection["issueId"])
        if outcome == "critical_skipped":
            self.unreviewed_events[inspection["id"]] = event
        elif outcome != "all_skipped":
            self.oracle.add_inspection(event)

    def review_inspection(self):
        inspection_id, event = self.unreviewed_events.popitem()
        is_rejected = self.random.choice([True, False])
        path = f"/inspections/{inspection_id}/review"
        is_reviewed = self.send_request(self.tenant.supervisor, "post", path, {"isRejected": is_rejected})
        if is_reviewed and not is_rejected:
            self.oracle.add_inspection(event)

    def report_issue(self):
        severity, delay = self.random.choice(["low", "high", "critical"]), self.choose_delay()
        body = build_issue_body(
            self.asset,
            severity=severity,
            reportedAt=(timezone.now() - delay).isoformat(),
            recordedOffline=bool(delay),
        )
        issue = self.send_request(self.tenant.staff, "post", "/issues", body)
        if issue and severity == "critical":
            self.oracle.blocking_issue_ids.add(issue["id"])

    def resolve_issue(self):
        issues = Issue.unscoped.filter(asset=self.asset, resolved_at=None)
        if issue := issues.order_by("-is_blocking", "reported_at").first():
            path = f"/issues/{issue.id}/resolve"
            if self.send_request(self.tenant.supervisor, "post", path, {"note": "Repaired"}):
                self.oracle.resolve_issue(str(issue.id), at=timezone.now())

    def lend_asset(self):
        delay = self.choose_delay()
        out_at = (timezone.now() - delay).isoformat()
        body = build_loan_body(self.asset, self.tenant.staff, outAt=out_at, recordedOffline=bool(delay))
        if loan := self.send_request(self.tenant.supervisor, "post", "/loans", body, note=f"delay {delay}"):
            self.open_loan_ids.append(loan["id"])

    def return_loan(self):
        score, delay = self.random.choice([1, 4, 4]), self.choose_delay()
        body = build_return_body(
            returnCondition=build_condition(score),
            returnedAt=(timezone.now() - delay).isoformat(),
            recordedOffline=bool(delay),
        )
        path = f"/loans/{self.open_loan_ids.pop()}/return"
        loan = self.send_request(self.tenant.staff, "post", path, body, note=f"score {score}, delay {delay}")
        if loan and score == 1:
            issue = Issue.unscoped.get(asset=self.asset, received_at=timezone.now())
            self.oracle.blocking_issue_ids.add(str(issue.id))

    def create_one_off_assignment(self):
        one_off = OneOffAssignment(str(self.random.choice(self.templates).id), self.choose_due_time())
        body = build_assignment_body(
            self.tenant, self.asset, templateId=one_off.template_id, dueAt=one_off.due_at.isoformat()
        )
        if assignment := self.send_request(self.tenant.supervisor, "post", "/assignments", body):
            self.oracle.one_off_assignments[assignment["id"]] = one_off

    def cancel_assignment(self):
        assignment_id = self.choose_assignment_id()
        path = f"/assignments/{assignment_id}/cancel"
        if assignment_id and self.send_request(self.tenant.supervisor, "post", path):
            self.oracle.one_off_assignments.pop(assignment_id, None)

    def reschedule_assignment(self):
        assignment_id, due_at = self.choose_assignment_id(), self.choose_due_time()
        path, body = f"/assignments/{assignment_id}", {"dueAt": due_at.isoformat()}
        if assignment_id and self.send_request(self.tenant.supervisor, "patch", path, body):
            self.oracle.reschedule_assignment(assignment_id, due_at=due_at, at=timezone.now())

    def change_interval(self):
        interval_days = self.random.choice([1, 7, 30])
        if self.update_asset({"intervalDays": interval_days}):
            self.oracle.set_interval(interval_days)

    def change_template(self):
        template_id = str(self.random.choice(self.templates).id)
        if self.update_asset({"templateId": template_id}):
            self.oracle.template_id = template_id

    def save_further_schedule(self):
        count, unit = self.random.choice(INTERVALS)
        settings = {
            "templateId": str(self.random.choice(self.templates).id),
            "intervalCount": count,
            "intervalUnit": unit,
            "isUseBased": self.random.choice([True, False]),
        }
        if schedule_id := self.random.choice([None, *self.oracle.further_schedules]):
            request = ("patch", f"/schedules/{schedule_id}", settings)
        else:
            request = ("post", "/schedules", settings | {"assetId": str(self.asset.id)})
        if schedule := self.send_request(self.tenant.supervisor, *request):
            self.oracle.further_schedules[schedule["id"]] = settings

    def remove_further_schedule(self):
        schedule_id, _ = self.oracle.further_schedules.popitem()
        self.send_request(self.tenant.supervisor, "delete", f"/schedules/{schedule_id}")

    def roster_shift(self):
        shift = create_shift(self.tenant, start=timezone.now() - 2 * HOUR)
        self.oracle.shifts += ((shift.start, shift.end),)

    def update_asset(self, changes):
        return self.send_request(self.tenant.supervisor, "patch", f"/assets/{self.asset.id}", changes)

    def toggle_archived(self):
        operation = "restore" if self.oracle.is_archived else "archive"
        if self.send_request(self.tenant.supervisor, "post", f"/assets/{self.asset.id}/{operation}"):
            self.oracle.set_archived(operation == "archive", at=timezone.now())

    def toggle_missing(self):
        if self.oracle.is_missing:
            self.send_request(self.tenant.supervisor, "post", f"/assets/{self.asset.id}/found")
        else:
            create_missing_report(self.tenant, self.asset)
            self.log_lines.append(f"{timezone.now()} reported missing")
        self.oracle.set_missing(not self.oracle.is_missing, at=timezone.now())
