import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate_type, create_requiring_category


@pytest.fixture
def certificate_type(tenant):
    return create_certificate_type(tenant)


@pytest.fixture
def category(tenant, certificate_type):
    return create_requiring_category(tenant, certificate_type)


@pytest.fixture
def asset(tenant, category):
    """It requires `certificate_type` and has no certificate."""
    return create_asset(tenant, name="Scissor lift", category_name=category.name)
