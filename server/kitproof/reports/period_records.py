"""The field records that belong to a period, for both the tabular reports and the evidence pack."""

from typing import Any

from django.db.models import QuerySet, Sum

from kitproof.accounts.models import User
from kitproof.analytics.intervals import filter_intervals
from kitproof.analytics.loan_metrics import filter_loan_intervals
from kitproof.analytics.scope import Scope
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan
from kitproof.reports.past_values import annotate_past_values
from kitproof.reports.tabular.columns import build_length_column


def select_inspections(reader: User, scope: Scope) -> QuerySet[Any]:
    inspections = Inspection.get_visible_rows(reader).filter(scope.build_period_filter("checked_at"))
    return annotate_past_values(inspections, scope)


def count_answers(inspections: QuerySet[Inspection], max_inspection_count: int | None = None) -> int:
    counts = inspections.order_by().values(answer_count=build_length_column("answers"))[:max_inspection_count]
    return int(counts.aggregate(total=Sum("answer_count", default=0))["total"])


def select_issues(reader: User, scope: Scope) -> QuerySet[Any]:
    """Select those that were unresolved at any time in the period."""
    issues = filter_intervals(Issue.get_visible_rows(reader), scope, "reported_at", "resolved_at")
    return annotate_past_values(issues, scope)


def select_loans(reader: User, scope: Scope) -> QuerySet[Any]:
    """Select those that were open at any time in the period."""
    loans = filter_loan_intervals(Loan.get_visible_rows(reader), scope)
    return annotate_past_values(loans, scope)
