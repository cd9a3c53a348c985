from datetime import date, timedelta
from itertools import pairwise
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Q, QuerySet
from django.utils import timezone

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.certificates.models import Certificate
from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date

WINDOW_DAY_COUNTS = (-1, 30, 60, 90)


class ExpiryWindow(NamedTuple):
    max_day_count: int
    certificate_count: int
    groups: list[dict[str, Any]]
    has_more: bool


def get_current_certificates(organisation_id: UUID, site: Site | None = None) -> QuerySet[Certificate]:
    """Return the certificate that counts for each unarchived asset and type."""
    certificates = Certificate.get_organisation_rows(organisation_id).filter(
        is_current=True, asset__archived_at=None
    )
    return certificates.filter(asset__site=site) if site else certificates


def get_uncertified_assets(organisation_id: UUID, site: Site | None = None) -> QuerySet[Asset]:
    """Return the unarchived assets that have no certificate of a type that their category requires."""
    assets = Asset.get_organisation_rows(organisation_id).filter(
        archived_at=None, certificate_summaries__contains=[{"certificateId": None}]
    )
    return assets.filter(site=site) if site else assets


def list_certificate_windows(
    organisation_id: UUID, *, limit: int, site: Site | None = None
) -> list[ExpiryWindow]:
    today = get_local_date(timezone.now(), site.time_zone if site else DEFAULT_TIME_ZONE)
    end_dates = [today + timedelta(days=day_count) for day_count in WINDOW_DAY_COUNTS]
    conditions = [
        Q(expires_on__gt=previous_end_date, expires_on__lte=end_date)
        for previous_end_date, end_date in pairwise([date.min, *end_dates])
    ]
    certificates = get_current_certificates(organisation_id, site)
    counts = certificates.filter(expires_on__lte=end_dates[-1]).aggregate(
        **{
            f"count_{index}": Count("expires_on", filter=condition)
            for index, condition in enumerate(conditions)
        }
    )
    windows = []
    for day_count, condition, count in zip(WINDOW_DAY_COUNTS, conditions, counts.values(), strict=True):
        groups = list(group_certificates(certificates.filter(condition))[: limit + 1]) if count else []
        windows.append(ExpiryWindow(day_count, count, groups[:limit], has_more=len(groups) > limit))
    return windows


def group_certificates(certificates: QuerySet[Certificate]) -> QuerySet[Any]:
    """Group them by expiry date, type, site and category, earliest first."""
    return (
        certificates.values(
            "expires_on",
            "certificate_type_id",
            asset_site_id=F("asset__site_id"),
            category_id=F("asset__category_id"),
        )
        .annotate(asset_ids=ArrayAgg("asset_id", order_by="asset__asset_tag"))
        .order_by("expires_on", "certificate_type_id", "asset_site_id", "category_id")
    )
