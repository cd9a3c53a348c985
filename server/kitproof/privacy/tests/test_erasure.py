import re

import pytest
from django.db import connection

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_assignment
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.certificates.tests.factories import create_certificate
from kitproof.loans.tests.factories import create_loan, create_loan_request
from kitproof.privacy.tests.factories import (
    IDENTITY_PATTERN,
    create_data_request,
    create_user_with_history,
    post_erasure,
)
from kitproof.privacy.tests.references import list_user_foreign_keys
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.reports.tabular.exports import REPORT_CLASSES
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text
from kitproof.sync.tests.pulling import get_current_cursor, pull_changes, pull_records


@pytest.fixture
def user(tenant):
    return create_user_with_history(tenant)


def find_tables_with_identity():
    """Search the text of every column of every table."""
    table_names = []
    with connection.cursor() as cursor:
        for name in connection.introspection.table_names():
            cursor.execute(f'SELECT FROM "{name}" AS record WHERE record::text ~ %s', [IDENTITY_PATTERN])
            if cursor.rowcount:
                table_names.append(name)
    return table_names


def test_search_finds_identity_before_erasure(user):
    assert find_tables_with_identity() == [
        "accounts_user",
        "audit_auditpayload",
        "hr_hrconnection",
        "loans_loanrequest",
        "notifications_pushtoken",
        "privacy_datarequest",
        "shifts_shift",
    ]


def test_identity_is_in_no_table(tenant, user):
    post_erasure(tenant, user, note="Letter from Zofia Wrexley")

    assert find_tables_with_identity() == []


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_report_shows_replacement_name_only(tenant, user, report_type):
    create_certificate(tenant, actor=user)
    create_qualification(tenant, user=user)
    post_erasure(tenant, user)

    csv_text = str(download_csv_rows(tenant.admin_client, report_type))
    pdf_text = download_pdf_text(tenant.admin_client, f"/reports/{report_type}.pdf")
    assert re.findall(IDENTITY_PATTERN, csv_text + pdf_text) == []
    # The due lists name only active users, and the register only current borrowers.
    is_user_listed = not (report_type.endswith("-due") or report_type == "assets")
    assert ("Former user" in csv_text) == is_user_listed


def test_delta_pull_replaces_every_replicated_copy_of_identity(tenant, user):
    earlier_changes, cursor = pull_changes(tenant.admin_client)

    post_erasure(tenant, user)

    changes = earlier_changes + pull_changes(tenant.admin_client, cursor)[0]
    device_records = {(change["entity"], change["id"]): change["record"] for change in changes}
    assert re.findall(IDENTITY_PATTERN, str(device_records)) == []


def test_colleague_device_receives_replacement_name(tenant, user):
    cursor = get_current_cursor(tenant.staff_client)

    post_erasure(tenant, user)

    record = pull_records(tenant.staff_client, "user", cursor)[str(user.id)]
    assert re.fullmatch(r"Former user [0-9A-F]{4}", record["name"])


def test_only_retained_records_refer_to_erased_user(tenant, user):
    post_erasure(tenant, user)

    referring_models = {
        field.model.__name__
        for field in list_user_foreign_keys()
        if field.model._default_manager.filter(**{field.name: user}).exists()
    }
    assert referring_models == {
        "Annotation",
        "Assignment",
        "DataRequest",
        "Inspection",
        "Issue",
        "Loan",
        "LoanRequest",
        "LoanReturn",
        "Media",
        "Shift",
    }


def test_audit_chain_verifies(tenant, user):
    post_erasure(tenant, user)

    assert verify_audit_chain(tenant.organisation.id).is_chain_valid


def test_future_shift_is_deleted_and_past_shift_remains(tenant, user):
    past_shift = user.shifts.earliest("start")

    post_erasure(tenant, user)

    assert list(user.shifts.all()) == [past_shift]


def test_credentials_stop_working(tenant):
    client = tenant.staff_client

    post_erasure(tenant, tenant.staff)

    tenant.staff.refresh_from_db()
    assert (client.get("/me").status_code, tenant.staff.has_usable_password()) == (401, False)


def test_open_assignment_passes_to_responsible_team(tenant):
    team = TeamFactory(organisation=tenant.organisation)
    assignment = create_assignment(tenant, create_asset(tenant, responsible_team=team))

    post_erasure(tenant, tenant.staff)

    assignment.refresh_from_db()
    assert (assignment.status, assignment.assignee_user, assignment.team) == ("pending", None, team)


def test_open_loan_request_is_cancelled(tenant):
    loan_request = create_loan_request(tenant)

    post_erasure(tenant, tenant.staff)

    loan_request.refresh_from_db()
    assert loan_request.status == "cancelled"


def test_open_loan_refuses_erasure_and_changes_nothing(tenant):
    create_loan(tenant)
    client = tenant.staff_client

    response = post_erasure(tenant, tenant.staff)

    assert response.json()["code"] == "user_has_open_loans"
    assert [row["status"] for row in client.get("/data-requests").json()["results"]] == ["open"]


def test_open_access_request_refuses_erasure(tenant):
    create_data_request(tenant, kind="access")

    assert post_erasure(tenant, tenant.staff).json()["code"] == "access_request_open"


def test_last_admin_cannot_be_erased(tenant):
    assert post_erasure(tenant, tenant.admin).json()["code"] == "last_admin"


def test_erased_user_cannot_get_new_request(tenant):
    post_erasure(tenant, tenant.staff)

    response = tenant.admin_client.post("/data-requests", {"userId": str(tenant.staff.id)})

    assert response.json()["code"] == "user_erased"
