from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.defects import Defect
from kitproof.certificates.models import CertificateType
from kitproof.certificates.services import void_certificate
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
    get_day_start,
)
from kitproof.certificates.tests.queries import list_codes
from kitproof.operations.ledger.certificates import CERTIFICATE_TYPE
from kitproof.workflows.assets import update_asset
from kitproof.writes.transaction import begin_system_write


@pytest.fixture
def certificate(tenant):
    certificate_type = create_certificate_type(tenant)
    asset = create_asset(tenant, category_name=create_requiring_category(tenant, certificate_type).name)
    return create_certificate(tenant, asset, certificate_type)


def test_void_survives_a_restore(tenant, certificate, lose_changes):
    with lose_changes():
        void_certificate(actor=tenant.supervisor, certificate=certificate, reason="Forged")

    assert list_codes(tenant, certificate.asset) == ["certificate_missing"]


def test_earlier_expiry_survives_a_restore(tenant, certificate, lose_changes):
    dates = {"examined_on": get_day(-2), "expires_on": get_day(-1)}

    with lose_changes():
        create_certificate(tenant, certificate.asset, certificate.certificate_type, **dates)

    assert list_codes(tenant, certificate.asset) == ["certificate_expired"]


def test_timed_defect_survives_a_restore(tenant, lose_changes):
    asset = create_asset(tenant)

    with lose_changes():
        create_certificate(tenant, asset, defects=[Defect("Worn chain", "timed", get_day(5))])

    assert list_codes(tenant, asset, at=get_day_start(6).isoformat()) == ["blocking_issue"]


def test_move_to_a_new_requiring_category_survives_a_restore(tenant, lose_changes):
    asset = create_asset(tenant)

    with lose_changes():
        category = create_requiring_category(tenant, create_certificate_type(tenant))
        update_asset(actor=tenant.supervisor, asset=asset, category_name=category.name)

    assert list_codes(tenant, asset) == ["certificate_missing"]


def test_recorded_starter_type_replaces_the_one_that_a_migration_added(tenant):
    values, recorded_id = {"name": "MOT", "starter_key": "mot"}, uuid4()

    with begin_system_write(tenant.organisation.id) as write:
        write.create_row(CertificateType(organisation=tenant.organisation, **values))
        CERTIFICATE_TYPE.replay_rows(write, [{"id": str(recorded_id), **values}])

    assert CertificateType.unscoped.get(is_archived=False).id == recorded_id
