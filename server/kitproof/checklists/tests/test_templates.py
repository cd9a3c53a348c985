import json

import pytest

from kitproof.checklists.services import STARTER_TEMPLATES_PATH
from kitproof.checklists.tests.factories import build_item, create_archived_template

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


def test_archived_template_cannot_be_edited(tenant):
    response = tenant.admin_client.patch(f"/templates/{create_archived_template(tenant).id}", {"name": "Saw"})

    assert response.json()["code"] == "template_archived"


def test_archived_template_can_be_restored(tenant):
    response = tenant.admin_client.post(f"/templates/{create_archived_template(tenant).id}/restore")

    assert response.json()["archivedAt"] is None


@pytest.mark.parametrize("keyword", ["alarm", "brake", "capacity plate", "emergency", "guard", "horn"])
def test_starter_item_about_a_safety_device_is_critical(keyword):
    items = [
        item for template in json.loads(STARTER_TEMPLATES_PATH.read_bytes()) for item in template["items"]
    ]

    assert {item["critical"] for item in items if keyword in item["label"].lower()} == {True}
