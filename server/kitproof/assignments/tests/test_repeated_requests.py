from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import build_assignment_body, build_bulk_body, import_assets
from kitproof.workflows.assets import archive_asset
from tests.concurrency import run_concurrently


def post_bulk_request(tenant, body):
    return tenant.supervisor_client.post("/assignments/bulk", body)


def test_repeated_request_returns_the_stored_assignment(tenant):
    body = build_assignment_body(tenant, create_asset(tenant), clientId=str(uuid4()))
    tenant.supervisor_client.post("/assignments", body)

    response = tenant.supervisor_client.post("/assignments", body)

    assert (response.status_code, response.json()["id"]) == (200, body["clientId"])


def test_repeated_bulk_request_creates_nothing(tenant):
    body = build_bulk_body(tenant, import_assets(tenant, 2), clientId=str(uuid4()))
    post_bulk_request(tenant, body)

    post_bulk_request(tenant, body)

    assert tenant.staff.assignments.count() == 2


def test_repeated_bulk_request_succeeds_after_an_asset_is_archived(tenant):
    assets = import_assets(tenant, 2)
    body = build_bulk_body(tenant, assets, clientId=str(uuid4()))
    post_bulk_request(tenant, body)
    archive_asset(actor=tenant.admin, asset=assets[0])

    response = post_bulk_request(tenant, body)

    assert (response.status_code, response.json()) == (200, {"assignmentCount": 2})


def test_repeated_bulk_request_assigns_an_added_asset(tenant):
    assets, client_id = import_assets(tenant, 2), str(uuid4())
    post_bulk_request(tenant, build_bulk_body(tenant, assets[:1], clientId=client_id))

    post_bulk_request(tenant, build_bulk_body(tenant, assets, clientId=client_id))

    assert tenant.staff.assignments.count() == 2


def test_bulk_requests_without_client_id_are_independent(tenant):
    body = build_bulk_body(tenant, import_assets(tenant, 2))
    post_bulk_request(tenant, body)

    post_bulk_request(tenant, body)

    assert tenant.staff.assignments.count() == 4


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_bulk_requests_creates_assignments(tenant):
    body = build_bulk_body(tenant, import_assets(tenant, 2), clientId=str(uuid4()))

    responses = run_concurrently(lambda index: post_bulk_request(tenant, body), thread_count=3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
