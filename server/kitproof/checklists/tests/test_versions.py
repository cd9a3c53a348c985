import pytest

from kitproof.checklists.tests.factories import build_item, create_starter_template, create_template


def patch_template(tenant, template, **body):
    return tenant.admin_client.patch(f"/templates/{template.id}", body)


def test_edit_creates_next_version(tenant):
    template = create_template(tenant)
    items = [build_item(label="Blade is sharp"), *template.items]

    body = patch_template(tenant, template, items=items, version=1).json()

    assert (body["version"], body["name"], body["items"]) == (2, "Saw check", items)


def test_edit_leaves_previous_version_unchanged(tenant):
    item = build_item(label="Guard closes")
    template = create_template(tenant, [item])

    patch_template(tenant, template, items=[item | {"label": "Guard closes fully"}])

    labels = [version.items[0]["label"] for version in template.versions.order_by("version")]
    assert labels == ["Guard closes", "Guard closes fully"]


def test_stale_version_is_a_conflict(tenant):
    template = create_template(tenant)
    patch_template(tenant, template, name="First edit", version=1)

    response = patch_template(tenant, template, name="Second edit", version=1)

    assert (response.status_code, response.json()["code"]) == (409, "template_version_stale")


def test_edit_of_stale_version_is_not_saved(tenant):
    template = create_template(tenant)
    patch_template(tenant, template, name="First edit", version=1)

    patch_template(tenant, template, name="Second edit", version=1)

    template.refresh_from_db()
    assert template.name == "First edit"


def test_edit_without_version_is_unconditional(tenant):
    template = create_template(tenant)
    patch_template(tenant, template, name="First edit")

    assert patch_template(tenant, template, name="Second edit").json()["version"] == 3


def test_retried_edit_creates_one_version(tenant):
    template = create_template(tenant)
    patch_template(tenant, template, name="First edit", version=1)

    assert patch_template(tenant, template, name="First edit", version=1).json()["version"] == 2


def test_edit_applies_item_defaults(tenant):
    item = {"id": build_item()["id"], "label": "Pressure", "type": "number"}

    body = patch_template(tenant, create_template(tenant), items=[item]).json()

    defaults = {"critical": False, "min": None, "max": None, "unit": "", "isMeter": False, "guidance": ""}
    assert body["items"] == [item | defaults]


@pytest.mark.parametrize("items", [[], [{"label": "Guard closes"}]], ids=["empty", "incomplete item"])
def test_edit_with_invalid_items_is_refused(tenant, items):
    assert patch_template(tenant, create_template(tenant), items=items).status_code == 400


def test_edit_accepts_200_items(tenant):
    items = [build_item() for _ in range(200)]

    assert len(patch_template(tenant, create_template(tenant), items=items).json()["items"]) == 200


def test_edit_clears_needs_review(tenant):
    assert patch_template(tenant, create_starter_template(tenant), name="Ours").json()["needsReview"] is False


def test_review_clears_needs_review_without_new_version(tenant):
    body = tenant.admin_client.post(f"/templates/{create_starter_template(tenant).id}/review").json()

    assert (body["needsReview"], body["version"]) == (False, 1)
