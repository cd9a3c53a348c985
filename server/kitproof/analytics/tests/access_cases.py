from datetime import timedelta

from django.utils import timezone

from kitproof.assignments.tests.factories import create_assignment, create_staff_team
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import create_returned_loan
from tests.access import AccessCase, Call, build_detail_call


def build_period_call(tenant, actor):
    create_assignment(tenant, team=create_staff_team(tenant))
    create_inspection(tenant, create_returned_loan(tenant).asset, is_failed=True)
    today = timezone.localdate()
    return Call(
        query={"startDate": str(today - timedelta(days=7)), "endDate": str(today + timedelta(days=7))}
    )


ACCESS_CASES = [
    AccessCase("GET /performance", "supervisor", build_period_call),
    AccessCase("GET /analytics", "supervisor", build_period_call),
    AccessCase("GET /analytics/assets", "supervisor", build_period_call),
    AccessCase("GET /analytics/assignments", "supervisor", build_period_call),
    AccessCase("GET /analytics/idle-assets", "supervisor", build_period_call),
    AccessCase("GET /analytics/inspections", "supervisor", build_period_call),
    AccessCase("GET /analytics/loans", "supervisor", build_period_call),
    AccessCase("GET /analytics/outages", "supervisor", build_period_call),
    AccessCase("GET /analytics/resolved-issues", "supervisor", build_period_call),
    AccessCase("GET /analytics/sites", "supervisor", build_period_call),
    AccessCase("GET /analytics/write-offs", "supervisor", build_period_call),
    AccessCase(
        "GET /assets/{id}/lifecycle",
        "staff",
        build_detail_call(lambda tenant: create_returned_loan(tenant).asset),
    ),
]
