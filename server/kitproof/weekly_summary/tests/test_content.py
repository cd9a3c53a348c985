from datetime import date

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import import_assets
from kitproof.audit_chain.printed_heads import format_printed_hash
from kitproof.audit_chain.selectors import get_chain_head
from kitproof.certificates.tests.factories import create_certificate
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.workflows.assets import archive_asset

EMPTY_TEXT = "Nothing is out of service or overdue"


@pytest.fixture
def receive_email(run_scan, mailoutbox):
    def run_scan_and_read():
        run_scan()
        return mailoutbox[0]

    return run_scan_and_read


def test_blocked_asset_is_listed_with_its_reason(tenant, asset, receive_email):
    create_issue(tenant, asset)

    assert "DO NOT USE (1)\n\nCircular saw (PT-001)\nOut of service" in receive_email().body


def test_archived_asset_is_not_listed(tenant, asset, receive_email):
    archive_asset(actor=tenant.admin, asset=create_asset(tenant))

    assert EMPTY_TEXT in receive_email().body


def test_overdue_assignment_is_listed(tenant, receive_email):
    create_asset(tenant)

    assert "OVERDUE CHECKS (1)\n\nCircular saw (PT-001)\nDue 29 Jun 2030, 23:59" in receive_email().body


def test_overdue_loan_is_listed(tenant, asset, receive_email):
    create_loan(tenant, asset)

    assert "OVERDUE LOANS (1)\n\nCircular saw (PT-001)\nDue back 29 Jun 2030" in receive_email().body


@pytest.mark.parametrize(
    ("expires_on", "expected_text"),
    [
        (date(2030, 6, 30), "Expired 30 Jun 2030 · Thorough examination"),
        (date(2030, 7, 31), "Expires 31 Jul 2030 · Thorough examination"),
        (date(2030, 8, 1), EMPTY_TEXT),
    ],
)
def test_certificate_is_listed_from_30_days_before_expiry(
    tenant, asset, receive_email, expires_on, expected_text
):
    create_certificate(tenant, asset, expires_on=expires_on)

    assert expected_text in receive_email().body


def test_qualification_is_listed_without_its_holder(tenant, asset, receive_email):
    create_qualification(tenant, expires_on=date(2030, 7, 5))

    assert "QUALIFICATIONS TO RENEW (1)\n\nIPAF PAL card\nExpires 5 Jul 2030\n" in receive_email().body


def test_long_section_counts_the_rows_that_it_omits(tenant, receive_email):
    import_assets(tenant, 25)

    assert "and 15 more in Kitproof" in receive_email().body


def test_other_organisation_is_not_listed(tenant, other_tenant, asset, run_scan, mailoutbox):
    create_issue(other_tenant)

    run_scan()

    [email] = [email for email in mailoutbox if email.to == [tenant.admin.email]]
    assert EMPTY_TEXT in email.body


def test_chain_head_is_printed(tenant, asset, receive_email):
    head = get_chain_head(tenant.organisation.id)

    assert f"entry {head.sequence}, fingerprint\n{format_printed_hash(head.hash)}" in receive_email().body


def test_names_are_escaped_in_html(tenant, receive_email):
    tenant.admin_client.patch(f"/sites/{tenant.site.id}", {"name": "<b>Yard"})
    tenant.admin_client.patch("/organisation", {"name": "<b>Firm"})
    create_asset(tenant, name="<b>Saw")

    [(html, _)] = receive_email().alternatives

    assert (html.count("&lt;b&gt;"), html.count("<b>")) == (3, 0)
