import pytest

from kitproof.checklists.serializers import TemplateInputSerializer
from kitproof.checklists.starters import STARTER_TEMPLATES
from kitproof.checklists.tests.factories import build_item, create_archived_template, create_template

ITEM = build_item()


@pytest.mark.parametrize(
    "items",
    [[], [ITEM, ITEM], [build_item(type="number", min=5, max=1)], [build_item() for _ in range(201)]],
    ids=["empty", "duplicate id", "min above max", "201 items"],
)
def test_invalid_items_are_refused(tenant, items):
    assert tenant.admin_client.post("/templates", {"name": "Saw", "items": items}).status_code == 400


def test_new_template_is_version_one(tenant):
    body = tenant.admin_client.post("/templates", {"name": "Saw", "items": [ITEM]}).json()

    assert (body["version"], body["items"]) == (1, [ITEM])


def test_guidance_and_meter_are_stored(tenant):
    item = build_item(type="number", unit="h", isMeter=True, guidance="On the dash, with the key on.")

    assert tenant.admin_client.post("/templates", {"name": "Truck", "items": [item]}).json()["items"] == [
        item
    ]


@pytest.mark.parametrize(
    ("items", "expected_field"),
    [
        ([build_item(isMeter=True)], "items.0.isMeter"),
        ([build_item(type="number", isMeter=True) for _ in range(2)], "items.body"),
        ([build_item(guidance="x" * 2001)], "items.0.guidance"),
    ],
    ids=["meter that is not a number", "two meters", "long guidance"],
)
def test_invalid_meter_or_guidance_is_a_field_error(tenant, items, expected_field):
    response = tenant.admin_client.post("/templates", {"name": "Truck", "items": items})

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_unchanged_save_of_items_from_before_guidance_adds_no_version(tenant):
    earlier_item = {key: value for key, value in ITEM.items() if key not in ("guidance", "isMeter")}
    path = f"/templates/{create_template(tenant, [earlier_item]).id}"

    body = tenant.admin_client.patch(path, {"items": [earlier_item]}).json()

    assert (body["version"], body["items"]) == (1, [ITEM])


@pytest.mark.parametrize("starter", STARTER_TEMPLATES, ids=lambda starter: starter["name"])
def test_starter_template_is_valid_input(starter):
    items = [build_item(**item) for item in starter["items"]]

    assert TemplateInputSerializer(data=starter | {"items": items}).is_valid()


def test_archived_template_cannot_be_edited(tenant):
    response = tenant.admin_client.patch(f"/templates/{create_archived_template(tenant).id}", {"name": "Saw"})

    assert response.json()["code"] == "template_archived"


def test_archived_template_can_be_restored(tenant):
    response = tenant.admin_client.post(f"/templates/{create_archived_template(tenant).id}/restore")

    assert response.json()["archivedAt"] is None


@pytest.mark.parametrize("keyword", ["alarm", "brake", "capacity plate", "emergency", "guard", "horn"])
def test_starter_item_about_a_safety_device_is_critical(keyword):
    items = [item for template in STARTER_TEMPLATES for item in template["items"]]

    assert {item["critical"] for item in items if keyword in item["label"].lower()} == {True}
