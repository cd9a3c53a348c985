from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.date_ranges import SiteDateRangeFilterSet
from kitproof.api.condition_filter import ConditionFilter
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_trail.actors import filter_by_visible_actor

# Entries that only accompany another entry about the same event.
IS_SECONDARY = (
    Q(entity__in=["loanReturn", "media", "templateVersion"])
    | Q(entity="asset", action="checked")
    | Q(entity="assignment", action="completed")
)


class TextListFilter(filters.BaseInFilter, filters.CharFilter):
    pass


class AuditEntryFilterSet(SiteDateRangeFilterSet):
    date_field_name = "at"

    actor_id = filters.UUIDFilter(method="filter_actor")
    asset_id = filters.UUIDFilter()
    entity = TextListFilter()
    entity_id = filters.UUIDFilter()
    is_secondary = ConditionFilter(
        IS_SECONDARY, help_text="Only accompanies another entry, as an upload does."
    )

    def filter_actor(self, entries: QuerySet[AuditEntry], name: str, actor_id: UUID) -> QuerySet[AuditEntry]:
        return filter_by_visible_actor(entries, actor_id, self.request.user)
