from uuid import uuid4

from django.utils import timezone

from kitproof.assets.models import Asset, AssetStatus
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.checklists.tests.factories import create_template
from kitproof.sync.models import Change
from kitproof.writes.transaction import begin_write, read_field_values

TEXT_WITH_ESCAPES = 'tab\t newline\n backslash\\N quote" percent%s Ł'


def create_assets(tenant):
    values = {
        "organisation": tenant.organisation,
        "site": tenant.site,
        "template": create_template(tenant),
        "name": TEXT_WITH_ESCAPES,
        "photo_keys": [uuid4()],
        "status": AssetStatus.OUT_OF_SERVICE,
        "last_check": {"templateName": TEXT_WITH_ESCAPES},
        "interval_days": 7,
        "next_due_at": timezone.now(),
    }
    assets = [Asset(asset_tag=f"{index:04}", **values) for index in range(3)]
    with begin_write(tenant.admin) as write:
        write.create_rows(assets)
    return assets


def load_stored_values():
    return list(Asset.unscoped.order_by("asset_tag").values())


def test_insert_stores_every_value(tenant):
    assets = create_assets(tenant)

    assert load_stored_values() == [read_field_values(asset) for asset in assets]


def test_update_stores_each_rows_own_values(tenant):
    assets = create_assets(tenant)

    with begin_write(tenant.admin) as write:
        write.update_rows((asset, {"photo_keys": [uuid4()], "last_check": None}) for asset in assets)

    assert load_stored_values() == [read_field_values(asset) for asset in assets]


def test_update_with_equal_values_changes_only_the_given_rows(tenant):
    assets = create_assets(tenant)

    with begin_write(tenant.admin) as write:
        write.update_rows((asset, {"photo_keys": [], "last_check": None}) for asset in assets[:2])

    assert load_stored_values() == [read_field_values(asset) for asset in assets]


def test_audit_chain_continues_across_batches(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.audit_chain.services.BULK_BATCH_SIZE", 2)

    create_assets(tenant)

    assert AuditEntry.unscoped.filter(entity="asset").count() == 3
    assert verify_audit_chain(tenant.organisation.id).is_chain_valid


def test_sync_changes_of_every_batch_are_stored(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.sync.services.BULK_BATCH_SIZE", 2)

    assets = create_assets(tenant)

    changes = Change.unscoped.filter(entity="asset").order_by("version")
    assert [change.entity_id for change in changes] == [asset.id for asset in assets]
