from datetime import date
from uuid import UUID

from django.db.models import Q
from django_filters import rest_framework as filters

from kitproof.accounts.date_range_filters import SiteDateRangeFilterSet, build_day_boundary_filter
from kitproof.accounts.models import Site
from kitproof.core.condition_filter import ConditionFilter
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day

# Entries that only accompany another entry about the same event.
IS_SECONDARY = (
    Q(entity__in=["loanReturn", "media", "templateVersion"])
    | Q(entity="asset", action="checked")
    | Q(entity="assignment", action="completed")
)


def build_entry_boundary_filter(organisation_id: UUID, lookup: str, day: date) -> Q:
    """Like `build_day_boundary_filter`. An entry without an existing site uses DEFAULT_TIME_ZONE."""
    site_ids = list(Site.get_organisation_rows(organisation_id).values_list("id", flat=True))
    default_filter = ~Q(site_id__in=site_ids) & Q(**{lookup: get_start_of_day(day, DEFAULT_TIME_ZONE)})
    return build_day_boundary_filter(organisation_id, lookup, day) | default_filter


class TextListFilter(filters.BaseInFilter, filters.CharFilter):
    pass


class AuditEntryFilterSet(SiteDateRangeFilterSet):
    actor_id = filters.UUIDFilter()
    asset_id = filters.UUIDFilter()
    entity = TextListFilter()
    entity_id = filters.UUIDFilter()
    is_secondary = ConditionFilter(
        IS_SECONDARY, help_text="Only accompanies another entry, as an upload does."
    )

    def _build_filter(self, operator: str, day: date) -> Q:
        return build_entry_boundary_filter(self.request.user.organisation_id, f"at__{operator}", day)
