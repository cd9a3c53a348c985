from uuid import UUID

from django.db.models import F, Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.date_ranges import SiteDateRangeFilterSet
from kitproof.accounts.models import User
from kitproof.api.condition_filter import ConditionFilter
from kitproof.assignments.models import OPEN_STATUSES, Assignment, AssignmentStatus


def build_user_filter(user_ids: list[UUID]) -> Q:
    return Q(assignee_user_id__in=user_ids) | Q(assignee_user=None, completed_by_id__in=user_ids)


class AssignmentFilterSet(SiteDateRangeFilterSet):
    date_field_name = "due_at"

    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    template_id = filters.UUIDFilter()
    team_id = filters.UUIDFilter()
    assignee_user_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter(
        method="filter_user", help_text="Assigned to the user, or assigned to no user and completed by them."
    )
    credited_team_id = filters.UUIDFilter(
        method="filter_credited_team",
        help_text="Assigned to the team, or matches `userId` for a current member.",
    )
    status = filters.MultipleChoiceFilter(choices=AssignmentStatus.choices, distinct=False)
    is_recurring = filters.BooleanFilter()
    is_open = ConditionFilter(Q(status__in=OPEN_STATUSES))
    is_cancelled = ConditionFilter(Q(status=AssignmentStatus.CANCELLED))
    is_completed_late = ConditionFilter(Q(completed_at__gt=F("due_at")))

    def filter_user(self, rows: QuerySet[Assignment], name: str, user_id: UUID) -> QuerySet[Assignment]:
        return rows.filter(build_user_filter([user_id]))

    def filter_credited_team(
        self, rows: QuerySet[Assignment], name: str, team_id: UUID
    ) -> QuerySet[Assignment]:
        members = User.get_visible_rows(self.request.user).filter(team_ids__contains=[team_id])
        return rows.filter(Q(team_id=team_id) | build_user_filter(list(members.values_list("id", flat=True))))
