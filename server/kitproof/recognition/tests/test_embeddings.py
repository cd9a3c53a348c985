from io import BytesIO
from uuid import uuid4

import numpy as np
import pytest

from kitproof.assets.tests.factories import build_asset_body, create_asset
from kitproof.media.services import delete_stored_files
from kitproof.recognition.embeddings import store_embedding
from kitproof.recognition.models import EMBEDDING_VERSION, ReferenceEmbedding
from kitproof.recognition.services import add_reference_photo
from kitproof.recognition.tasks import delete_obsolete_embeddings, embed_missed_assets
from kitproof.recognition.tests.factories import create_embedded_asset, get_listed_ids, upload_reference
from kitproof.recognition.tests.photos import render_other_view
from kitproof.workflows.assets import archive_asset, update_asset

VERSION_1_ARRAY_NAMES = ["colour_histogram", "positions", "axes", "weights", "descriptors"]


def create_version_1_asset(tenant, item_number):
    asset = create_embedded_asset(tenant, item_number)
    embeddings = ReferenceEmbedding.unscoped.filter(asset=asset)
    arrays = np.load(BytesIO(embeddings.get().features))
    buffer = BytesIO()
    np.savez(buffer, **{name: arrays[name] for name in VERSION_1_ARRAY_NAMES})
    embeddings.update(version=1, features=buffer.getvalue())
    return asset


@pytest.fixture
def synchronous_tasks(monkeypatch):
    monkeypatch.setattr("kitproof.recognition.tasks.enqueue_task", lambda task, *arguments: task(*arguments))


@pytest.mark.usefixtures("synchronous_tasks")
def test_saved_asset_is_embedded(tenant):
    body = build_asset_body(tenant, photoKeys=[upload_reference(tenant, 1).id])

    response = tenant.supervisor_client.post("/assets", body)

    assert get_listed_ids(tenant, render_other_view(1)) == [response.json()["id"]]


@pytest.mark.usefixtures("synchronous_tasks")
def test_photo_that_arrives_after_its_asset_is_embedded(tenant):
    asset = create_asset(tenant, photo_keys=[uuid4()])

    upload_reference(tenant, 1, key=asset.photo_keys[0])

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_sweep_embeds_an_asset_whose_task_was_lost(tenant):
    asset = create_asset(tenant, photo_keys=[upload_reference(tenant, 1).id])

    embed_missed_assets()

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_version_1_embedding_matches_until_it_is_recomputed(tenant):
    asset = create_version_1_asset(tenant, 1)
    create_version_1_asset(tenant, 2)
    create_embedded_asset(tenant, 3)

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_asset_with_embeddings_of_both_versions_matches(tenant):
    asset = create_version_1_asset(tenant, 1)
    media = upload_reference(tenant, 2)
    store_embedding(add_reference_photo(actor=tenant.supervisor, asset=asset, photo_key=media.id), media)

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_sweep_replaces_a_version_1_embedding(tenant):
    create_version_1_asset(tenant, 1)

    embed_missed_assets()

    assert list(ReferenceEmbedding.unscoped.values_list("version", flat=True)) == [EMBEDDING_VERSION]


def test_recomputed_embedding_matches_in_process_that_cached_version_1(tenant):
    asset = create_version_1_asset(tenant, 1)
    get_listed_ids(tenant, render_other_view(1))

    embed_missed_assets()

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_missing_file_does_not_block_other_photos(tenant):
    missing_photo = upload_reference(tenant, 2)
    delete_stored_files(missing_photo.storage_name)
    asset = create_asset(tenant, photo_keys=[missing_photo.id, upload_reference(tenant, 1).id])

    embed_missed_assets()

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_only_unmatchable_embeddings_are_deleted(tenant):
    current, archived, edited = (create_embedded_asset(tenant, 1) for _ in range(3))
    outdated = create_version_1_asset(tenant, 1)
    archive_asset(actor=tenant.admin, asset=archived)
    update_asset(actor=tenant.admin, asset=edited, photo_keys=[uuid4()])

    delete_obsolete_embeddings()

    assert set(ReferenceEmbedding.unscoped.values_list("asset_id", flat=True)) == {current.id, outdated.id}
