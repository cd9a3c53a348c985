"""Nothing that happens in November changes a figure for October."""

from datetime import date
from types import SimpleNamespace
from uuid import uuid4

import pytest

from kitproof.accounts.teams import update_team
from kitproof.accounts.tests.factories import SiteFactory
from kitproof.analytics.tests.history import (
    fetch_json,
    parse_time,
    record_assignment,
    record_inspection,
    record_issue,
    record_loan,
    record_write_off,
    register_asset,
    travel_to,
)
from kitproof.assignments.selectors import Assignee
from kitproof.assignments.services import cancel_assignment, update_assignment
from kitproof.assignments.tests.factories import create_staff_team
from kitproof.certificates.defects import Defect
from kitproof.certificates.tests.factories import create_certificate
from kitproof.inspections.tests.factories import create_inspection
from kitproof.inventory.transfers import transfer_assets
from kitproof.issues.models import Issue
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_returned_loan
from kitproof.workflows.assets import archive_asset, restore_asset, update_asset
from kitproof.workflows.bulk_assets import archive_assets, edit_assets
from kitproof.workflows.users import update_user


@pytest.fixture
def october(tenant):
    """`assets` are one with a missed recurring check, one with a blocking issue and one with a defect."""
    team = create_staff_team(tenant)
    assets = [register_asset(tenant, responsible_team=team, interval_days=7) for _ in range(3)]
    record_loan(tenant, assets[0], "2026-10-05 08:00", "2026-10-06 08:00")
    record_inspection(tenant, assets[0], "2026-10-10 09:00")
    record_issue(tenant, assets[1], "2026-10-20 09:00")
    archived_asset = register_asset(tenant, responsible_team=team)
    record_issue(tenant, archived_asset, "2026-10-10 09:00")
    with travel_to("2026-10-15 09:00"):
        create_certificate(tenant, assets[2], defects=[Defect("Worn chain", "timed", date(2026, 10, 20))])
        archive_asset(actor=tenant.admin, asset=archived_asset)
    return SimpleNamespace(
        team=team,
        other_site=SiteFactory(organisation=tenant.organisation, time_zone="Europe/Warsaw"),
        assets=assets,
        asset_ids=[asset.id for asset in assets],
        archived_asset=archived_asset,
        # In Warsaw, this is in November.
        missed_assignment=record_assignment(tenant, "2026-10-31 23:30", asset=assets[0]),
        lost_loan=record_write_off(tenant, "2026-10-15 09:00", "lost"),
    )


def report_critical_issue(tenant, october):
    create_issue(tenant, october.assets[0])


def resolve_issues(tenant, october):
    for issue in Issue.get_visible_rows(tenant.admin):
        resolve_issue(actor=tenant.admin, issue=issue, note="Repaired")


def complete_missed_assignments(tenant, october):
    create_inspection(tenant, october.assets[0], author=tenant.supervisor)


def cancel_missed_assignment(tenant, october):
    cancel_assignment(actor=tenant.admin, assignment=october.missed_assignment)


def reassign_missed_assignment(tenant, october):
    update_assignment(
        actor=tenant.admin, assignment=october.missed_assignment, assignee=Assignee(tenant.admin.id)
    )


def reschedule_missed_assignment(tenant, october):
    update_assignment(
        actor=tenant.admin, assignment=october.missed_assignment, due_at=parse_time("2026-11-20 09:00")
    )


def shorten_intervals(tenant, october):
    edit_assets(actor=tenant.admin, asset_ids=october.asset_ids, interval_days=1)


def lengthen_intervals(tenant, october):
    edit_assets(actor=tenant.admin, asset_ids=october.asset_ids, interval_days=365)


def clear_responsible_team(tenant, october):
    edit_assets(actor=tenant.admin, asset_ids=october.asset_ids, responsible_team=None)


def archive_all_assets(tenant, october):
    archive_assets(actor=tenant.admin, asset_ids=october.asset_ids)


def restore_archived_asset(tenant, october):
    restore_asset(actor=tenant.admin, asset=october.archived_asset)


def transfer_to_other_site(tenant, october):
    transfer_assets(
        actor=tenant.admin, client_id=uuid4(), asset_ids=october.asset_ids, site=october.other_site
    )


def edit_asset_site(tenant, october):
    update_asset(actor=tenant.admin, asset=october.assets[2], site=october.other_site)


def replace_team_members(tenant, october):
    update_team(actor=tenant.admin, team=october.team, member_ids=[tenant.supervisor.id])


def deactivate_assignee(tenant, october):
    update_user(actor=tenant.admin, user=tenant.staff, is_active=False)


def return_lost_loan(tenant, october):
    create_returned_loan(tenant, october.lost_loan, recorded_offline=True)


def fetch_period_metrics(tenant, october):
    """`compliance` is left out, because it describes the present."""
    return [
        fetch_json(tenant, path, **query) | {"compliance": None}
        for path in ("/performance", "/analytics")
        for query in ({"siteId": tenant.site.id}, {"teamId": october.team.id})
    ]


@pytest.mark.parametrize(
    "apply_later_event",
    [
        report_critical_issue,
        resolve_issues,
        complete_missed_assignments,
        cancel_missed_assignment,
        reassign_missed_assignment,
        reschedule_missed_assignment,
        shorten_intervals,
        lengthen_intervals,
        clear_responsible_team,
        archive_all_assets,
        restore_archived_asset,
        transfer_to_other_site,
        edit_asset_site,
        replace_team_members,
        deactivate_assignee,
        return_lost_loan,
    ],
)
def test_later_event_changes_no_metric(tenant, october, apply_later_event):
    expected_metrics = fetch_period_metrics(tenant, october)

    apply_later_event(tenant, october)

    assert fetch_period_metrics(tenant, october) == expected_metrics


def test_late_offline_inspection_completes_an_assignment_of_its_period(tenant, asset):
    assignment = record_assignment(tenant, "2026-10-12 16:00", asset=asset)
    device_time = "2026-10-12T09:00Z"

    create_inspection(
        tenant,
        asset,
        assignmentId=assignment.id,
        startedAt=device_time,
        submittedAt=device_time,
        recordedOffline=True,
    )

    assert fetch_json(tenant, "/performance")["total"]["onTimeCount"] == 1
