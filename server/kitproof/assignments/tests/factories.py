from datetime import timedelta

from django.utils import timezone

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.models import Asset
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.selectors import Assignee, get_open_assignments
from kitproof.assignments.services import create_assignments
from kitproof.checklists.tests.factories import create_template
from kitproof.verification.tests.factories import attest_row
from kitproof.workflows.assets import insert_assets
from kitproof.writes.transaction import begin_write


def create_assignment(tenant, asset=None, *, user=None, team=None, due_at=None, template=None):
    """By default the assignment is for `tenant.staff` and due in two days."""
    asset = asset or create_asset(tenant)
    [assignment] = create_assignments(
        actor=tenant.supervisor,
        template=template or asset.template,
        asset_ids=[asset.id],
        assignee=Assignee(team_id=team.id) if team else Assignee(user_id=(user or tenant.staff).id),
        due_at=due_at or timezone.now() + timedelta(days=2),
    )
    return assignment


def build_assignment_body(tenant, asset, **overrides):
    return {
        "templateId": str(asset.template_id),
        "assetId": str(asset.id),
        "assigneeUserId": str(tenant.staff.id),
        "dueAt": (timezone.now() + timedelta(days=2)).isoformat(),
    } | overrides


def build_bulk_body(tenant, assets, **overrides):
    body = build_assignment_body(tenant, assets[0], assetIds=[str(asset.id) for asset in assets])
    del body["assetId"]
    return body | overrides


def find_recurring_assignment(asset):
    return get_open_assignments(asset.organisation_id).filter(asset=asset, is_recurring=True).first()


def create_staff_team(tenant):
    """Return a new team whose only member is `tenant.staff`."""
    team = TeamFactory(organisation=tenant.organisation)
    tenant.staff.team_ids.append(team.id)
    tenant.staff.save()
    attest_row(tenant.staff)
    return team


def import_assets(tenant, asset_count, **overrides):
    fields = {"organisation": tenant.organisation, "site": tenant.site, "template": create_template(tenant)}
    assets = [Asset(name="Drill", interval_days=7, **fields, **overrides) for _ in range(asset_count)]
    with begin_write(tenant.admin) as write:
        insert_assets(write, assets)
    return assets
