import pytest

from kitproof.checklists.tests.factories import build_item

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
