from collections import Counter, defaultdict
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, F, Func, IntegerField, Q, QuerySet, Sum, When
from django.db.models.functions import Coalesce

from kitproof.accounts.models import Team, User
from kitproof.analytics.arithmetic import compute_ratio
from kitproof.analytics.inspection_metrics import select_inspections
from kitproof.analytics.scope import Scope
from kitproof.assignments.models import Assignment
from kitproof.assignments.outcomes import DONE_OUTCOMES, Outcome, select_due_assignments
from kitproof.core.text_keys import build_sort_key
from kitproof.inspections.models import HAS_FAILED_ITEMS

COUNT_NAMES = [
    "assigned_count",
    "done_count",
    "on_time_count",
    "not_yet_due_count",
    "inspection_count",
    "assessed_item_count",
    "inspection_with_failed_item_count",
    "failed_item_count",
]
COUNT_NAMES_BY_OUTCOME = {
    Outcome.ON_TIME: ["assigned_count", "done_count", "on_time_count"],
    Outcome.LATE: ["assigned_count", "done_count"],
    Outcome.MISSED: ["assigned_count"],
    Outcome.NOT_YET_DUE: ["assigned_count", "not_yet_due_count"],
}


def compute_performance(scope: Scope) -> dict[str, Any]:
    total_counts: Counter[str] = Counter()
    counts_by_user: dict[UUID, Counter[str]] = defaultdict(Counter)
    counts_by_team: dict[UUID, Counter[str]] = defaultdict(Counter)
    for counts in [*count_assignments(scope), *count_inspections(scope)]:
        user_id, assigned_team_id = counts.pop("user_id"), counts.pop("team_id", None)
        team_ids = {assigned_team_id, *scope.team_ids_by_user_id.get(user_id, [])} - {None}
        for sums in (total_counts, counts_by_user[user_id], *(counts_by_team[key] for key in team_ids)):
            for name, count in counts.items():
                sums[name] += count

    users = User.get_organisation_rows(scope.organisation_id).order_by(build_sort_key("name"), "id")
    teams = (
        [scope.team]
        if scope.team
        else Team.get_organisation_rows(scope.organisation_id).order_by(build_sort_key("name"))
    )
    return {
        "total": build_metrics(total_counts),
        "teams": [build_metrics(counts_by_team[team.id], team.id) for team in teams],
        "users": [
            build_metrics(counts_by_user[user_id], user_id)
            for user_id, is_active in users.filter(can_sign_in=True).values_list("id", "is_active")
            if user_id in scope.team_ids_by_user_id and (is_active or user_id in counts_by_user)
        ],
    }


def build_metrics(counts: Counter[str], row_id: UUID | None = None) -> SimpleNamespace:
    return SimpleNamespace(
        id=row_id,
        **{name: counts[name] for name in COUNT_NAMES},
        completion_rate=compute_ratio(counts["done_count"], counts["assigned_count"]),
        on_time_rate=compute_ratio(counts["on_time_count"], counts["done_count"]),
        failed_item_rate=compute_ratio(counts["failed_item_count"], counts["assessed_item_count"]),
    )


def select_assignments(scope: Scope) -> QuerySet[Any]:
    """`credited_user_id` is the assignee, or without one the user who completed it in the period."""
    due_assignments = select_due_assignments(
        Assignment.get_organisation_rows(scope.organisation_id),
        scope.calendar,
        start_date=scope.start_date,
        end_date=scope.end_date,
        now=scope.now,
    )
    completing_user_id = Case(When(outcome__in=DONE_OUTCOMES, then="completed_by_id"))
    assignments: QuerySet[Any] = due_assignments.exclude(outcome=Outcome.CANCELLED).annotate(
        credited_user_id=Coalesce("counted_user_id", completing_user_id)
    )
    if scope.site:
        assignments = assignments.filter(counted_site_id=scope.site.id)
    if scope.team:
        assignments = assignments.filter(
            Q(counted_team_id=scope.team.id) | Q(credited_user_id__in=list(scope.team_ids_by_user_id))
        )
    return assignments


def count_assignments(scope: Scope) -> list[Any]:
    groups = select_assignments(scope).values_list("credited_user_id", "counted_team_id", "outcome")
    return [
        {"user_id": user_id, "team_id": team_id, **dict.fromkeys(COUNT_NAMES_BY_OUTCOME[outcome], count)}
        for user_id, team_id, outcome, count in groups.annotate(count=Count("*"))
    ]


def count_inspections(scope: Scope) -> list[Any]:
    groups = select_inspections(scope).values(user_id=F("author_id"))
    # `failed_item_labels` is too large for an index, so a second query reads only the rows that have any.
    return [
        *groups.annotate(inspection_count=Count("*"), assessed_item_count=Sum("assessed_item_count")),
        *groups.filter(HAS_FAILED_ITEMS).annotate(
            inspection_with_failed_item_count=Count("*"),
            failed_item_count=Sum(
                Func("failed_item_labels", function="cardinality", output_field=IntegerField())
            ),
        ),
    ]
