from uuid import uuid4

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import build_inspection_body, create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import build_issue_body, create_issue
from kitproof.loans.tests.factories import (
    build_condition,
    build_loan_body,
    build_return_body,
    create_loan,
    create_returned_loan,
)
from kitproof.media.tests.factories import build_image_file
from kitproof.privacy.tests.factories import post_erasure
from tests.tenant import create_client


@pytest.fixture
def asset(tenant):
    """An asset that is in date in the backup."""
    return create_inspection(tenant).asset


def read_json(tenant, path):
    return create_client(tenant.admin).get(path).json()


def get_readiness(tenant, asset):
    return read_json(tenant, f"/assets/{asset.id}")["readiness"]


def upload_photo(author, key):
    body = {"file": build_image_file(), "kind": "evidence", "clientId": key}
    return create_client(author).post("/media", body, format="multipart")


def test_asset_that_failed_after_the_backup_cannot_be_lent(tenant, asset, lose_changes):
    with lose_changes():
        create_inspection(tenant, asset, is_failed=True)

    assert tenant.supervisor_client.post("/loans", build_loan_body(asset, tenant.staff)).status_code == 409


def test_block_returns_with_an_author_who_is_newer_than_the_backup(tenant, asset, lose_changes):
    with lose_changes():
        create_issue(tenant, asset, actor=tenant.create_user())

    assert get_readiness(tenant, asset) == "blocked"


def test_block_returns_with_an_author_who_was_added_and_erased(tenant, asset, lose_changes):
    with lose_changes():
        post_erasure(tenant, create_issue(tenant, asset, actor=tenant.create_user()).author)

    assert get_readiness(tenant, asset) == "blocked"


def test_author_can_resend_the_lost_photo_of_a_replayed_issue(tenant, asset, lose_changes):
    key = uuid4()
    with lose_changes():
        author = tenant.create_user()
        upload_photo(author, key)
        create_issue(tenant, asset, actor=author, photo_keys=[key])

    assert upload_photo(author, key).status_code == 201


def test_resent_report_adds_no_second_issue(tenant, asset, lose_changes):
    body = build_issue_body(asset)
    with lose_changes():
        tenant.staff_client.post("/issues", body)

    assert create_client(tenant.staff).post("/issues", body).status_code == 200


def test_resent_inspection_is_linked_to_its_replayed_issue(tenant, asset, lose_changes):
    body = build_inspection_body(asset, is_failed=True)
    with lose_changes():
        tenant.staff_client.post("/inspections", body)

    inspection = create_client(tenant.staff).post("/inspections", body).json()

    issues = read_json(tenant, "/issues")["results"]
    assert [(issue["id"], issue["inspectionId"]) for issue in issues] == [
        (inspection["issueId"], inspection["id"])
    ]


def test_resent_unserviceable_return_adds_no_second_issue(tenant, asset, lose_changes):
    path = f"/loans/{create_loan(tenant, asset).id}/return"
    body = build_return_body(returnCondition=build_condition(score=1))
    with lose_changes():
        tenant.staff_client.post(path, body)

    response = create_client(tenant.staff).post(path, body)

    assert (response.json()["status"], len(read_json(tenant, "/issues")["results"])) == ("returned", 1)


def test_asset_that_failed_and_was_repaired_needs_a_check(tenant, asset, lose_changes):
    with lose_changes():
        resolve_issue(actor=tenant.supervisor, issue=create_issue(tenant, asset), note="Guard replaced")

    assert get_readiness(tenant, asset) == "check_required"


def test_repair_that_was_checked_before_the_backup_needs_no_further_check(tenant, asset, lose_changes):
    resolve_issue(actor=tenant.supervisor, issue=create_issue(tenant, asset), note="Guard replaced")
    create_inspection(tenant, asset)

    with lose_changes():
        pass

    assert get_readiness(tenant, asset) == "ready"


def test_lost_repair_leaves_the_asset_blocked(tenant, asset, lose_changes):
    issue = create_issue(tenant, asset)

    with lose_changes():
        resolve_issue(actor=tenant.supervisor, issue=issue, note="Guard replaced")

    assert get_readiness(tenant, asset) == "blocked"


def test_asset_is_archived_although_the_backup_has_it_on_loan(tenant, asset, lose_changes):
    loan = create_loan(tenant, asset)

    with lose_changes():
        create_returned_loan(tenant, loan)
        tenant.supervisor_client.post(f"/assets/{asset.id}/archive")

    assert read_json(tenant, f"/assets/{asset.id}")["status"] == "archived"


def test_blocked_asset_that_is_newer_than_the_backup_returns_blocked(tenant, asset, lose_changes):
    with lose_changes():
        new_asset = create_issue(tenant, create_asset(tenant, asset.template)).asset

    assert get_readiness(tenant, new_asset) == "blocked"


def test_blocked_asset_whose_site_is_newer_than_the_backup_is_named_to_admins(tenant, lose_changes):
    with lose_changes():
        site = SiteFactory(organisation=tenant.organisation)
        create_issue(tenant, create_asset(tenant, name="Hoist", asset_tag="H-1", site=site))

    [restore] = read_json(tenant, "/backups/status")["restores"]
    assert restore["lostBlockedAssetNames"] == ["Hoist (H-1)"]


def test_replayed_records_pass_verification(tenant, asset, lose_changes):
    with lose_changes():
        create_inspection(tenant, asset, author=tenant.create_user(), is_failed=True)
        create_issue(tenant, create_asset(tenant, asset.template))

    assert read_json(tenant, "/audit-entries/verify")["mismatches"] == []
