from uuid import uuid4

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.services import resolve_issue
from kitproof.workflows.issues import report_issue


def create_issue(tenant, asset=None, **overrides):
    fields = {"actor": tenant.staff, "severity": "critical", "description": "Guard is cracked"} | overrides
    return report_issue(client_id=uuid4(), asset=asset or create_asset(tenant), **fields)


def create_resolved_issue(tenant, asset):
    """Block `asset`, then return it to service."""
    return resolve_issue(actor=tenant.supervisor, issue=create_issue(tenant, asset), note="Guard replaced")


def build_issue_body(asset, **overrides):
    return {
        "clientId": str(uuid4()),
        "assetId": str(asset.id),
        "severity": "critical",
        "description": "Guard is cracked",
    } | overrides
