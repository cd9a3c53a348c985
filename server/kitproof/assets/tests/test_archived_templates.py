from kitproof.assets.tests.factories import build_asset_body, create_asset
from kitproof.checklists.tests.factories import create_archived_template
from kitproof.workflows.assets import archive_asset
from kitproof.workflows.templates import archive_template


def test_template_of_asset_in_service_cannot_be_archived(tenant):
    response = tenant.admin_client.post(f"/templates/{create_asset(tenant).template_id}/archive")

    assert (response.status_code, response.json()["code"]) == (409, "template_in_use")


def test_template_of_archived_asset_can_be_archived(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))

    response = tenant.admin_client.post(f"/templates/{asset.template_id}/archive")

    assert response.json()["archivedAt"] is not None


def test_new_asset_cannot_use_archived_template(tenant):
    body = build_asset_body(tenant, templateId=str(create_archived_template(tenant).id))

    assert tenant.supervisor_client.post("/assets", body).json()["code"] == "template_archived"


def test_asset_cannot_change_to_archived_template(tenant):
    body = {"templateId": str(create_archived_template(tenant).id)}

    response = tenant.supervisor_client.patch(f"/assets/{create_asset(tenant).id}", body)

    assert response.json()["code"] == "template_archived"


def test_asset_with_archived_template_cannot_be_restored(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))
    archive_template(actor=tenant.admin, template=asset.template)

    assert tenant.supervisor_client.post(f"/assets/{asset.id}/restore").json()["code"] == "template_archived"
