from kitproof.assets.tests.factories import create_asset
from kitproof.recognition.tests.factories import (
    create_embedded_asset,
    get_confidences,
    get_listed_ids,
    post_photo,
)
from kitproof.recognition.tests.photos import attach_label, render_other_view
from kitproof.workflows.assets import archive_asset


def test_label_selects_one_of_two_identical_assets_with_confidence_1(tenant):
    create_embedded_asset(tenant, 1)
    asset = create_embedded_asset(tenant, 1)

    confidences = get_confidences(tenant, attach_label(render_other_view(1), asset))

    assert confidences == {str(asset.id): 1}


def test_label_nearest_to_the_centre_is_first(tenant):
    corner_asset, central_asset = create_asset(tenant), create_asset(tenant)
    photo = attach_label(attach_label(render_other_view(1), corner_asset, (5, 5)), central_asset)

    assert get_listed_ids(tenant, photo) == [str(central_asset.id), str(corner_asset.id)]


def test_archived_assets_label_matches_it_and_no_look_alike(tenant):
    create_embedded_asset(tenant, 1)
    archived_asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))

    assert get_listed_ids(tenant, attach_label(render_other_view(1), archived_asset)) == [
        str(archived_asset.id)
    ]


def test_deleted_assets_label_lists_no_adjacent_asset(tenant):
    deleted_asset = create_asset(tenant)
    tenant.supervisor_client.delete(f"/assets/{deleted_asset.id}")
    photo = attach_label(attach_label(render_other_view(1), create_asset(tenant), (5, 5)), deleted_asset)

    assert post_photo(tenant, photo).json() == []


def test_other_organisations_label_is_ignored(tenant, other_tenant):
    photo = attach_label(render_other_view(1), create_asset(other_tenant))

    assert post_photo(tenant, photo).json() == []
