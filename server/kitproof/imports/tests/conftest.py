import pytest

from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import send_file
from kitproof.verification.tests.factories import attest_row


@pytest.fixture
def tenant(tenant):
    tenant.site.name = "Leeds"
    tenant.site.save()
    attest_row(tenant.site)
    return tenant


@pytest.fixture
def worker(tenant):
    return tenant.create_user(name="Siân O'Neil", email="sian@example.com")


@pytest.fixture
def sam(tenant):
    return tenant.create_user(name="Sam Reed", email="sam@example.com")


@pytest.fixture
def import_shifts(tenant, worker):
    return lambda content, **options: send_file(tenant, "shifts", content, **options).json()


@pytest.fixture
def import_assets(tenant):
    defaults = {"templateId": create_template(tenant).id}
    return lambda content, **options: send_file(tenant, "assets", content, **defaults | options).json()


@pytest.fixture
def import_users(tenant):
    return lambda content, **options: send_file(tenant, "users", content, **options).json()
