from uuid import uuid4

import pytest

from kitproof.assets.models import Asset
from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.models import Certificate
from kitproof.certificates.tests.factories import build_visit_body, get_day
from kitproof.certificates.tests.queries import get_status
from kitproof.issues.models import Issue
from kitproof.media.tests.factories import create_document
from kitproof.workflows.assets import insert_assets
from kitproof.writes.transaction import begin_write
from tests.test_query_counts import count_queries

DANGEROUS_DEFECTS = [{"description": "Cut webbing", "kind": "dangerous"}]


@pytest.fixture
def assets(tenant, category):
    return [create_asset(tenant, category_name=category.name) for _ in range(2)]


def post_visit(tenant, body):
    return tenant.supervisor_client.post("/certificate-visits", body)


def test_visit_certifies_every_asset(tenant, assets, certificate_type):
    response = post_visit(tenant, build_visit_body(assets, certificate_type))

    assert (response.status_code, response.json()["certificateCount"]) == (201, 2)
    assert [get_status(tenant, asset) for asset in assets] == ["available", "available"]


def test_exception_applies_only_to_its_asset(tenant, assets, certificate_type):
    body = build_visit_body(assets, certificate_type, reference="R-1")
    body["assets"][1] |= {"expiresOn": get_day(60), "reference": "R-2", "defects": DANGEROUS_DEFECTS}

    post_visit(tenant, body)

    certificates = Certificate.unscoped.order_by("reference").values_list("reference", "expires_on")
    assert list(certificates) == [("R-1", get_day(170)), ("R-2", get_day(60))]
    assert [get_status(tenant, asset) for asset in assets] == ["available", "out_of_service"]


def test_repeated_visit_stores_nothing_more(tenant, assets, certificate_type):
    body = build_visit_body(assets, certificate_type)
    body["assets"][0]["defects"] = DANGEROUS_DEFECTS
    post_visit(tenant, body)

    response = post_visit(tenant, body)

    assert (response.status_code, Certificate.unscoped.count(), Issue.unscoped.count()) == (200, 2, 1)


@pytest.mark.parametrize(
    ("exception", "expected_status"), [({"assetId": uuid4()}, 404), ({"expiresOn": "2001-01-01"}, 400)]
)
def test_one_invalid_asset_stores_nothing(tenant, assets, certificate_type, exception, expected_status):
    body = build_visit_body(assets, certificate_type)
    body["assets"][1] |= exception

    assert (post_visit(tenant, body).status_code, Certificate.unscoped.count()) == (expected_status, 0)


def test_repeated_asset_is_refused(tenant, asset, certificate_type):
    assert post_visit(tenant, build_visit_body([asset, asset], certificate_type)).status_code == 400


def test_visit_certifies_500_assets(tenant, asset, certificate_type):
    field_names = ["organisation", "site", "name", "category_name", "template", "interval_days"]
    assets = [Asset(**{name: getattr(asset, name) for name in field_names}) for _ in range(500)]
    with begin_write(tenant.supervisor) as write:
        insert_assets(write, assets)

    post_visit(tenant, build_visit_body(assets, certificate_type))

    assert Asset.unscoped.filter(status="available").count() == 500


def test_more_than_500_assets_are_refused(tenant, certificate_type):
    body = build_visit_body([], certificate_type) | {"assets": [{"assetId": uuid4()} for _ in range(501)]}

    assert post_visit(tenant, body).status_code == 400


def test_query_count_is_independent_of_asset_count(tenant, category, certificate_type):
    document_keys = [create_document(tenant.supervisor).id]

    def count_for_assets(asset_count):
        assets = [create_asset(tenant, category_name=category.name) for _ in range(asset_count)]
        body = build_visit_body(assets, certificate_type, documentKeys=document_keys)
        for item in body["assets"][::2]:
            item["defects"] = DANGEROUS_DEFECTS
        return count_queries(tenant.supervisor_client.post, "/certificate-visits", body)

    assert count_for_assets(2) == count_for_assets(8)
