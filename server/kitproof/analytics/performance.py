from collections import Counter, defaultdict
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Func, IntegerField, Q, Sum
from django.db.models.functions import Coalesce

from kitproof.accounts.models import Team
from kitproof.analytics.arithmetic import compute_ratio
from kitproof.analytics.scope import Scope
from kitproof.assignments.models import Assignment, AssignmentStatus
from kitproof.core.text_keys import build_sort_key
from kitproof.inspections.models import HAS_FAILED_ITEMS, Inspection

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


def compute_performance(scope: Scope) -> dict[str, Any]:
    users = (
        scope.get_users().order_by(build_sort_key("name"), "id").values_list("id", "team_ids", "is_active")
    )
    team_ids_by_user = {user_id: team_ids for user_id, team_ids, _ in users}
    total_counts: Counter[str] = Counter()
    counts_by_user: dict[UUID, Counter[str]] = defaultdict(Counter)
    counts_by_team: dict[UUID, Counter[str]] = defaultdict(Counter)
    for counts in [*count_assignments(scope), *count_inspections(scope)]:
        user_id, assigned_team_id = counts.pop("user_id"), counts.pop("team_id", None)
        team_ids = {assigned_team_id, *team_ids_by_user.get(user_id, [])} - {None}
        for sums in (total_counts, counts_by_user[user_id], *(counts_by_team[key] for key in team_ids)):
            for name, count in counts.items():
                sums[name] += count

    teams = (
        [scope.team]
        if scope.team
        else Team.get_organisation_rows(scope.organisation_id).order_by(build_sort_key("name"))
    )
    return {
        "total": build_metrics(counts_by_team[scope.team.id] if scope.team else total_counts),
        "teams": [build_metrics(counts_by_team[team.id], team.id) for team in teams],
        "users": [
            build_metrics(counts_by_user[user_id], user_id)
            for user_id, _, is_active in users
            if is_active or user_id in counts_by_user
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


def count_assignments(scope: Scope) -> list[Any]:
    """Group by team and by the user of the `userId` filter of GET /assignments."""
    return list(
        scope.get_rows(Assignment)
        .filter(scope.build_period_filter("due_at"))
        .exclude(status=AssignmentStatus.CANCELLED)
        .values("team_id", user_id=Coalesce("assignee_user_id", "completed_by_id"))
        .annotate(
            assigned_count=Count("*"),
            done_count=Count("completed_at"),
            on_time_count=Count("due_at", filter=Q(completed_at__lte=F("due_at"))),
            not_yet_due_count=Count("due_at", filter=Q(completed_at=None, due_at__gte=scope.now)),
        )
    )


def count_inspections(scope: Scope) -> list[Any]:
    inspections = scope.get_rows(Inspection).filter(scope.build_period_filter("checked_at"))
    groups = inspections.values(user_id=F("author_id"))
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
