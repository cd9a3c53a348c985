from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_media
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.privacy.tests.history import create_superseded_inspection, is_stored


def count_files(media):
    return sum(map(get_media_storage().exists, [media.storage_name, media.thumbnail_storage_name]))


def test_photo_and_thumbnail_are_deleted_with_their_record(tenant, advance_years):
    photo = create_media(tenant.staff)
    create_superseded_inspection(tenant, photoKeys=[str(photo.id)])
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert (is_stored(photo), count_files(photo)) == (False, 0)


def test_signature_shared_with_open_loan_is_kept(tenant, advance_years):
    signature = create_media(tenant.supervisor, "signature")
    returned_loan = create_returned_loan(tenant, create_loan(tenant, out_signature_key=signature.id))
    create_loan(tenant, out_signature_key=signature.id)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert (is_stored(returned_loan), count_files(signature)) == (False, 2)


def test_only_replaced_reference_photo_is_deleted(tenant, advance_years):
    replaced_photo, current_photo = (create_media(tenant.supervisor, "reference") for _ in range(2))
    asset = create_asset(tenant, photo_keys=[replaced_photo.id])
    tenant.supervisor_client.patch(f"/assets/{asset.id}", {"photoKeys": [str(current_photo.id)]})
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert (count_files(replaced_photo), count_files(current_photo)) == (0, 2)


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 2), (31, 0)])
def test_abandoned_upload_is_deleted_after_30_days(tenant, time_machine, age_days, expected_file_count):
    photo = create_media(tenant.staff)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    purge_organisation(tenant.organisation.id)

    assert count_files(photo) == expected_file_count


def test_next_purge_deletes_files_left_by_a_storage_failure(tenant, advance_years):
    photo = create_media(tenant.staff)
    advance_years(1)
    failing_storage = patch.object(FileSystemStorage, "delete", side_effect=PermissionError)
    with failing_storage, pytest.raises(PermissionError):
        purge_organisation(tenant.organisation.id)

    purge_organisation(tenant.organisation.id)

    assert count_files(photo) == 0


def test_rolled_back_batch_keeps_its_files(tenant, advance_years):
    photo = create_media(tenant.staff)
    advance_years(1)

    failing_commit = patch("kitproof.writes.transaction.record_changes", side_effect=RuntimeError)
    with failing_commit, pytest.raises(RuntimeError):
        purge_organisation(tenant.organisation.id)

    assert (is_stored(photo), count_files(photo)) == (True, 2)
