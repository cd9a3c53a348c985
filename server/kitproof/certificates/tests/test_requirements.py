from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tasks import scan_due_blocks
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
    get_day_start,
)
from kitproof.certificates.tests.queries import fetch_json, get_status, list_codes, list_urgent_titles
from kitproof.loans.tests.factories import create_loan


def patch_requirements(tenant, category, *requirements):
    return tenant.admin_client.patch(f"/categories/{category.id}", {"certificateRequirements": requirements})


def test_new_asset_in_a_requiring_category_is_blocked(tenant, asset):
    assert (get_status(tenant, asset), list_codes(tenant, asset)) == (
        "out_of_service",
        ["certificate_missing"],
    )


def test_expired_certificate_that_is_not_required_restricts_nothing(tenant):
    certificate = create_certificate(tenant, expires_on=get_day(-1))

    assert list_codes(tenant, certificate.asset) == []


def test_requirement_without_a_date_warns_the_holder_at_once(tenant, certificate_type):
    loan = create_loan(tenant)

    patch_requirements(tenant, loan.asset.category, {"certificateTypeId": certificate_type.id})

    assert list_urgent_titles(tenant.staff) == ["Do not use Circular saw"]


def test_future_requirement_is_advisory_within_the_period(tenant, certificate_type):
    category = create_requiring_category(tenant, certificate_type, required_from=get_day(20))
    asset = create_asset(tenant, category_name=category.name)

    assert list_codes(tenant, asset) == ["certificate_due"]
    assert list_codes(tenant, asset, until=get_day_start(19).isoformat()) == []


def test_future_requirement_warns_the_holder_on_its_date(tenant, certificate_type, time_machine):
    category = create_requiring_category(tenant, certificate_type, required_from=get_day(1))
    create_loan(tenant, create_asset(tenant, category_name=category.name))
    time_machine.move_to(get_day_start(1))

    scan_due_blocks()

    assert list_urgent_titles(tenant.staff) == ["Do not use Circular saw"]


def test_omitted_date_keeps_the_stored_one(tenant, certificate_type):
    category = create_requiring_category(tenant, certificate_type, required_from=get_day(20))

    response = patch_requirements(tenant, category, {"certificateTypeId": certificate_type.id})

    assert response.json()["certificateRequirements"][0]["requiredFrom"] == str(get_day(20))


def test_removing_the_requirement_unblocks_the_asset(tenant, asset, category):
    patch_requirements(tenant, category)

    assert get_status(tenant, asset) == "available"


def test_move_into_a_requiring_category_blocks_the_asset(tenant, category):
    response = tenant.supervisor_client.patch(
        f"/assets/{create_asset(tenant).id}", {"category": category.name}
    )

    assert response.json()["status"] == "out_of_service"


def test_merge_applies_the_requirement_to_the_assets_of_the_target(tenant, category):
    asset = create_asset(tenant)

    tenant.admin_client.post(f"/categories/{category.id}/merge", {"targetCategoryId": asset.category_id})

    assert list_codes(tenant, asset) == ["certificate_missing"]


def test_type_of_another_organisation_cannot_be_required(tenant, other_tenant, category):
    requirement = {"certificateTypeId": create_certificate_type(other_tenant).id}

    assert patch_requirements(tenant, category, requirement).status_code == 404


def test_requirement_without_a_type_is_refused(tenant, category):
    assert patch_requirements(tenant, category, {"requiredFrom": get_day(0)}).status_code == 400


def test_required_type_cannot_be_archived(tenant, certificate_type, category):
    response = tenant.supervisor_client.patch(
        f"/certificate-types/{certificate_type.id}", {"isArchived": True}
    )

    assert (response.status_code, response.json()["code"]) == (409, "certificate_type_required")


def test_renamed_type_reaches_the_asset(tenant, asset, certificate_type):
    tenant.supervisor_client.patch(f"/certificate-types/{certificate_type.id}", {"name": "LOLER"})

    assert fetch_json(tenant, f"/assets/{asset.id}")["certificates"][0]["typeName"] == "LOLER"
