"""An independent model of when an asset may be `ready`. It uses no server code and no derived field."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tests.readiness.certificates import CertificateOracle

MAX_ANSWER_AGE = timedelta(hours=12)
METER_START = datetime(2027, 1, 1, tzinfo=UTC)


def compute_true_reading(at):
    """The meter runs for one hour in every five."""
    return (at - METER_START) // timedelta(hours=5)


@dataclass(frozen=True)
class InspectionEvent:
    """An inspection at its true times, whatever the device's clock said."""

    template_id: str
    assignment_id: str | None
    started_at: datetime
    submitted_at: datetime
    is_blocking: bool
    # The author's `(start, end)` shifts when it was received.
    shifts: tuple = ()

    @property
    def valid_from(self):
        is_stale = self.submitted_at - self.started_at > MAX_ANSWER_AGE
        return self.started_at if is_stale else self.submitted_at

    @property
    def shift_end(self):
        ends = [end for start, end in self.shifts if start - timedelta(hours=1) <= self.valid_from < end]
        return min(ends, default=self.valid_from + timedelta(hours=12))


@dataclass
class OneOffAssignment:
    template_id: str
    due_at: datetime


@dataclass
class Reschedule:
    made_at: datetime
    due_at: datetime


class Oracle:
    def __init__(self, *, template_id, interval_days, time_zone):
        self.template_id = template_id
        self.interval_days = interval_days
        self.time_zone = ZoneInfo(time_zone)
        self.certificates = CertificateOracle(self.time_zone)
        self.is_archived = False
        self.is_missing = False
        self.blocking_issue_ids = set()
        self.repaired_at = datetime.min.replace(tzinfo=UTC)
        self.passes = []
        self.reschedule = None
        self.one_off_assignments = {}
        # The request body of each schedule other than the primary, by id.
        self.further_schedules = {}
        self.shifts = ()
        self.last_read_at = METER_START

    def add_inspection(self, event):
        """Add an inspection that inspected every critical item, or that a Supervisor accepted."""
        self.one_off_assignments = {
            assignment_id: assignment
            for assignment_id, assignment in self.one_off_assignments.items()
            if assignment_id != event.assignment_id and not self.is_made_when_due(event, assignment)
        }
        if event.is_blocking:
            return
        self.passes.append(event)
        if self.reschedule and self.is_valid_pass(event):
            if event.valid_from > self.reschedule.made_at:
                self.reschedule = None
            else:
                self.reschedule.due_at = max(self.reschedule.due_at, self.add_interval(event.valid_from))

    def resolve_issue(self, issue_id, *, at):
        is_overdue = issue_id in self.certificates.list_overdue_issue_ids(at)
        self.certificates.repair_dates_by_issue_id.pop(issue_id, None)
        if is_overdue or issue_id in self.blocking_issue_ids:
            self.blocking_issue_ids.discard(issue_id)
            self.return_to_service(at)

    def return_to_service(self, at):
        self.repaired_at = at
        self.reschedule = None

    def reschedule_assignment(self, assignment_id, *, due_at, at):
        if assignment_id in self.one_off_assignments:
            self.one_off_assignments[assignment_id].due_at = due_at
        elif self.is_schedule_in_date(at):
            self.reschedule = Reschedule(made_at=at, due_at=due_at)

    def set_interval(self, interval_days):
        if interval_days != self.interval_days:
            self.interval_days = interval_days
            self.reschedule = None

    def set_archived(self, is_archived, *, at):
        """Archiving cancels the open assignments, and restoring does not reopen them."""
        self.is_archived = is_archived
        self.one_off_assignments.clear()
        if not is_archived:
            self.return_to_service(at)

    def set_missing(self, is_missing, *, at):
        self.is_missing = is_missing
        if not is_missing:
            self.return_to_service(at)

    def list_unmet_conditions(self, at):
        """Return every reason why the asset must not be `ready` at `at`."""
        conditions = {
            "archived": self.is_archived,
            "missing": self.is_missing,
            "unresolved blocking issue": self.blocking_issue_ids,
            "no pass in date since the last repair": not self.is_schedule_in_date(at),
            "lapsed further schedule": not all(
                any(self.is_covered(schedule, event, at) for event in self.passes)
                for schedule in self.further_schedules.values()
            ),
            "overdue one-off assignment": any(
                at > assignment.due_at for assignment in self.one_off_assignments.values()
            ),
        }
        return [reason for reason, applies in conditions.items() if applies]

    def is_blocked(self, at):
        return (
            self.certificates.is_blocked(at)
            or self.is_archived
            or self.is_missing
            or bool(self.blocking_issue_ids)
        )

    def is_schedule_in_date(self, at):
        pass_times = [event.valid_from for event in self.passes if self.is_valid_pass(event)]
        if not pass_times:
            return False
        return at <= (self.reschedule.due_at if self.reschedule else self.add_interval(max(pass_times)))

    def is_covered(self, schedule, event, at):
        """Return whether the pass `event` keeps a further `schedule` in date at `at`."""
        count, unit = schedule["intervalCount"], schedule["intervalUnit"]
        if event.template_id != schedule["templateId"]:
            return False
        if unit == "meter":
            return compute_true_reading(self.last_read_at) - compute_true_reading(event.submitted_at) < count
        if unit == "shift":
            return at <= event.shift_end
        return at <= event.valid_from.astimezone(self.time_zone) + relativedelta(**{f"{unit}s": count})

    def is_valid_pass(self, event):
        return event.template_id == self.template_id and event.started_at >= self.repaired_at

    def is_made_when_due(self, event, assignment):
        submitted_on = event.submitted_at.astimezone(self.time_zone).date()
        due_on = assignment.due_at.astimezone(self.time_zone).date()
        return event.template_id == assignment.template_id and submitted_on >= due_on

    def add_interval(self, start):
        return (start.astimezone(self.time_zone) + timedelta(days=self.interval_days)).astimezone(UTC)
