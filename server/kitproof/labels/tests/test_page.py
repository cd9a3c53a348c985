from datetime import date
from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.workflows.assets import archive_asset

READINESS_LABELS = ["In date", "Check first", "Do not use"]


@pytest.fixture
def public_tenant(tenant):
    tenant.admin_client.patch("/organisation", {"isStatusPublic": True})
    return tenant


def get_page_text(client, asset_id):
    return client.get(f"/a/{asset_id}").content.decode()


def test_page_links_to_the_app(tenant, client):
    asset = create_asset(tenant)

    assert f'href="kitproof://assets/{asset.id}">Open in Kitproof' in get_page_text(client, asset.id)


def test_default_page_is_that_of_an_unknown_asset(public_tenant, other_tenant, client):
    asset_id, unknown_id = str(create_asset(other_tenant).id), str(uuid4())

    assert get_page_text(client, asset_id) == get_page_text(client, unknown_id).replace(unknown_id, asset_id)


@pytest.mark.parametrize(
    ("arrange_state", "expected_label"),
    [
        (create_inspection, "In date"),
        (lambda tenant, asset: None, "Check first"),
        (create_issue, "Do not use"),
        (lambda tenant, asset: archive_asset(actor=tenant.admin, asset=asset), "Do not use"),
    ],
)
def test_public_page_shows_the_readiness(public_tenant, client, arrange_state, expected_label):
    asset = create_asset(public_tenant)
    arrange_state(public_tenant, asset)

    text = get_page_text(client, asset.id)

    assert [label for label in READINESS_LABELS if label in text] == [expected_label]


@pytest.mark.parametrize(
    ("expires_on", "expected_text"),
    [(date(2020, 7, 1), "Expired 1 Jul 2020"), (date(2120, 7, 1), "Valid until 1 Jul 2120")],
)
def test_public_page_shows_certificate_dates(public_tenant, client, expires_on, expected_text):
    certificate = create_certificate(public_tenant, examined_on=date(2020, 1, 1), expires_on=expires_on)

    assert expected_text in get_page_text(client, certificate.asset_id)


def test_public_page_escapes_the_name(public_tenant, client):
    asset = create_asset(public_tenant, name="<b>Saw")

    assert "<h1>&lt;b&gt;Saw</h1>" in get_page_text(client, asset.id)


def test_public_page_names_no_user_or_site(public_tenant, client):
    asset = create_asset(public_tenant, location="Rack A")
    certificate, loan = create_certificate(public_tenant, asset), create_loan(public_tenant, asset)

    text = get_page_text(client, asset.id)

    names = [asset.site.name, "Rack A", certificate.examiner_name, loan.borrower_user.name, loan.author.name]
    assert [name for name in names if name in text] == []


def test_page_is_neither_cached_nor_indexed(tenant, client):
    headers = client.get(f"/a/{create_asset(tenant).id}").headers

    assert "no-store" in headers["Cache-Control"]
    assert headers["X-Robots-Tag"] == "noindex, nofollow"


def test_page_over_the_rate_limit_has_only_the_link(public_tenant, client, settings):
    settings.REDIS_KEY_PREFIX = f"test-{uuid4().hex}"
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"label_page_per_address": "1/hour"}
    asset = create_asset(public_tenant)
    client.get(f"/a/{asset.id}")

    response = client.get(f"/a/{asset.id}")

    assert response.status_code == 429
    assert "Open in Kitproof" in response.text
    assert asset.asset_tag not in response.text
