from kitproof.assets.category_merging import MERGE_RULES, UNMERGED_FIELD_NAMES
from kitproof.assets.models import Category
from kitproof.assets.tests.factories import build_asset_body, create_asset, create_category
from kitproof.imports.tests.files import build_upload
from kitproof.sync.tests.pulling import get_current_cursor
from kitproof.verification.tests.requests import extract_mismatches


def list_category_names(tenant):
    return [category["name"] for category in tenant.staff_client.get("/categories").json()["results"]]


def get_asset(tenant, asset):
    return tenant.staff_client.get(f"/assets/{asset.id}").json()


def post_asset(tenant, category_name):
    return tenant.supervisor_client.post("/assets", build_asset_body(tenant, category=category_name)).json()


def rename_category(tenant, category, name):
    return tenant.supervisor_client.patch(f"/categories/{category.id}", {"name": name})


def merge_categories(tenant, source, target):
    return tenant.supervisor_client.post(f"/categories/{source.id}/merge", {"targetCategoryId": target.id})


def test_unknown_name_creates_a_category(tenant):
    post_asset(tenant, "Hoists")

    assert list_category_names(tenant) == ["Hoists"]


def test_name_matches_in_any_letter_case_and_spacing(tenant):
    category = create_category(tenant, "Lift trucks")

    body = post_asset(tenant, "LIFT  trucks")

    assert (body["category"], body["categoryId"]) == ("Lift trucks", str(category.id))


def test_category_of_another_organisation_is_not_matched(tenant, other_tenant):
    foreign_category = create_category(other_tenant, "Hoists")

    assert post_asset(tenant, "Hoists")["categoryId"] != str(foreign_category.id)


def test_blank_name_removes_the_category_of_an_asset(tenant):
    body = tenant.supervisor_client.patch(f"/assets/{create_asset(tenant).id}", {"category": ""}).json()

    assert (body["category"], body["categoryId"]) == ("", None)


def test_name_is_unique_in_any_letter_case(tenant):
    create_category(tenant, "Hoists")

    response = tenant.supervisor_client.post("/categories", {"name": "hoists"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (409, ["name"])


def test_rename_reaches_devices_on_each_asset(tenant):
    asset = create_asset(tenant)
    cursor = get_current_cursor(tenant.staff_client)

    rename_category(tenant, asset.category, "Site tools")

    changes = tenant.staff_client.get("/sync", {"cursor": cursor}).json()["changes"]
    assert [row["record"]["category"] for row in changes if row["entity"] == "asset"] == ["Site tools"]


def test_former_name_means_the_renamed_category(tenant):
    rename_category(tenant, create_category(tenant, "Forklifts"), "Lift trucks")

    assert post_asset(tenant, "forklifts")["category"] == "Lift trucks"


def test_new_category_can_take_a_former_name(tenant):
    rename_category(tenant, create_category(tenant, "Forklifts"), "Lift trucks")

    create_category(tenant, "Forklifts")

    assert post_asset(tenant, "Forklifts")["category"] == "Forklifts"


def test_merge_moves_every_asset_and_removes_the_source(tenant):
    assets = [create_asset(tenant, category_name="Forklifts") for _ in range(2)]
    tenant.supervisor_client.post(f"/assets/{assets[0].id}/archive")

    merge_categories(tenant, assets[0].category, create_category(tenant, "Lift trucks"))

    assert [get_asset(tenant, asset)["category"] for asset in assets] == ["Lift trucks"] * 2
    assert list_category_names(tenant) == ["Lift trucks"]


def test_import_with_a_merged_name_changes_nothing(tenant):
    asset = create_asset(tenant, name="Truck", asset_tag="FL-1", category_name="Forklifts")
    merge_categories(tenant, asset.category, create_category(tenant, "Lift trucks"))
    body = {"file": build_upload("Name,Tag,Category\nTruck,FL-1,Forklifts")}

    result = tenant.admin_client.post("/assets/import", body, format="multipart").json()

    assert (result["unchangedCount"], list_category_names(tenant)) == (1, ["Lift trucks"])


def test_category_cannot_be_merged_into_itself(tenant):
    category = create_category(tenant)

    assert list(merge_categories(tenant, category, category).json()["fieldErrors"]) == ["targetCategoryId"]


def test_every_field_has_a_merge_rule():
    assert {
        field.name for field in Category._meta.concrete_fields
    } - UNMERGED_FIELD_NAMES == MERGE_RULES.keys()


def test_records_verify_after_a_rename_and_a_merge(tenant):
    source, target = create_asset(tenant).category, create_asset(tenant, category_name="Saws").category
    rename_category(tenant, target, "Site tools")

    merge_categories(tenant, source, target)

    assert extract_mismatches(tenant.admin_client.get("/audit-entries/verify").json()) == []


def test_category_with_an_archived_asset_cannot_be_deleted(tenant):
    asset = create_asset(tenant)
    tenant.supervisor_client.post(f"/assets/{asset.id}/archive")

    response = tenant.supervisor_client.delete(f"/categories/{asset.category_id}")

    assert (response.status_code, response.json()["code"]) == (409, "category_in_use")


def test_category_with_only_deleted_assets_can_be_deleted(tenant):
    asset = create_asset(tenant)
    tenant.supervisor_client.delete(f"/assets/{asset.id}")

    tenant.supervisor_client.delete(f"/categories/{asset.category_id}")

    assert list_category_names(tenant) == []
