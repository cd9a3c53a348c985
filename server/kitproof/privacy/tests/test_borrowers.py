import json

from kitproof.accounts.tests.factories import create_borrower
from kitproof.audit_chain.models import AuditPayload
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.privacy.tests.factories import post_erasure


def create_past_loan(tenant, borrower):
    return create_returned_loan(tenant, create_loan(tenant, borrower_user=borrower), actor=tenant.supervisor)


def get_user(tenant, user):
    return tenant.admin_client.get(f"/users/{user.id}").json()


def test_export_holds_the_phone_and_loans_of_a_borrower(tenant):
    borrower = create_borrower(tenant, phone="07700 900123")
    loan = create_loan(tenant, borrower_user=borrower)

    export = json.loads(tenant.admin_client.get(f"/users/{borrower.id}/export").getvalue())

    assert export["user"]["phone"] == "07700 900123"
    assert [row["id"] for row in export["loans"]] == [str(loan.id)]


def test_erasure_clears_the_company_and_phone(tenant):
    borrower = create_borrower(tenant)

    post_erasure(tenant, borrower)

    user = get_user(tenant, borrower)
    assert (user["company"], user["phone"]) == ("", "")


def test_erasure_leaves_no_detail_of_a_borrower_in_the_audit_trail(tenant):
    borrower = create_borrower(tenant, name="Kofi Mensah", company="Pennine", phone="07700 900123")
    tenant.supervisor_client.patch(f"/borrowers/{borrower.id}", {"phone": "07700 900456"})

    post_erasure(tenant, borrower)

    assert not AuditPayload.unscoped.filter(content__regex="Mensah|Pennine|07700 900").exists()


def test_retention_erases_a_borrower_with_their_last_loan(tenant, advance_years):
    borrower = create_borrower(tenant)
    create_past_loan(tenant, borrower)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert get_user(tenant, borrower)["status"] == "erased"


def test_retention_keeps_a_borrower_with_a_retained_loan(tenant, advance_years):
    borrower = create_borrower(tenant)
    advance_years(7)
    create_past_loan(tenant, borrower)

    purge_organisation(tenant.organisation.id)

    assert get_user(tenant, borrower)["status"] == "no_sign_in"


def test_retention_preview_counts_only_borrowers(tenant, advance_years):
    create_borrower(tenant)
    advance_years(3)

    preview = tenant.admin_client.get("/organisation/retention-preview", {"retentionYears": 2}).json()

    assert preview["borrowerCount"] == 1
