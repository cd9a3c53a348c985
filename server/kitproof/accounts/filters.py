from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.models import User
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.core.roles import Role


class UserFilterSet(CamelCaseFilterSet):
    role = filters.ChoiceFilter(choices=Role.choices)
    active = filters.BooleanFilter(field_name="is_active")
    can_sign_in = filters.BooleanFilter()
    team_id = filters.UUIDFilter(method="filter_by_team")

    def filter_by_team(self, users: QuerySet[User], name: str, team_id: UUID) -> QuerySet[User]:
        return users.filter(team_ids__contains=[team_id])
