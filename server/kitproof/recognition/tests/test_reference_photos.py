from uuid import uuid4

from kitproof.assets.tests.factories import create_asset
from kitproof.media.tests.factories import create_media


def post_reference_photo(tenant, asset, photo_key):
    return tenant.supervisor_client.post(f"/assets/{asset.id}/reference-photos", {"photoKey": photo_key})


def test_photo_is_appended_to_the_existing_ones(tenant):
    first_key, second_key = uuid4(), uuid4()
    asset = create_asset(tenant, photo_keys=[first_key])

    response = post_reference_photo(tenant, asset, second_key)

    assert response.json()["photoKeys"] == [str(first_key), str(second_key)]


def test_repeated_photo_is_stored_once(tenant):
    photo_key = uuid4()
    asset = create_asset(tenant, photo_keys=[photo_key])

    response = post_reference_photo(tenant, asset, photo_key)

    assert response.json()["photoKeys"] == [str(photo_key)]


def test_sixth_photo_is_refused(tenant):
    asset = create_asset(tenant, photo_keys=[uuid4() for _ in range(5)])

    response = post_reference_photo(tenant, asset, uuid4())

    assert (response.status_code, response.json()["code"]) == (409, "reference_photos_full")


def test_signature_is_refused_as_a_reference_photo(tenant):
    signature = create_media(tenant.supervisor, "signature")

    response = post_reference_photo(tenant, create_asset(tenant), signature.id)

    assert (response.status_code, response.json()["code"]) == (400, "media_key_invalid")
