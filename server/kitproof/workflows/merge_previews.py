"""Counts the unarchived assets that a merge of two categories would affect."""

from collections import defaultdict
from typing import NamedTuple

from django.utils import timezone

from kitproof.assets.category_merging import compute_merged_values
from kitproof.assets.models import Asset, Category
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.assets.timed_blocks import is_certificate_blocking
from kitproof.certificates.models import Certificate
from kitproof.certificates.summaries import build_certificate_summaries, load_type_names
from kitproof.workflows.category_schedules import get_active_assets, plan_merge


class MergePreview(NamedTuple):
    moved_asset_count: int
    affected_asset_count: int
    blocked_asset_count: int


def build_merge_preview(source: Category, target: Category) -> MergePreview:
    return MergePreview(
        moved_asset_count=get_active_assets(source).count(),
        affected_asset_count=sum(asset.archived_at is None for asset in plan_merge(source, target)),
        blocked_asset_count=count_newly_blocked_assets(source, target),
    )


def count_newly_blocked_assets(source: Category, target: Category) -> int:
    now = timezone.now()
    requirements = compute_merged_values(source, target)["certificate_requirements"]
    type_names = load_type_names(target.organisation_id)
    assets = (get_active_assets(source) | get_active_assets(target)).prefetch_related("site")
    certificates_by_asset_id = defaultdict(list)
    for certificate in Certificate.unscoped.filter(asset__in=assets, is_current=True):
        certificates_by_asset_id[certificate.asset_id].append(certificate)

    def lacks_certificate(asset: Asset) -> bool:
        summaries = build_certificate_summaries(
            certificates_by_asset_id[asset.id], requirements, type_names, asset.site.time_zone
        )
        return any(is_certificate_blocking(summary, now) for summary in summaries)

    return sum(lacks_certificate(asset) and not is_asset_blocked(asset, at=now) for asset in assets)
