import json

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import get_column_fields, get_counts, send_file
from tests.tenant import Tenant

SPARE_ASSET_CSV = "Name,Status\nSaw,Spare"
SPARE_IS_USABLE = json.dumps({"Spare": "usable"})


def get_meanings(result):
    return [item["meaning"] for item in result["statusValues"]]


def test_column_mapping_applies_to_a_corrected_file_with_moved_columns(import_assets):
    import_assets("Kit,Mark\nTruck,T1", columnMapping=json.dumps({"name": 0, "tag": 1}))

    assert get_counts(import_assets("Mark,Kit,Colour\nT1,Pallet truck,Red")) == (0, 1, 0)


def test_mapped_status_column_still_blocks_in_a_corrected_file(import_assets):
    import_assets("Name,Tag,Remark\nSaw,A1,", columnMapping=json.dumps({"status": "Remark"}))

    assert import_assets("Name,Tag,Remark\nTruck,T1,Broken")["blockedCount"] == 1


def test_status_mapping_applies_to_a_file_with_other_headers(import_assets):
    import_assets(SPARE_ASSET_CSV, statusMapping=SPARE_IS_USABLE)

    assert get_meanings(import_assets("Item,State\nDrill,SPARE")) == ["usable"]


def test_latest_meaning_of_a_status_applies(import_assets):
    import_assets(SPARE_ASSET_CSV, statusMapping=SPARE_IS_USABLE)
    import_assets("Item,State\nDrill,Spare", statusMapping=json.dumps({"Spare": "unusable"}))

    assert get_meanings(import_assets(SPARE_ASSET_CSV, dryRun=True)) == ["unusable"]


def test_meaning_of_yes_does_not_apply_under_another_header(import_assets):
    import_assets("Name,Tag,Make,In service\nSaw,A1,,Yes", statusMapping=json.dumps({"Yes": "usable"}))

    assert get_meanings(import_assets("Name,Tag,Make,Faulty\nDrill,A2,,Yes")) == ["unusable"]


def test_meaning_of_yes_applies_under_the_same_headers(import_assets):
    import_assets("Name,In service\nSaw,Yes", statusMapping=json.dumps({"Yes": "usable"}))

    assert get_meanings(import_assets("Name,In service\nDrill,Yes")) == ["usable"]


def test_ignored_status_column_is_read_in_a_file_with_other_headers(import_assets):
    import_assets("Name,Invoice,Status\nSaw,17,Paid", columnMapping=json.dumps({"status": None}))

    assert get_column_fields(import_assets("Item,Tag,Status\nDrill,A1,Broken")) == ["name", "tag", "status"]


def test_site_mapping_is_recalled(tenant, import_assets):
    site = SiteFactory(organisation=tenant.organisation, name="York Yard")
    import_assets("Name,Location\nSaw,York", siteMapping=json.dumps({"York": str(site.id)}))

    assert import_assets("Name,Location\nDrill,york")["preview"][0]["record"]["siteId"] == str(site.id)


def test_dry_run_stores_no_mapping(import_assets):
    import_assets(SPARE_ASSET_CSV, statusMapping=SPARE_IS_USABLE, dryRun=True)

    assert get_meanings(import_assets(SPARE_ASSET_CSV)) == ["unusable"]


def test_mapping_does_not_apply_to_another_organisation(import_assets):
    other_tenant = Tenant()
    import_assets(SPARE_ASSET_CSV, statusMapping=SPARE_IS_USABLE)

    response = send_file(other_tenant, "assets", SPARE_ASSET_CSV, templateId=create_template(other_tenant).id)

    assert get_meanings(response.json()) == ["unusable"]


def test_status_mapping_is_audited(tenant, import_assets):
    import_assets(SPARE_ASSET_CSV, statusMapping=SPARE_IS_USABLE)

    assert (
        "“spare”: Can be used" in tenant.admin_client.get("/audit-entries", {"entity": "importMapping"}).text
    )
