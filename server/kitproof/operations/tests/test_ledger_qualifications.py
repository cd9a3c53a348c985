from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.requests import post_loan
from kitproof.qualifications.tests.factories import (
    create_qualification,
    create_qualification_type,
    create_restricted_asset,
    void_qualification,
)


def test_qualification_that_was_voided_after_the_backup_does_not_count(tenant, lose_changes):
    qualification = create_qualification(tenant)
    asset = create_restricted_asset(tenant, qualification.qualification_type)

    with lose_changes():
        void_qualification(tenant, qualification)

    assert post_loan(tenant, asset).json()["code"] == "qualification_missing"


def test_asset_that_joined_a_restricted_category_after_the_backup_stays_in_it(tenant, lose_changes):
    category_name = create_restricted_asset(tenant, create_qualification_type(tenant)).category_name
    asset = create_asset(tenant)

    with lose_changes():
        tenant.admin_client.patch(f"/assets/{asset.id}", {"category": category_name})

    assert post_loan(tenant, asset).json()["code"] == "qualification_missing"
