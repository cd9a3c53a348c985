from django.db.models import Q
from django_filters import rest_framework as filters

from kitproof.accounts.date_ranges import SiteDateRangeFilterSet
from kitproof.core.condition_filter import ConditionFilter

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

    actor_id = filters.UUIDFilter()
    asset_id = filters.UUIDFilter()
    entity = TextListFilter()
    entity_id = filters.UUIDFilter()
    is_secondary = ConditionFilter(
        IS_SECONDARY, help_text="Only accompanies another entry, as an upload does."
    )
