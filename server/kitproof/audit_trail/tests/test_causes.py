import pytest

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.api_keys.services import create_api_key
from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.assignments.services import cancel_assignment
from kitproof.assignments.tests.factories import create_assignment
from kitproof.audit_chain.selectors import get_chain_head
from kitproof.audit_trail.tests.requests import list_csv_rows, list_entries
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue, create_resolved_issue
from kitproof.loans.tests.factories import build_write_off_body, create_loan, create_loan_request
from kitproof.workflows.assets import archive_asset


def write_off_asset(tenant, asset):
    loan = create_loan(tenant, asset)
    tenant.supervisor_client.post(f"/loans/{loan.id}/write-off", build_write_off_body())


def archive_requested_asset(tenant, asset):
    create_loan_request(tenant, asset)
    archive_asset(actor=tenant.admin, asset=asset)


def change_responsible_team(tenant, asset):
    team = TeamFactory(organisation=tenant.organisation)
    tenant.admin_client.patch(f"/assets/{asset.id}", {"responsibleTeamId": team.id})


def cancel_one_off_assignment(tenant, asset):
    cancel_assignment(actor=tenant.supervisor, assignment=create_assignment(tenant, asset))


def test_effect_names_kitproof_and_its_cause(tenant):
    create_issue(tenant)

    entry = list_entries(tenant.admin_client, entity="assignment")[0]

    assert entry["sentence"] == (
        f"Kitproof cancelled a check of Circular saw (PT-001) after {tenant.staff.name} reported an issue"
    )


@pytest.mark.parametrize(
    ("change_asset", "expected_actions"),
    [
        (create_inspection, {"inspection submitted"}),
        (create_resolved_issue, {"issue created", "issue resolved"}),
        (create_missing_report, {"missingReport created"}),
        (write_off_asset, {"loan lent", "loan written_off"}),
        (archive_requested_asset, {"loanRequest requested", "asset archived"}),
        (change_responsible_team, {"asset updated"}),
        (cancel_one_off_assignment, {"assignment created", "assignment cancelled"}),
    ],
)
def test_only_requested_actions_are_attributed_to_a_user(tenant, change_asset, expected_actions):
    asset = create_asset(tenant)
    head = get_chain_head(tenant.organisation.id)

    change_asset(tenant, asset)

    assert {
        f"{entry['entity']} {entry['action']}"
        for entry in list_entries(tenant.admin_client)
        if entry["sequence"] > head.sequence and not entry["isAutomatic"] and entry["entity"] != "media"
    } == expected_actions


def test_key_that_a_demotion_revokes_is_an_effect(tenant):
    other_admin = tenant.create_user(role="admin")
    create_api_key(actor=other_admin, name="Power BI")

    tenant.admin_client.patch(f"/users/{other_admin.id}", {"role": "staff"})

    assert list_entries(tenant.admin_client, entity="apiKey")[0]["sentence"] == (
        f"Kitproof revoked the API key “Power BI” after {tenant.admin.name} edited an account"
    )


def test_report_has_kitproof_as_the_user_of_an_effect(tenant):
    create_issue(tenant)

    [row] = [row for row in list_csv_rows(tenant.admin_client) if row["action"] == "cancelled"]

    assert row["user"] == "Kitproof"
