from django.utils import timezone

from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import create_loan
from kitproof.reports.tests.downloads import ALL_DATES
from tests.access import AccessCase, Call


def build_report_call(tenant, actor):
    create_inspection(tenant)
    return Call({"type": "inspections"}, query=ALL_DATES)


ACCESS_CASES = [
    AccessCase("GET /reports/{type}.csv", "supervisor", build_report_call),
    AccessCase("GET /reports/{type}.pdf", "supervisor", build_report_call),
    AccessCase("GET /reports/{type}.xlsx", "supervisor", build_report_call),
    AccessCase("GET /reports/{type}/count", "supervisor", build_report_call),
    AccessCase(
        "GET /assets/{id}/evidence.pdf",
        "supervisor",
        lambda tenant, actor: Call({"id": create_inspection(tenant).asset_id}, query=ALL_DATES),
    ),
    AccessCase(
        "GET /assets/{id}/state.pdf",
        "supervisor",
        lambda tenant, actor: Call(
            {"id": create_loan(tenant).asset_id}, query={"at": timezone.now().isoformat()}
        ),
    ),
    AccessCase(
        "GET /inspections/{id}/evidence.pdf",
        "staff",
        lambda tenant, actor: Call({"id": create_inspection(tenant, author=actor).id}),
    ),
    AccessCase(
        "GET /loans/{id}/evidence.pdf",
        "staff",
        lambda tenant, actor: Call({"id": create_loan(tenant, borrower_user=actor).id}),
    ),
]
