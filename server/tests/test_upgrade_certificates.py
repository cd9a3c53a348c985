import pytest

from kitproof.accounts.models import Organisation
from kitproof.assets.models import Asset
from kitproof.certificates.models import CertificateType
from kitproof.qualifications.models import QualificationType


@pytest.mark.django_db
@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
@pytest.mark.usefixtures("release")
class TestUpgradedCertificates:
    def test_each_organisation_has_the_starter_types(self):
        assert CertificateType.unscoped.count() == 9 * Organisation.unscoped.count()

    def test_each_organisation_has_the_starter_qualification_types(self):
        assert QualificationType.unscoped.count() == 6 * Organisation.unscoped.count()

    def test_no_asset_gains_a_block(self):
        assert not Asset.unscoped.exclude(blocked_from=None).exists()
