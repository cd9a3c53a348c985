import csv
from io import StringIO

from kitproof.assets.tests.factories import create_asset
from kitproof.inventory.tests.factories import build_stocktake_body, create_stocktake, create_transfer
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.workflows.assets import archive_asset


def post_stocktake(tenant, body):
    return tenant.staff_client.post("/stocktakes", body).json()


def extract_result(stocktake):
    return stocktake["foundCount"], stocktake["missingAssetIds"], stocktake["unexpectedAssetIds"]


def test_stocktake_reports_found_missing_and_unexpected_assets(tenant, other_site):
    found, missing, unexpected = (
        create_asset(tenant),
        create_asset(tenant),
        create_asset(tenant, site=other_site),
    )

    stocktake = post_stocktake(tenant, build_stocktake_body([found, found, unexpected], tenant.site))

    assert extract_result(stocktake) == (1, [str(missing.id)], [str(unexpected.id)])


def test_stocktake_neither_moves_nor_blocks_an_asset(tenant, other_site):
    missing, unexpected = create_asset(tenant), create_asset(tenant, site=other_site)

    post_stocktake(tenant, build_stocktake_body([unexpected], tenant.site))

    missing.refresh_from_db()
    unexpected.refresh_from_db()
    assert (missing.status, unexpected.site) == ("available", other_site)


def test_asset_on_loan_is_not_expected(tenant):
    create_loan(tenant)

    stocktake = post_stocktake(tenant, build_stocktake_body([], tenant.site))

    assert (stocktake["missingAssetIds"], stocktake["onLoanCount"]) == ([], 1)


def test_archived_asset_appears_only_if_scanned(tenant):
    scanned, _ = (archive_asset(actor=tenant.admin, asset=create_asset(tenant)) for _ in range(2))

    stocktake = post_stocktake(tenant, build_stocktake_body([scanned], tenant.site))

    assert extract_result(stocktake) == (0, [], [str(scanned.id)])


def test_location_limits_the_count_in_any_letter_case(tenant):
    missing, unexpected, _ = (create_asset(tenant, location=name) for name in ["rack  a", "Rack B", ""])

    stocktake = post_stocktake(tenant, build_stocktake_body([unexpected], tenant.site, location="Rack A"))

    assert extract_result(stocktake) == (0, [str(missing.id)], [str(unexpected.id)])


def test_repeat_returns_the_stored_result(tenant):
    body = build_stocktake_body([create_asset(tenant)], tenant.site)
    stocktake = post_stocktake(tenant, body)
    create_asset(tenant)

    response = tenant.staff_client.post("/stocktakes", body)

    assert (response.status_code, response.json()) == (200, stocktake)


def test_late_stocktake_does_not_expect_assets_that_arrived_after_it(tenant, other_site):
    loan, moved_asset = create_loan(tenant), create_asset(tenant, site=other_site)
    late_body = build_stocktake_body([], tenant.site, recordedOffline=True)
    create_returned_loan(tenant, loan)
    create_transfer(tenant, moved_asset, site=tenant.site)
    create_asset(tenant)

    assert extract_result(post_stocktake(tenant, late_body)) == (0, [], [])


def test_late_stocktake_finds_an_asset_that_has_left_since(tenant, other_site):
    asset = create_asset(tenant)
    late_body = build_stocktake_body([asset], tenant.site, recordedOffline=True)
    create_transfer(tenant, asset, site=other_site)

    assert extract_result(post_stocktake(tenant, late_body)) == (1, [], [])


def test_staff_list_only_their_own_stocktakes(tenant):
    stocktake = create_stocktake(tenant, tenant.staff)
    create_stocktake(tenant, tenant.supervisor)

    rows = tenant.staff_client.get("/stocktakes").json()["results"]

    assert [row["id"] for row in rows] == [str(stocktake.id)]


def test_list_has_the_counts(tenant):
    create_stocktake(tenant)

    [row] = tenant.supervisor_client.get("/stocktakes").json()["results"]

    assert (row["foundCount"], row["missingCount"], row["unexpectedCount"]) == (1, 0, 0)


def download_rows(tenant, stocktake):
    response = tenant.supervisor_client.get(f"/stocktakes/{stocktake['id']}.csv")
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


def test_export_lists_each_asset_with_its_result(tenant, other_site):
    scanned = [create_asset(tenant, asset_tag="A"), create_asset(tenant, asset_tag="B", site=other_site)]
    create_asset(tenant, asset_tag="C")
    create_loan(tenant, create_asset(tenant, asset_tag="D"))

    rows = download_rows(tenant, post_stocktake(tenant, build_stocktake_body(scanned, tenant.site)))

    assert [(row["result"], row["asset_tag"]) for row in rows] == [
        ("not_found", "C"),
        ("unexpected", "B"),
        ("on_loan", "D"),
        ("found", "A"),
    ]


def test_export_keeps_a_formula_as_text(tenant):
    create_asset(tenant, name="=1+1")

    [row] = download_rows(tenant, post_stocktake(tenant, build_stocktake_body([], tenant.site)))

    assert row["asset_name"] == "'=1+1"
