from uuid import UUID

from django.db.models import F, Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.date_range_filters import SiteDateRangeFilterSet
from kitproof.assignments.models import OPEN_STATUSES, Assignment, AssignmentStatus
from kitproof.core.condition_filter import ConditionFilter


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
    status = filters.MultipleChoiceFilter(choices=AssignmentStatus.choices, distinct=False)
    is_recurring = filters.BooleanFilter()
    is_open = ConditionFilter(Q(status__in=OPEN_STATUSES))
    is_completed_late = ConditionFilter(Q(completed_at__gt=F("due_at")))

    def filter_user(self, rows: QuerySet[Assignment], name: str, user_id: UUID) -> QuerySet[Assignment]:
        return rows.filter(Q(assignee_user_id=user_id) | Q(assignee_user=None, completed_by_id=user_id))
