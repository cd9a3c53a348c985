"""Records as they stood at the end of a period, so that nothing later changes a report of it.

Each field that a later event sets has an annotation `past_<field>`. Spreadsheets and summaries select the
annotations, and PDFs print instances that `load_past_instances` has copied them into.
"""

from datetime import datetime, timedelta
from typing import Any, TypeVar

from django.db.models import Case, DateTimeField, Exists, F, Func, Model, OuterRef, Q, QuerySet, Value, When
from django.db.models.functions import Coalesce, Least

from kitproof.analytics.scope import Scope
from kitproof.certificates.models import Certificate
from kitproof.core.limits import MAX_INSTANT
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue, IssueStatus
from kitproof.loans.models import Loan, LoanStatus
from kitproof.qualifications.models import Qualification

Row = TypeVar("Row", bound=Model)


class ExtendedDueTime(Func):
    """Takes a loan's `extensions` and an instant. Null if no extension was granted before the instant."""

    output_field = DateTimeField()
    # The ORM cannot aggregate over the elements of a JSON array.
    template = """(
        SELECT max((item ->> 'dueAt')::timestamptz)
        FROM (VALUES (%(expressions)s)) AS input (items, instant), jsonb_array_elements(input.items) AS item
        WHERE (item ->> 'extendedAt')::timestamptz < input.instant
    )"""


def build_occurred_filter(time_field_name: str) -> Q:
    return Q((f"{time_field_name}__lt", F("period_end")))


def hide_later_value(time_field_name: str, source: str, default: Value | None = None) -> Case:
    """Select `source` if the event at `time_field_name` had occurred by the end of the period."""
    return Case(When(build_occurred_filter(time_field_name), then=source), default=default)


def undo_later_event(model: type[Model], time_field_name: str, *field_names: str) -> dict[str, Any]:
    """Give the fields that the event at `time_field_name` sets their defaults, unless it had occurred."""
    values = {}
    for name in (time_field_name, *field_names):
        field: Any = model._meta.get_field(name)
        default = Value(field.get_default(), field) if field.has_default() else None
        values[name] = hide_later_value(time_field_name, name, default)
    return values


LATER_CERTIFICATES = Certificate.unscoped.filter(
    Q(examined_on__gt=OuterRef("examined_on"))
    | Q(examined_on=OuterRef("examined_on"), received_at__gt=OuterRef("received_at")),
    Q(voided_at=None) | Q(voided_at__gte=OuterRef("period_end")),
    asset=OuterRef("asset"),
    certificate_type=OuterRef("certificate_type"),
    examined_on__lte=OuterRef("period_end_date"),
)

# By model and attribute name. An expression may refer to the annotations of those before it.
PAST_VALUES: dict[type[Model], dict[str, Any]] = {
    Inspection: undo_later_event(
        Inspection, "reviewed_at", "reviewed_by_id", "reviewed_flags", "is_rejected"
    ),
    Issue: {
        **undo_later_event(Issue, "acknowledged_at", "acknowledged_by_id"),
        **undo_later_event(
            Issue, "resolved_at", "resolved_by_id", "resolution_note", "resolution_photo_keys", "repaired_by"
        ),
        "status": Case(
            When(build_occurred_filter("resolved_at"), then=Value(IssueStatus.RESOLVED)),
            When(build_occurred_filter("acknowledged_at"), then=Value(IssueStatus.ACKNOWLEDGED)),
            default=Value(IssueStatus.OPEN),
        ),
    },
    Loan: {
        **undo_later_event(Loan, "reviewed_at", "reviewed_by_id"),
        **undo_later_event(Loan, "settled_at", "settled_by_id", "settlement_note"),
        **undo_later_event(
            Loan,
            "written_off_at",
            "written_off_by_id",
            "write_off_outcome",
            "write_off_note",
            "write_off_reference",
        ),
        **undo_later_event(
            Loan, "returned_at", "return_condition", "return_signature_key", "return_signer_id"
        ),
        # A signed return overwrites the `returned_at` that an earlier write-off set.
        "returned_at": Coalesce(
            hide_later_value("returned_at", "returned_at"),
            hide_later_value("written_off_at", "written_off_at"),
        ),
        "due_at": Case(
            When(extensions=[], then="due_at"),
            default=Coalesce(ExtendedDueTime("extensions", "period_end"), "signed_due_at"),
        ),
        "status": Case(
            When(past_returned_at__isnull=False, then=Value(LoanStatus.RETURNED)),
            When(past_due_at__lt=F("elapsed_end"), then=Value(LoanStatus.OVERDUE)),
            default=Value(LoanStatus.ACTIVE),
        ),
        "needs_review": build_occurred_filter("returned_at")
        & (Q(needs_review=True) | Q(reviewed_at__gte=F("period_end"))),
        "has_conflict": ~Q(conflict_reason="") & Q(past_returned_at=None, past_settled_at=None),
    },
    Certificate: {
        **undo_later_event(Certificate, "voided_at", "void_reason"),
        "is_current": Q(past_voided_at=None) & ~Exists(LATER_CERTIFICATES),
    },
    Qualification: undo_later_event(Qualification, "voided_at", "void_reason"),
}


def annotate_past_values(rows: QuerySet[Any], scope: Scope) -> QuerySet[Any]:
    next_day = scope.end_date + timedelta(days=1)
    period_end = (
        scope.calendar.build_day_start(next_day)
        if hasattr(rows.model, "site")
        else Value(get_start_of_day(next_day, DEFAULT_TIME_ZONE))
    )
    annotated_rows: QuerySet[Any] = rows.annotate(
        period_end=period_end,
        period_end_date=Value(scope.end_date),
        elapsed_end=Least("period_end", Value(scope.now)),
        **{f"past_{name}": expression for name, expression in PAST_VALUES[rows.model].items()},
    )
    return annotated_rows


def load_past_instances(rows: QuerySet[Row]) -> list[Row]:
    """The instances must not be saved. Without `annotate_past_values`, they are as they stand today."""
    instances = list(rows)
    for instance in instances:
        for name in PAST_VALUES[rows.model]:
            setattr(instance, name, getattr(instance, f"past_{name}", getattr(instance, name)))
    return instances


def get_period_end(instance: Model) -> datetime:
    """Return the first instant after the period for which `load_past_instances` loaded `instance`."""
    return getattr(instance, "period_end", MAX_INSTANT)
