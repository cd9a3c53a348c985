"""Two stocktakes, and a move between locations."""

from collections.abc import Iterator
from datetime import timedelta
from functools import partial
from uuid import uuid4

from django.utils import timezone

from demo.context import Demo, Event
from kitproof.inventory.stocktakes import submit_stocktake
from kitproof.inventory.transfers import transfer_assets

MISPLACED_TAG = "PT-045"


def build_events(demo: Demo) -> Iterator[Event]:
    yield Event(demo.get_time(21, 15), partial(count_site, demo, "Leeds"))
    yield Event(demo.get_time(20, 15), partial(count_site, demo, "York"))
    yield Event(demo.get_time(19, 10), partial(move_misplaced_asset, demo))


def count_site(demo: Demo, town: str) -> None:
    site = demo.sites[town]
    assets = site.assets.filter(archived_at=None, loan_due_at=None).exclude(asset_tag=MISPLACED_TAG)
    submit_stocktake(
        actor=demo.get_site_staff(town)[0],
        client_id=uuid4(),
        site=site,
        asset_ids=[asset.id for asset in assets],
        started_at=timezone.now() - timedelta(minutes=25),
        submitted_at=timezone.now(),
    )


def move_misplaced_asset(demo: Demo) -> None:
    asset = demo.get_asset(MISPLACED_TAG)
    transfer_assets(
        actor=demo.supervisor, client_id=uuid4(), asset_ids=[asset.id], site=asset.site, location="Workshop"
    )
