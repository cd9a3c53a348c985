import pytest

from kitproof.hr.tests.factories import list_shift_values, run_sync

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"


@pytest.fixture(autouse=True)
def assign_two_days(frappe):
    frappe.add_assignment(MONDAY, TUESDAY)


@pytest.fixture
def frappe_16(frappe):
    frappe.upgrade_to_version_16()
    return frappe


def sync_shift_days(tenant):
    run_sync(tenant)
    return [start[:10] for start in list_shift_values(tenant, "start")]


def test_company_assignment_gives_the_holidays(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.company, "Mondays", "2027-01-01")

    assert sync_shift_days(tenant) == [TUESDAY]


def test_employee_assignment_precedes_a_later_company_assignment(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.employee, "Tuesdays", "2027-01-01")
    frappe_16.assign_holiday_list(frappe_16.company, "Mondays", "2027-01-05")

    assert sync_shift_days(tenant) == [MONDAY]


def test_assignment_applies_from_its_date(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.employee, "England 2027/28", TUESDAY)
    frappe_16.assign_holiday_list(frappe_16.employee, "Mondays", "2027-01-01")

    assert sync_shift_days(tenant) == [TUESDAY]


def test_earliest_assignment_applies_before_any_has_begun(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.company, "Mondays", "2027-02-01")

    assert sync_shift_days(tenant) == [TUESDAY]


def test_cancelled_assignment_is_ignored(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.company, "Mondays", "2027-01-01", docstatus=2)

    assert sync_shift_days(tenant) == [MONDAY, TUESDAY]


def test_version_16_ignores_the_list_on_the_employee(tenant, frappe_16):
    frappe_16.employee["holiday_list"] = "Mondays"

    assert sync_shift_days(tenant) == [MONDAY, TUESDAY]


def test_shift_type_list_precedes_every_assignment(tenant, frappe_16):
    frappe_16.documents["Shift Type"][0]["holiday_list"] = "Tuesdays"
    frappe_16.assign_holiday_list(frappe_16.employee, "Mondays", "2027-01-01")

    assert sync_shift_days(tenant) == [MONDAY]


def test_half_day_holiday_keeps_its_shift(tenant, frappe_16):
    frappe_16.assign_holiday_list(frappe_16.company, "Half Mondays", "2027-01-01")

    assert sync_shift_days(tenant) == [MONDAY, TUESDAY]


@pytest.mark.parametrize("refusal_status", [403, 404])
def test_version_15_uses_the_list_on_the_employee(tenant, frappe, refusal_status):
    frappe.refusal_status = refusal_status
    frappe.employee["holiday_list"] = "Mondays"

    assert sync_shift_days(tenant) == [TUESDAY]


def test_version_16_fails_without_permission_to_read_assignments(tenant, frappe_16):
    del frappe_16.documents["Holiday List Assignment"]
    frappe_16.refusal_status = 403

    assert run_sync(tenant)["failureCode"] == "hr_forbidden"
