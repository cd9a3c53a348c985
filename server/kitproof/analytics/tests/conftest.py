import pytest

from kitproof.analytics.tests.history import NOW, register_asset, travel_to


@pytest.fixture(autouse=True)
def freeze_clock():
    with travel_to(NOW):
        yield


@pytest.fixture
def asset(tenant):
    return register_asset(tenant)
