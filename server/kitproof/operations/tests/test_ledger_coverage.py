"""A new entity or blocking restriction fails one of these tests until the ledger accounts for it."""

import pytest
from django.apps import apps

from kitproof.assets.restrictions import LEVELS_BY_CODE, RestrictionLevel
from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.certificates.tests.factories import create_certificate, create_certificate_type, get_day
from kitproof.core.models import Entity
from kitproof.issues.tests.factories import create_issue
from kitproof.operations.ledger.kinds import LEDGER_KINDS
from kitproof.qualifications.tests.factories import create_qualification, create_qualification_type
from kitproof.workflows.assets import archive_asset
from kitproof.workflows.categories import update_category
from tests.tenant import create_client

# Losing a change to one of these neither gives anyone access nor unblocks an asset.
UNRECORDED_ENTITY_NAMES = {
    "annotation",
    "assignment",
    "dataRequest",
    "hrConnection",
    "importMapping",
    "inspection",
    "loan",
    "loanReturn",
    "media",
    "missingReport",
    "notification",
    "notificationSettings",
    "shift",
    "site",
    "stocktake",
    "team",
    "templateVersion",
    "transfer",
}


def require_certificate(tenant, asset, certificate_type=None):
    start_dates = {(certificate_type or create_certificate_type(tenant)).id: None}
    update_category(actor=tenant.admin, category=asset.category, certificate_start_dates=start_dates)


def require_expired_certificate(tenant, asset):
    certificate = create_certificate(tenant, asset, expires_on=get_day(-1))
    require_certificate(tenant, asset, certificate.certificate_type)


def require_qualification(tenant, asset, qualification_type=None):
    type_ids = [(qualification_type or create_qualification_type(tenant)).id]
    update_category(actor=tenant.admin, category=asset.category, qualification_type_ids=type_ids)


def require_expired_qualification(tenant, asset):
    require_qualification(
        tenant, asset, create_qualification(tenant, expires_on=get_day(-1)).qualification_type
    )


# Each function gives the asset that restriction, for the Staff user.
CAUSES_BY_BLOCKING_CODE = {
    "archived": lambda tenant, asset: archive_asset(actor=tenant.admin, asset=asset),
    "asset_missing": create_missing_report,
    "blocking_issue": create_issue,
    "certificate_expired": require_expired_certificate,
    "certificate_missing": require_certificate,
    "qualification_expired": require_expired_qualification,
    "qualification_missing": require_qualification,
}
# The ledger holds the requirement but not the certificate, so the asset stays blocked with another code.
RESTORED_CODES = {
    "certificate_expired": "certificate_missing",
    "qualification_expired": "qualification_missing",
}


def test_every_entity_is_recorded_or_listed_as_unrecorded():
    entity_names = {model.entity_name for model in apps.get_models() if issubclass(model, Entity)}

    assert entity_names - {kind.model.entity_name for kind in LEDGER_KINDS} == UNRECORDED_ENTITY_NAMES


@pytest.mark.parametrize(
    "code", [code.value for code, level in LEVELS_BY_CODE.items() if level == RestrictionLevel.BLOCKING]
)
def test_every_blocking_restriction_survives_a_restore(tenant, lose_changes, code):
    asset = create_asset(tenant)

    with lose_changes():
        CAUSES_BY_BLOCKING_CODE[code](tenant, asset)

    response = create_client(tenant.admin).get(
        f"/assets/{asset.id}/restrictions", {"userId": tenant.staff.id}
    )
    assert RESTORED_CODES.get(code, code) in [
        restriction["code"] for restriction in response.json()["restrictions"]
    ]
