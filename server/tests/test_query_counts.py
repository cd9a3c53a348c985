"""No operation issues a query for each row."""

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import build_bulk_body, create_assignment
from kitproof.certificates.tests.factories import create_certificate
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_inspection_body, create_inspection
from kitproof.inventory.tests.factories import build_stocktake_body, build_transfer_body
from kitproof.loans.tests.factories import create_loan, create_loan_request
from kitproof.shifts.tests.factories import create_shift
from tests.access import ANONYMOUS, load_access_cases, send_call
from tests.tenant import create_client

CASES = [case for case in load_access_cases() if case.minimum_role != ANONYMOUS]
READ_CASES = [case for case in CASES if case.operation.startswith("GET ")]
WRITE_CASES = [case for case in CASES if case not in READ_CASES]


def count_queries(send_request, *arguments):
    with CaptureQueriesContext(connection) as queries:
        response = send_request(*arguments)
        response.getvalue()
    assert 200 <= response.status_code < 300, response.content
    return len(queries)


def replace_users(tenant):
    """Some cases can be arranged only once for a user, or only for one without a loan."""
    tenant.admin = tenant.create_user(role="admin")
    tenant.staff = tenant.create_user()
    tenant.staff_client = create_client(tenant.staff)


def create_history(tenant, repeat_count):
    for _ in range(repeat_count):
        create_inspection(tenant, is_failed=True)
        for create_row in (create_assignment, create_loan, create_loan_request, create_shift):
            create_row(tenant)


@pytest.mark.parametrize("case", READ_CASES, ids=lambda case: case.operation)
def test_read_query_count_is_independent_of_row_count(tenant, case):
    def count_after_adding_rows(row_count):
        for _ in range(row_count):
            replace_users(tenant)
            call = case.build_call(tenant, tenant.admin)
        return count_queries(send_call, case, call, tenant.admin)

    assert count_after_adding_rows(1) == count_after_adding_rows(3)


@pytest.mark.parametrize("case", WRITE_CASES, ids=lambda case: case.operation)
def test_write_query_count_is_independent_of_history(tenant, case):
    def count_after_adding_history():
        create_history(tenant, 1)
        replace_users(tenant)
        with transaction.atomic():
            query_count = count_queries(send_call, case, case.build_call(tenant, tenant.admin), tenant.admin)
            # Some writes succeed only once.
            transaction.set_rollback(True)
        return query_count

    assert count_after_adding_history() == count_after_adding_history()


@pytest.mark.parametrize("is_delta", [False, True], ids=["full", "delta"])
def test_pull_query_count_is_independent_of_change_count(tenant, is_delta):
    cursor = tenant.supervisor_client.get("/sync?byScope=true").json()["cursor"] if is_delta else ""

    def count_after_adding_history(repeat_count):
        create_history(tenant, repeat_count)
        return count_queries(tenant.supervisor_client.get, "/sync", {"byScope": "true", "cursor": cursor})

    assert count_after_adding_history(1) == count_after_adding_history(3)


def test_inspection_query_count_is_independent_of_item_count(tenant):
    def count_for_items(item_count):
        template = create_template(tenant, [build_item() for _ in range(item_count)])
        body = build_inspection_body(create_asset(tenant, template), is_failed=True)
        return count_queries(tenant.staff_client.post, "/inspections", body)

    assert count_for_items(1) == count_for_items(10)


def test_bulk_assignment_query_count_is_independent_of_asset_count(tenant):
    def count_for_assets(asset_count):
        body = build_bulk_body(tenant, [create_asset(tenant) for _ in range(asset_count)])
        return count_queries(tenant.supervisor_client.post, "/assignments/bulk", body)

    assert count_for_assets(2) == count_for_assets(6)


@pytest.mark.parametrize(
    ("path", "build_body"), [("/transfers", build_transfer_body), ("/stocktakes", build_stocktake_body)]
)
def test_inventory_query_count_is_independent_of_asset_count(tenant, path, build_body):
    site = SiteFactory(organisation=tenant.organisation, time_zone="Asia/Dubai")

    def count_for_assets(asset_count):
        assets = [create_certificate(tenant).asset for _ in range(asset_count)]
        return count_queries(tenant.supervisor_client.post, path, build_body(assets, site))

    assert count_for_assets(2) == count_for_assets(6)
