import pytest

from kitproof.assets.tests.factories import create_asset, create_category
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.audit_trail.changes import list_changes
from kitproof.audit_trail.tests.requests import list_csv_rows, list_entries
from kitproof.certificates.tests.factories import create_certificate_type, create_requiring_category
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.entities.audit_values import ValueContext

CONTEXT = ValueContext({"first": "Sam Patel", "second": "Sam Patel"}, "Europe/London")
GUARD_ITEM, CABLE_ITEM = build_item(), build_item(label="Cable", critical=False)


def describe_update(entity, key, before, after):
    [change] = list_changes(entity=entity, before={key: before}, after={key: after}, context=CONTEXT)
    return str(change)


@pytest.mark.parametrize(
    ("entity", "key", "before", "after", "expected_text"),
    [
        ("asset", "photoKeys", ["a"], ["b"], "Photos: 1 photo → 1 photo (1 replaced)"),
        ("asset", "photoKeys", ["a", "b"], ["b", "a"], "Photos: 2 photos → 2 photos (reordered)"),
        ("assignment", "assigneeUserId", "first", "second", "Assigned to: Sam Patel → Sam Patel (changed)"),
    ],
)
def test_different_values_never_have_the_same_text(entity, key, before, after, expected_text):
    assert describe_update(entity, key, before, after) == expected_text


@pytest.mark.parametrize(
    ("before", "after", "expected_text"),
    [
        ([GUARD_ITEM], [GUARD_ITEM, CABLE_ITEM], "Items added: Cable"),
        ([GUARD_ITEM, CABLE_ITEM], [GUARD_ITEM], "Items removed: Cable"),
    ],
)
def test_template_with_other_items_is_not_described_as_blank(before, after, expected_text):
    assert describe_update("template", "items", before, after) == expected_text


@pytest.mark.parametrize(
    ("before", "after", "expected_text"),
    [("", "S-1", "Serial number: None → S-1"), ("S-1", "", "Serial number: S-1 → None")],
)
def test_report_shows_a_blank_value(tenant, before, after, expected_text):
    asset = create_asset(tenant, serial=before)

    tenant.admin_client.patch(f"/assets/{asset.id}", {"serial": after})

    assert list_csv_rows(tenant.admin_client)[-1]["changes"] == expected_text


def test_certificate_requirement_names_its_type_and_date(tenant, time_machine):
    time_machine.move_to("2030-07-01T12:00Z")
    create_requiring_category(tenant, create_certificate_type(tenant))

    entry = list_entries(tenant.admin_client, entity="category")[0]

    assert "Thorough examination from 1 Jul 2030" in [change["after"] for change in entry["changes"]]


def test_default_schedule_names_its_template(tenant):
    category, template = create_category(tenant), create_template(tenant)
    schedule = {"templateId": template.id, "intervalCount": 7, "intervalUnit": "day"}

    tenant.admin_client.patch(f"/categories/{category.id}", {"schedules": [schedule]})

    [change] = list_entries(tenant.admin_client, entity="category")[0]["changes"]
    assert change["after"] == f"{template.name}, every 7 days"


def test_changed_interval_has_its_unit(tenant):
    asset = create_asset(tenant, interval_days=7)

    tenant.admin_client.patch(f"/assets/{asset.id}", {"intervalDays": 14})

    changes = list_entries(tenant.admin_client, entity="schedule")[0]["changes"]
    assert changes == [{"label": "Interval", "before": "every 7 days", "after": "every 14 days"}]


def test_only_a_replaced_assignee_is_described_as_reassigned(tenant):
    assignment = find_recurring_assignment(create_asset(tenant))

    for user in (tenant.staff, tenant.supervisor):
        tenant.admin_client.patch(f"/assignments/{assignment.id}", {"assigneeUserId": user.id})

    assert [entry["sentence"] for entry in list_entries(tenant.admin_client, entity="assignment")[:2]] == [
        f"{tenant.admin.name} reassigned a check of Circular saw (PT-001)",
        f"{tenant.admin.name} assigned a check of Circular saw (PT-001)",
    ]
