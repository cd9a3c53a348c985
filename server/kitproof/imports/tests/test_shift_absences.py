from datetime import UTC, datetime

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.imports.tests.files import get_skipped_rows
from kitproof.imports.tests.shift_files import LIST_HEADER, build_range_file, list_periods
from kitproof.shifts.tests.factories import create_shift

START = datetime(2027, 1, 18, 7, tzinfo=UTC)
STORED_PERIOD = "01-18 07:00-15:00"


@pytest.fixture
def imported_shift(tenant, sam):
    return create_shift(tenant, user=sam, start=START, source="csv")


@pytest.mark.usefixtures("imported_shift")
class TestImportedShift:
    @pytest.mark.parametrize(
        "content",
        [
            build_range_file("Annual leave"),
            f"{LIST_HEADER}Sam Reed,18/01/2027,OFF,OFF",
            "Name,Mon 18/01/2027,Tue 19/01/2027\nSam Reed,OFF,OFF",
        ],
    )
    def test_whole_day_absence_removes_it(self, tenant, import_shifts, content):
        import_shifts(content)

        assert list_periods(tenant) == []

    @pytest.mark.parametrize("text", ["", "-", "Lunch", "Half day leave", "Leave 13:00-15:00"])
    def test_other_skipped_row_keeps_it(self, tenant, import_shifts, text):
        import_shifts(build_range_file(text))

        assert list_periods(tenant) == [STORED_PERIOD]

    def test_absence_at_another_site_keeps_it(self, tenant, import_shifts):
        import_shifts(build_range_file("OFF"), siteId=SiteFactory(organisation=tenant.organisation).id)

        assert list_periods(tenant) == [STORED_PERIOD]

    def test_row_that_repeats_it_keeps_it(self, tenant, import_shifts):
        import_shifts(build_range_file("OFF") + "\nSam Reed,18/01/2027,07-15")

        assert list_periods(tenant) == [STORED_PERIOD]

    def test_preview_lists_its_removal(self, import_shifts):
        result = import_shifts(build_range_file("OFF"), dryRun=True)

        assert (result["removedCount"], [item["action"] for item in result["preview"]]) == (1, ["remove"])

    def test_repeated_absence_is_skipped(self, import_shifts):
        import_shifts(build_range_file("OFF"))

        assert get_skipped_rows(import_shifts(build_range_file("OFF"))) == [(2, "day_off")]


def test_absence_keeps_a_manual_shift(tenant, sam, import_shifts):
    create_shift(tenant, user=sam, start=START)

    import_shifts(build_range_file("OFF"))

    assert list_periods(tenant) == [STORED_PERIOD]
