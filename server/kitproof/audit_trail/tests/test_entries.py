import json
import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import SiteFactory, TeamFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.audit_chain.models import AuditPayload
from kitproof.audit_trail.tests.requests import list_entries
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import (
    build_condition,
    create_approved_request,
    create_conflicting_loan,
    create_returned_loan,
)
from kitproof.privacy.tests.factories import create_data_request
from kitproof.writes.transaction import begin_system_write
from tests.tenant import create_client

# A UUID, an ISO time, a snake_case or camelCase name, JSON, or an id that was not resolved.
TECHNICAL_TEXT_PATTERN = re.compile(r"[0-9a-f]{8}-|\dT\d|_|[a-z][A-Z]|[{\[]|no longer on record")


def test_update_has_a_sentence_and_named_values(tenant):
    asset = create_asset(tenant, asset_tag="PT-008")
    site = SiteFactory(organisation=tenant.organisation, name="York Yard")
    tenant.admin_client.patch(f"/assets/{asset.id}", {"siteId": site.id})

    entry = list_entries(tenant.admin_client, entity="asset")[0]

    assert entry["sentence"] == f"{tenant.admin.name} changed Circular saw (PT-008)"
    assert entry["changes"] == [{"label": "Site", "before": tenant.site.name, "after": "York Yard"}]


def test_no_technical_text_reaches_the_reader(tenant):
    create_inspection(tenant, is_failed=True, lat=50, locationReason="At the repair shop")
    create_returned_loan(tenant)
    create_conflicting_loan(tenant)
    create_approved_request(tenant)

    entries = list_entries(tenant.admin_client)

    texts = [entry["sentence"] for entry in entries]
    texts += [text for entry in entries for change in entry["changes"] for text in change.values() if text]
    assert [text for text in texts if TECHNICAL_TEXT_PATTERN.search(text)] == []


def test_template_edit_lists_only_the_items_that_changed(tenant):
    kept_item, edited_item = build_item(), build_item(label="Cable", critical=False)
    template = create_template(tenant, [kept_item, edited_item])
    tenant.admin_client.patch(
        f"/templates/{template.id}", {"items": [kept_item, edited_item | {"critical": True}]}
    )

    entry = list_entries(tenant.admin_client, entity="template")[0]

    assert {"label": "Items", "before": "Cable", "after": "Cable (critical)"} in entry["changes"]


def test_deleted_record_keeps_its_name(tenant):
    team = TeamFactory(organisation=tenant.organisation, name="Night {shift}")
    tenant.admin_client.delete(f"/teams/{team.id}")

    [entry] = list_entries(tenant.admin_client)

    assert entry["sentence"] == f"{tenant.admin.name} deleted the team Night {{shift}}"


def test_unlisted_action_and_key_are_readable(tenant):
    with begin_system_write(tenant.organisation.id) as write:
        write.audit_action(tenant.site, "signed_off", after={"gateCount": 2, "surveyId": tenant.site.id})

    [entry] = list_entries(tenant.admin_client)

    assert entry["sentence"] == f"Kitproof signed off the site {tenant.site.name}"
    assert entry["changes"] == [{"label": "Gate count", "before": None, "after": "2"}]


def test_erased_payload_is_marked(tenant):
    create_asset(tenant)
    AuditPayload.unscoped.all().delete()

    [entry] = list_entries(tenant.admin_client, entity="asset")

    assert (entry["isErased"], entry["changes"]) == (True, [])


def test_staff_do_not_receive_coordinates(tenant):
    inspection = create_inspection(tenant)

    [entry] = list_entries(create_client(tenant.create_user()), entityId=inspection.id)

    assert entry["after"].keys() & {"result", "lat", "lng", "accuracyM", "distanceM"} == {"result"}
    assert {change["label"] for change in entry["changes"]} & {"Result", "Latitude"} == {"Result"}


def test_asset_entries_do_not_name_the_borrower_to_staff(tenant):
    create_returned_loan(tenant, return_condition=build_condition(3))

    response = create_client(tenant.create_user()).get("/audit-entries")

    assert [text for text in (tenant.staff.name, str(tenant.staff.id)) if text in response.text] == []


def test_staff_cannot_find_the_loans_of_a_colleague_by_actor(tenant):
    create_returned_loan(tenant)

    assert list_entries(create_client(tenant.create_user()), actorId=tenant.staff.id) == []


def test_supervisor_sees_who_caused_a_status_change(tenant):
    create_returned_loan(tenant)

    [entry] = list_entries(tenant.supervisor_client, entity="asset", actorId=tenant.staff.id)

    assert entry["sentence"] == (
        f"Kitproof changed the status of Circular saw (PT-001) after {tenant.staff.name} recorded a return"
    )


@pytest.mark.parametrize(
    ("role", "expected_entities"),
    [
        ("staff", {"issue"}),
        ("supervisor", {"issue", "assignment"}),
        ("admin", {"issue", "assignment", "dataRequest"}),
    ],
)
def test_role_decides_the_visible_entities(tenant, role, expected_entities):
    create_inspection(tenant, is_failed=True)
    create_data_request(tenant)

    entries = list_entries(
        getattr(tenant, f"{role}_client"), entity="issue,assignment,dataRequest,notification"
    )

    assert {entry["entity"] for entry in entries} == expected_entities


def test_notification_is_audited_without_its_text(tenant):
    create_inspection(tenant, is_failed=True)

    payload = AuditPayload.unscoped.filter(entry__entity="notification").first()

    assert json.loads(payload.content)["after"].keys() & {"kind", "title", "body"} == {"kind"}


def test_period_pages_through_entries_with_equal_times(tenant, time_machine):
    time_machine.move_to("2030-07-01T12:00Z", tick=False)
    with begin_system_write(tenant.organisation.id) as write:
        for _ in range(3):
            write.audit_action(tenant.site, "updated")
    first_page = tenant.admin_client.get("/audit-entries", {"endDate": "2030-07-01", "pageSize": 2}).json()

    second_page = tenant.admin_client.get(first_page["next"]).json()

    assert [entry["sequence"] for entry in first_page["results"] + second_page["results"]] == [3, 2, 1]


def test_period_uses_the_zone_of_the_site_or_the_default_zone(tenant, time_machine):
    site = SiteFactory(organisation=tenant.organisation, time_zone="America/New_York")
    time_machine.move_to("2030-07-01T23:30Z")
    with begin_system_write(tenant.organisation.id) as write:
        write.audit_action(site, "updated")
        write.audit_action(tenant.organisation, "updated")

    entries = list_entries(tenant.admin_client, startDate="2030-07-02", endDate="2030-07-02")

    assert [entry["entity"] for entry in entries] == ["organisation"]


def test_query_count_is_independent_of_entry_count(tenant, django_assert_num_queries):
    client = tenant.admin_client
    create_returned_loan(tenant)
    with CaptureQueriesContext(connection) as queries:
        list_entries(client)
    query_count = len(queries)
    create_returned_loan(tenant)

    with django_assert_num_queries(query_count):
        list_entries(client)
