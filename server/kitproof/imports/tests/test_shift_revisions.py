from datetime import UTC, datetime

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.imports.tests.files import get_counts, get_errors, list_values, read_sample
from kitproof.imports.tests.shift_files import build_range_file, list_periods
from kitproof.shifts.tests.factories import create_shift

pytestmark = pytest.mark.usefixtures("sam")

# `create_shift` makes it last eight hours.
START = datetime(2027, 1, 18, 7, tzinfo=UTC)


def test_moved_shift_replaces_the_imported_one(tenant, import_shifts):
    import_shifts(read_sample("moved-shift-1"))

    import_shifts(read_sample("moved-shift-2"))

    assert list_periods(tenant) == ["01-25 08:00-16:00"]


@pytest.mark.parametrize("dry_run", [True, False])
def test_preview_has_the_old_and_the_new_start(import_shifts, dry_run):
    import_shifts(read_sample("moved-shift-1"))

    [item] = import_shifts(read_sample("moved-shift-2"), dryRun=dry_run)["preview"]

    assert [shift["start"] for shift in [*item["replacedShifts"], item["record"]]] == [
        "2027-01-25T07:00:00Z",
        "2027-01-25T08:00:00Z",
    ]


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_periods"),
    [
        ("07-11, 13-17", "08-16", ["01-18 08:00-16:00"]),
        ("08-16", "07-11, 13-17", ["01-18 07:00-11:00", "01-18 13:00-17:00"]),
        ("07-15", "15-19", ["01-18 07:00-15:00", "01-18 15:00-19:00"]),
    ],
    ids=["merged", "split", "adjacent"],
)
def test_only_overlapped_shifts_are_replaced(tenant, import_shifts, old_text, new_text, expected_periods):
    import_shifts(build_range_file(old_text))

    import_shifts(build_range_file(new_text))

    assert list_periods(tenant) == expected_periods


def test_another_users_shift_is_not_replaced(tenant, import_shifts):
    create_shift(tenant, start=START, source="csv")

    assert get_counts(import_shifts(build_range_file("08-16"))) == (1, 0, 0)


def test_manual_shift_with_another_start_is_kept(tenant, sam, import_shifts):
    create_shift(tenant, user=sam, start=START)

    import_shifts(build_range_file("08-16"))

    assert list_periods(tenant) == ["01-18 07:00-15:00", "01-18 08:00-16:00"]


def test_shift_identical_to_an_hr_shift_counts_once(tenant, sam, import_shifts):
    site = SiteFactory(organisation=tenant.organisation)
    create_shift(tenant, user=sam, site=site, start=START, source="hr", external_id="1")

    result = import_shifts(build_range_file("07-15"), siteId=tenant.site.id)

    assert (get_counts(result), list_values(tenant, "shifts", "source")) == ((0, 0, 1), [("hr",)])


def test_shift_that_overlaps_an_hr_shift_is_refused(tenant, sam, import_shifts):
    create_shift(tenant, user=sam, start=START, source="hr", external_id="1")

    assert get_errors(import_shifts(build_range_file("08-16"))) == [(2, "Shift", "shift_managed_by_hr")]


def test_overlapping_rows_of_one_file_are_refused(import_shifts):
    result = import_shifts(build_range_file("07-15") + "\nSam Reed,18/01/2027,08-16")

    assert get_errors(result) == [(3, "Shift", "shift_repeated")]


def test_refused_file_replaces_nothing(tenant, import_shifts):
    import_shifts(build_range_file("07-15"))

    import_shifts(build_range_file("08-16") + "\nNobody,18/01/2027,08-16")

    assert list_periods(tenant) == ["01-18 07:00-15:00"]
