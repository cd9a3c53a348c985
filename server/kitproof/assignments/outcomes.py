"""Which assignments count in a period, and which of them were missed. No later change alters either."""

from datetime import date, datetime, timedelta
from typing import Any

from django.db import models
from django.db.models import Case, F, QuerySet, Value, When
from django.db.models.functions import Coalesce

from kitproof.accounts.site_calendar import SiteCalendar
from kitproof.assignments.models import COUNTED_AT, UNDATED_DUE_AT, Assignment, AssignmentStatus


class Outcome(models.TextChoices):
    """The state of an assignment at the end of a period."""

    ON_TIME = "on_time", "Done on time"
    LATE = "late", "Done late"
    # Its due time passed while it was open, and it was not done by the end of the period.
    MISSED = "missed", "Missed"
    NOT_YET_DUE = "not_yet_due", "Not yet due"
    CANCELLED = "cancelled", "Cancelled before it was due"


DONE_OUTCOMES = [Outcome.ON_TIME, Outcome.LATE]


def select_due_assignments(
    assignments: QuerySet[Assignment],
    calendar: SiteCalendar,
    *,
    start_date: date,
    end_date: date,
    now: datetime,
) -> QuerySet[Any]:
    """Return those of `assignments` whose `COUNTED_AT` is in the period, annotated with their `outcome`.

    `counted_due_at`, `counted_site_id`, `counted_user_id` and `counted_team_id` are the due time, site and
    assignee that each had when it fell due.
    """
    located_assignments = assignments.annotate(
        counted_at=COUNTED_AT,
        counted_site_id=Case(When(missed_at=None, then="site_id"), default="missed_site_id"),
    )
    calendar = calendar.copy_with_site_field("counted_site_id")
    period_end = calendar.build_day_start(end_date + timedelta(days=1))
    due_assignments = located_assignments.filter(
        calendar.build_period_filter("counted_at", start_date, end_date)
    )
    dated_assignments = due_assignments.exclude(missed_at=None, due_at=UNDATED_DUE_AT)
    counted_assignments: QuerySet[Any] = dated_assignments.annotate(
        counted_due_at=Coalesce("missed_at", "due_at"),
        counted_user_id=Case(When(missed_at=None, then="assignee_user_id"), default="missed_user_id"),
        counted_team_id=Case(When(missed_at=None, then="team_id"), default="missed_team_id"),
        outcome=Case(
            When(completed_at__lte=F("counted_due_at"), then=Value(Outcome.ON_TIME)),
            When(completed_at__lt=period_end, then=Value(Outcome.LATE)),
            When(status=AssignmentStatus.CANCELLED, missed_at=None, then=Value(Outcome.CANCELLED)),
            When(missed_at=None, due_at__gte=now, then=Value(Outcome.NOT_YET_DUE)),
            default=Value(Outcome.MISSED),
        ),
    )
    # Nobody missed a due time that precedes `created_at`, such as that of an imported overdue asset.
    return counted_assignments.exclude(counted_due_at__lt=F("created_at"), outcome=Outcome.MISSED)
