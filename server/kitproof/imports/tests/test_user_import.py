import pytest

from kitproof.accounts.models import PasswordLink, User
from kitproof.accounts.tasks import send_password_link
from kitproof.accounts.tests.factories import TeamFactory
from kitproof.audit_chain.models import AuditEntry
from kitproof.imports.tests.files import get_counts, get_errors, get_skipped_rows, list_values
from kitproof.imports.tests.user_files import get_user, list_unapplied_reasons

HEADER = "Name,Email,Role,Teams,Company,IPAF Expiry\n"
MEMBER_ROW = "Ola Nowak,Ola@Example.com,Supervisor,Yard; Nights,Aire Plant,14/03/2029\n"
BORROWER_ROW = "Dan Price,,,,Northside Roofing,\n"
CONTENT = HEADER + MEMBER_ROW + BORROWER_ROW


def test_row_with_an_address_becomes_an_invited_user(tenant, import_users):
    import_users(CONTENT)

    user = get_user(tenant, "Ola Nowak")
    assert (user["email"], user["role"], user["status"]) == ("ola@example.com", "supervisor", "invited")


def test_row_without_an_address_becomes_a_borrower(tenant, import_users):
    import_users(CONTENT)

    user = get_user(tenant, "Dan Price")
    assert (user["canSignIn"], user["company"]) == (False, "Northside Roofing")


def test_only_users_with_an_address_are_emailed(import_users, mailoutbox):
    import_users(CONTENT)

    for link in PasswordLink.objects.all():
        send_password_link(str(link.id))

    assert [message.to for message in mailoutbox] == [["ola@example.com"]]


def test_dry_run_counts_invitations_and_creates_none(import_users):
    result = import_users(CONTENT, dryRun=True)

    assert (result["invitationCount"], PasswordLink.objects.count()) == (1, 0)


def test_repeated_import_writes_nothing(import_users):
    import_users(CONTENT)
    entry_count = AuditEntry.unscoped.count()

    result = import_users(CONTENT)

    assert (get_counts(result), AuditEntry.unscoped.count()) == ((0, 0, 2), entry_count)


def test_refused_import_writes_nothing(import_users):
    entry_count = AuditEntry.unscoped.count()

    result = import_users(CONTENT + "Kofi Mensah,kofi at example.com")

    assert (get_errors(result), AuditEntry.unscoped.count()) == ([(4, "Email", "email_invalid")], entry_count)


def test_imported_records_pass_verification(tenant, import_users):
    import_users(CONTENT)

    mismatches = tenant.admin_client.get("/audit-entries/verify").json()["mismatches"]

    imported_ids = AuditEntry.unscoped.filter(action="imported").values_list("entity_id", flat=True)
    assert {item["entityId"] for item in mismatches}.isdisjoint(map(str, imported_ids))


def test_known_team_is_joined_and_unknown_team_is_created(tenant, import_users):
    TeamFactory(organisation=tenant.organisation, name="YARD")

    import_users(CONTENT)

    team_names_by_id = dict(list_values(tenant, "teams", "id", "name"))
    assert sorted(map(team_names_by_id.get, get_user(tenant, "Ola Nowak")["teamIds"])) == ["Nights", "YARD"]


def test_team_of_a_row_that_is_left_out_is_not_created(tenant, import_users):
    import_users(HEADER + MEMBER_ROW.replace("14/03", "44/03") + BORROWER_ROW, skipInvalidRows=True)

    assert list_values(tenant, "teams", "name") == []


def test_borrower_gets_no_role_or_team(import_users):
    result = import_users(f"{HEADER}Dan Price,N/A,Admin,Yard")

    assert list_unapplied_reasons(result) == ["email_required", "email_required"]


def test_hr_export_headers_are_matched(tenant, import_users):
    import_users("Manager Email,Surname,Forename,E-mail (work)\nboss@example.com,Nowak,Ola,ola@example.com")

    assert get_user(tenant, "Ola Nowak")["email"] == "ola@example.com"


def test_former_employee_is_skipped(import_users):
    result = import_users("Name,Email,Status\nOla Nowak,ola@example.com,Leaver")

    assert get_skipped_rows(result) == [(2, "former_employee")]


@pytest.mark.parametrize("footer", ["Printed 8 Jan 2027", "Page 1 of 2", "* agency staff", "Checked by: AM"])
def test_footer_does_not_become_a_borrower(import_users, footer):
    assert get_skipped_rows(import_users(CONTENT + footer)) == [(4, "heading")]


@pytest.mark.parametrize("heading", ["Night crew", "SUBCONTRACTORS", "Team B", "York Yard"])
def test_group_heading_does_not_become_a_borrower(import_users, heading):
    assert get_skipped_rows(import_users(f"{HEADER}{heading}\n{MEMBER_ROW}")) == [(2, "heading")]


def test_team_name_does_not_become_a_borrower(tenant, import_users):
    TeamFactory(organisation=tenant.organisation, name="Groundworks")

    assert get_skipped_rows(import_users(f"{HEADER}Groundworks\n{MEMBER_ROW}")) == [(2, "heading")]


def test_new_supervisor_is_named_in_the_preview(import_users):
    result = import_users(CONTENT, dryRun=True)

    assert [(user["name"], user["role"]) for user in result["elevatedUsers"]] == [("Ola Nowak", "supervisor")]


@pytest.mark.parametrize("job_title", ["Administrator", "Site manager", "Admin assistant"])
def test_job_title_gives_the_staff_role(tenant, import_users, job_title):
    import_users(CONTENT.replace("Supervisor", job_title))

    assert get_user(tenant, "Ola Nowak")["role"] == "staff"


@pytest.mark.parametrize(("options", "expected_role"), [({}, "staff"), ({"allowPromotions": True}, "admin")])
def test_promotion_needs_allow_promotions(tenant, sam, import_users, options, expected_role):
    import_users(f"{HEADER}{sam.name},{sam.email},Admin", **options)

    assert get_user(tenant, sam.name)["role"] == expected_role


def test_admin_is_not_demoted(tenant, import_users):
    result = import_users(f"{HEADER}{tenant.admin.name},{tenant.admin.email},Staff")

    assert (list_unapplied_reasons(result), User.unscoped.get(pk=tenant.admin.id).role) == (
        ["admin_kept"],
        "admin",
    )


def test_sample_file_imports_without_an_invitation(tenant, import_users):
    result = import_users(tenant.admin_client.get("/users/import/sample.csv").content)

    assert (get_counts(result), result["invitationCount"]) == ((1, 0, 1), 0)
