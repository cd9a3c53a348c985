from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from kitproof.api.filters import CamelCaseFilterSet
from kitproof.core.errors import ForbiddenError
from kitproof.qualifications.models import Qualification


class QualificationFilterSet(CamelCaseFilterSet):
    user_id = filters.UUIDFilter(method="filter_by_user", help_text="Staff get 403 for another user's id.")
    qualification_type_id = filters.UUIDFilter()

    def filter_by_user(
        self, rows: QuerySet[Qualification], name: str, user_id: UUID
    ) -> QuerySet[Qualification]:
        if user_id != self.request.user.id and not self.request.user.is_supervisor:
            raise ForbiddenError("permission_denied", "Staff may list only their own qualifications.")
        return rows.filter(user_id=user_id)
