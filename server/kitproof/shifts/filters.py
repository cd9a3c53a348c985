from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from kitproof.api.filters import CamelCaseFilterSet, InstantFilter
from kitproof.core.errors import ForbiddenError
from kitproof.shifts.models import MAX_SHIFT_DURATION, Shift


class ShiftFilterSet(CamelCaseFilterSet):
    site_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter(method="filter_by_user", help_text="Staff get 403 for another user's id.")
    team_id = filters.UUIDFilter(method="filter_by_team")
    ends_after = InstantFilter(method="filter_by_end")
    starts_before = InstantFilter(field_name="start", lookup_expr="lt")

    def filter_by_user(self, shifts: QuerySet[Shift], name: str, user_id: UUID) -> QuerySet[Shift]:
        if user_id != self.request.user.id and not self.request.user.is_supervisor:
            raise ForbiddenError("permission_denied", "Staff may list only their own shifts.")
        return shifts.filter(user_id=user_id)

    def filter_by_team(self, shifts: QuerySet[Shift], name: str, team_id: UUID) -> QuerySet[Shift]:
        return shifts.filter(user__team_ids__contains=[team_id])

    def filter_by_end(self, shifts: QuerySet[Shift], name: str, instant: datetime) -> QuerySet[Shift]:
        return shifts.filter(end__gt=instant, start__gt=instant - MAX_SHIFT_DURATION)
