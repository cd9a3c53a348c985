import time
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet

from kitproof.assets.models import Asset
from kitproof.infrastructure.celery_tasks import enqueue_task, schedule_task
from kitproof.media.models import Media
from kitproof.recognition.models import ReferenceEmbedding
from kitproof.recognition.selectors import IS_MATCHABLE, get_assets_lacking_embeddings

SWEEP_INTERVAL = timedelta(minutes=1)
SWEEP_TIMEOUT_SECONDS = 50
MAX_ENQUEUED_ASSET_COUNT = 20


@shared_task
def embed_asset(asset_id: UUID) -> None:
    # Imported here, so that a process that embeds nothing does not load OpenCV.
    from kitproof.recognition.embeddings import store_missing_embeddings

    store_missing_embeddings(asset_id)


@schedule_task(SWEEP_INTERVAL)
def embed_missed_assets() -> None:
    """Embed within this task: a queued backlog, as after a version change, would delay reminders."""
    deadline = time.monotonic() + SWEEP_TIMEOUT_SECONDS
    for asset_id in get_assets_lacking_embeddings().values_list("id", flat=True):
        if time.monotonic() > deadline:
            return
        embed_asset(asset_id)


@schedule_task(timedelta(hours=1))
def delete_obsolete_embeddings() -> None:
    ReferenceEmbedding.unscoped.filter(~IS_MATCHABLE).delete()


def enqueue_missing_embeddings(asset: Asset) -> None:
    if asset.photo_keys:
        enqueue_assets(get_assets_lacking_embeddings().filter(pk=asset.pk))


def enqueue_photo_embeddings(photo: Media) -> None:
    enqueue_assets(get_assets_lacking_embeddings().filter(pk__in=photo.links.values("row_id")))


def enqueue_assets(assets: QuerySet[Asset]) -> None:
    """`embed_missed_assets` embeds those beyond MAX_ENQUEUED_ASSET_COUNT."""
    for asset_id in assets.values_list("id", flat=True)[:MAX_ENQUEUED_ASSET_COUNT]:
        enqueue_task(embed_asset, asset_id)
