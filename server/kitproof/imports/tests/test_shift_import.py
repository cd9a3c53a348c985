from datetime import UTC, datetime

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.audit_chain.models import AuditEntry
from kitproof.imports.tests.files import get_counts, get_errors, list_values
from kitproof.shifts.tests.factories import create_shift

HEADER = "Email,Site,Start,End\n"
ROW = "sian@example.com,Leeds,08/01/2027 07:00,08/01/2027 15:30\n"
TEAMS_HEADER = "Member,Work Email,Group,Start Date,Start Time,End Date,End Time\n"


@pytest.mark.parametrize(
    ("start", "end", "expected_period"),
    [
        ("2027-01-08 22:00", "06:00", ("2027-01-08T22:00:00Z", "2027-01-09T06:00:00Z")),
        ("2027-01-08 22:00", "2027-01-08 06:00", ("2027-01-08T22:00:00Z", "2027-01-09T06:00:00Z")),
        ("2027-03-27 22:00", "06:00", ("2027-03-27T22:00:00Z", "2027-03-28T05:00:00Z")),
        ("2027-10-30 22:00", "06:00", ("2027-10-30T21:00:00Z", "2027-10-31T06:00:00Z")),
        ("2027-03-28 01:30", "09:00", ("2027-03-28T01:30:00Z", "2027-03-28T08:00:00Z")),
        ("2027-10-31 01:30", "09:00", ("2027-10-31T00:30:00Z", "2027-10-31T09:00:00Z")),
        ("2027-07-01T07:00:00Z", "2027-07-01T17:00+02:00", ("2027-07-01T07:00:00Z", "2027-07-01T15:00:00Z")),
    ],
    ids=["overnight", "same-date", "spring", "autumn", "skipped-time", "repeated-time", "offsets"],
)
def test_period_is_converted_to_instants(tenant, import_shifts, start, end, expected_period):
    import_shifts(f"{HEADER}sian@example.com,Leeds,{start},{end}")

    assert list_values(tenant, "shifts", "start", "end") == [expected_period]


def test_header_that_names_utc_overrides_the_sites_time_zone(tenant, import_shifts):
    import_shifts("Email,Start (UTC),End (UTC)\nsian@example.com,2027-07-01 07:00,2027-07-01 15:00")

    assert list_values(tenant, "shifts", "start", "end") == [("2027-07-01T07:00:00Z", "2027-07-01T15:00:00Z")]


def test_times_are_in_the_sites_time_zone(tenant, import_shifts):
    SiteFactory(organisation=tenant.organisation, name="Calais", time_zone="Europe/Paris")

    import_shifts(HEADER + ROW.replace("Leeds", "Calais"))

    assert list_values(tenant, "shifts", "start") == [("2027-01-08T06:00:00Z",)]


def test_teams_export_uses_group_as_site_and_month_first_dates(tenant, import_shifts):
    site = SiteFactory(organisation=tenant.organisation, name="York")

    import_shifts(f"{TEAMS_HEADER}Siân,sian@example.com,York,1/13/2027,7:00 AM,1/13/2027,3:30 PM")

    assert list_values(tenant, "shifts", "siteId", "start") == [(str(site.id), "2027-01-13T07:00:00Z")]


def test_teams_group_that_is_not_a_site_gives_the_default_site(tenant, import_shifts):
    import_shifts(f"{TEAMS_HEADER}Siân,sian@example.com,Drivers,1/13/2027,07:00,1/13/2027,15:30")

    assert list_values(tenant, "shifts", "siteId") == [(str(tenant.site.id),)]


def test_ambiguous_date_order_is_reported(import_shifts):
    result = import_shifts(HEADER + ROW, dryRun=True)

    assert (result["dateOrder"], result["ambiguousDate"]) == ("day_first", "08/01/2027")


def test_date_order_option_decides_an_ambiguous_file(tenant, import_shifts):
    import_shifts(HEADER + ROW, dateOrder="month_first")

    assert list_values(tenant, "shifts", "start") == [("2027-08-01T06:00:00Z",)]


def test_dry_run_stores_nothing(tenant, import_shifts):
    result = import_shifts(HEADER + ROW, dryRun=True)

    assert (result["createdCount"], list_values(tenant, "shifts", "id")) == (1, [])


def test_one_invalid_row_stores_nothing(tenant, import_shifts):
    result = import_shifts(HEADER + ROW + ROW.replace("sian@", "nobody@"))

    assert (result["isImported"], list_values(tenant, "shifts", "id")) == (False, [])


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        ("nobody@example.com,Leeds,2027-01-08 07:00,15:00", (4, "Email", "user_unknown")),
        ("sian@example.com,Hull,2027-01-08 07:00,15:00", (4, "Site", "site_unknown")),
        ("sian@example.com,Leeds,31/02/2027 07:00,15:00", (4, "Start", "date_invalid")),
        ("sian@example.com,Leeds,07:00,15:00", (4, "Start", "date_missing")),
        ("sian@example.com,Leeds,2027-01-08,15:00", (4, "Start", "time_missing")),
        ("sian@example.com,Leeds,2027-01-08 07:00,", (4, "End", "value_missing")),
        ("sian@example.com,Leeds,2027-01-08 07:00,07:00", (4, "End", "shift_period_invalid")),
        ("sian@example.com,Leeds,2027-01-08 07:00,2027-01-18 15:00", (4, "End", "shift_period_invalid")),
    ],
)
def test_error_names_the_spreadsheet_row_and_column(import_shifts, row, expected_error):
    assert get_errors(import_shifts(f"Rota\n\n{HEADER}{row}")) == [expected_error]


def test_missing_column_is_reported_once(import_shifts):
    content = "Email,Start\n" + "sian@example.com,2027-01-08 07:00\n" * 3

    assert get_errors(import_shifts(content)) == [(1, "End", "column_missing")]


def test_name_shared_by_two_users_is_refused(tenant, worker, import_shifts):
    tenant.create_user(name=worker.name)

    result = import_shifts(f"Name,Start,End\n{worker.name},2027-01-08 07:00,15:00")

    assert get_errors(result) == [(2, "Name", "user_ambiguous")]


def test_user_of_another_organisation_is_unknown(other_tenant, import_shifts):
    result = import_shifts(HEADER + ROW.replace("sian@example.com", other_tenant.staff.email))

    assert get_errors(result) == [(2, "Email", "user_unknown")]


def test_repeated_import_writes_nothing(import_shifts):
    import_shifts(HEADER + ROW)
    entry_count = AuditEntry.unscoped.count()

    result = import_shifts(HEADER + ROW)

    assert (get_counts(result), AuditEntry.unscoped.count()) == ((0, 0, 1), entry_count)


def test_new_end_updates_the_shift_with_the_same_start(tenant, import_shifts):
    import_shifts(HEADER + ROW)

    import_shifts(HEADER + ROW.replace("15:30", "17:00"))

    assert list_values(tenant, "shifts", "end", "source") == [("2027-01-08T17:00:00Z", "csv")]


def test_identical_rows_give_one_shift(import_shifts):
    assert get_counts(import_shifts(HEADER + ROW + ROW)) == (1, 0, 1)


def test_conflicting_rows_are_refused(import_shifts):
    result = import_shifts(HEADER + ROW + ROW.replace("15:30", "17:00"))

    assert get_errors(result) == [(3, "Start", "shift_repeated")]


def test_import_does_not_change_an_hr_shift(tenant, worker, import_shifts):
    create_shift(tenant, user=worker, start=datetime(2027, 1, 8, 7, tzinfo=UTC), source="hr", external_id="1")

    assert get_errors(import_shifts(HEADER + ROW)) == [(2, "Start", "shift_managed_by_hr")]
