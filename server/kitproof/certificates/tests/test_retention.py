import pytest
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from kitproof.accounts.organisations import update_organisation
from kitproof.certificates.models import Certificate
from kitproof.certificates.tests.factories import create_certificate
from kitproof.media.models import Media
from kitproof.media.tests.factories import create_document
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.workflows.assets import archive_asset


@pytest.mark.parametrize(
    ("is_archived", "retention_years", "elapsed_years", "expected_count"),
    [(False, 1, 20, 1), (True, 1, 4, 1), (True, 1, 6, 0), (True, 7, 6, 1), (True, 7, 8, 0)],
)
def test_certificate_and_its_document_are_retained(
    tenant, time_machine, is_archived, retention_years, elapsed_years, expected_count
):
    update_organisation(actor=tenant.admin, retention_years=retention_years)
    certificate = create_certificate(tenant, document_keys=[create_document(tenant.supervisor).id])
    if is_archived:
        archive_asset(actor=tenant.admin, asset=certificate.asset)
    time_machine.move_to(timezone.now() + relativedelta(years=elapsed_years))

    purge_organisation(tenant.organisation.id)

    assert (Certificate.unscoped.count(), Media.unscoped.count()) == (expected_count, expected_count)
