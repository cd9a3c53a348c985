from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.date_ranges import SiteDateRangeFilterSet
from kitproof.api.condition_filter import ConditionFilter
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_trail.visibility import filter_by_visible_actor
from kitproof.entities.declarations import get_audit_rules


def build_secondary_filter() -> Q:
    is_secondary = Q()
    for entity, rules in get_audit_rules().items():
        if rules.is_secondary:
            is_secondary |= Q(entity=entity)
        elif rules.secondary_actions:
            is_secondary |= Q(entity=entity, action__in=rules.secondary_actions)
    return is_secondary


class TextListFilter(filters.BaseInFilter, filters.CharFilter):
    pass


class AuditEntryFilterSet(SiteDateRangeFilterSet):
    date_field_name = "at"

    actor_id = filters.UUIDFilter(method="filter_actor")
    asset_id = filters.UUIDFilter()
    entity = TextListFilter()
    entity_id = filters.UUIDFilter()
    is_secondary = ConditionFilter(
        build_secondary_filter(), help_text="Only accompanies another entry, as an upload does."
    )

    def filter_actor(self, entries: QuerySet[AuditEntry], name: str, actor_id: UUID) -> QuerySet[AuditEntry]:
        return filter_by_visible_actor(entries, actor_id, self.request.user)
