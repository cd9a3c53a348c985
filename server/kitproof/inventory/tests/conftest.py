import pytest

from kitproof.accounts.tests.factories import SiteFactory


@pytest.fixture
def other_site(tenant):
    return SiteFactory(organisation=tenant.organisation, name="York Yard")
