import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.hr.tests.factories import list_shift_values, run_sync
from kitproof.hr.tests.https_server import Reply


def add_one_day_assignments(frappe, count):
    for day in range(11, 11 + count):
        frappe.add_assignment(f"2027-01-{day}", f"2027-01-{day}")


def test_date_range_gives_a_shift_each_day_from_today(tenant, frappe):
    frappe.add_assignment("2026-12-01", "2027-01-09")

    run_sync(tenant)

    assert list_shift_values(tenant, "start") == ["2027-01-08T07:00:00Z", "2027-01-09T07:00:00Z"]


def test_assignment_without_end_fills_eight_weeks(tenant, frappe):
    frappe.add_assignment("2026-12-01", None)

    assert run_sync(tenant)["createdCount"] == 56


def test_night_shift_ends_the_next_day(tenant, frappe):
    frappe.add_assignment("2027-01-11", "2027-01-11", shift_type="Night")

    run_sync(tenant)

    assert list_shift_values(tenant, "end") == ["2027-01-12T06:00:00Z"]


def test_company_holiday_has_no_shift(tenant, frappe):
    frappe.company["default_holiday_list"] = "England 2027/28"
    frappe.add_assignment("2027-01-09", "2027-01-10")

    run_sync(tenant)

    assert list_shift_values(tenant, "externalId") == ["HR-SHA-27-01-00001/2027-01-10"]


@pytest.mark.parametrize("changes", [{"docstatus": 2}, {"status": "Inactive"}])
def test_withdrawn_assignment_is_removed(tenant, frappe, changes):
    assignment = frappe.add_assignment("2027-01-11", "2027-01-12")
    run_sync(tenant)
    assignment.update(changes)

    assert run_sync(tenant)["removedCount"] == 2


def test_shifts_of_an_employee_who_left_are_removed(tenant, frappe):
    add_one_day_assignments(frappe, 1)
    run_sync(tenant)
    frappe.employee["status"] = "Left"

    assert run_sync(tenant)["removedCount"] == 1


def test_branch_selects_the_site(tenant, frappe):
    site = SiteFactory(organisation=tenant.organisation, name="York Yard")
    frappe.employee["branch"] = "york yard"
    add_one_day_assignments(frappe, 1)

    run_sync(tenant)

    assert list_shift_values(tenant, "siteId") == [str(site.id)]


@pytest.mark.parametrize(
    ("shift_location", "expected_name"), [("Hull Dock", "Hull Dock"), ("Gate 3", "York Yard")]
)
def test_shift_location_that_names_a_site_precedes_the_branch(tenant, frappe, shift_location, expected_name):
    sites = {
        name: SiteFactory(organisation=tenant.organisation, name=name) for name in ["Hull Dock", "York Yard"]
    }
    frappe.employee["branch"] = "York Yard"
    frappe.add_assignment("2027-01-11", "2027-01-11", shift_location=shift_location)

    run_sync(tenant)

    assert list_shift_values(tenant, "siteId") == [str(sites[expected_name].id)]


def test_version_without_shift_location_is_read(tenant, frappe, hr_server):
    add_one_day_assignments(frappe, 1)
    hr_server.build_reply = lambda request: (
        Reply(status=417) if "shift_location" in request.path else frappe.build_reply(request)
    )

    assert run_sync(tenant)["createdCount"] == 1


def test_unknown_branch_is_reported(tenant, frappe):
    frappe.employee["branch"] = "Hull"
    add_one_day_assignments(frappe, 1)

    assert run_sync(tenant)["unmatchedSites"] == ["Hull"]


def test_every_page_is_read(tenant, frappe):
    add_one_day_assignments(frappe, 5)

    assert run_sync(tenant)["createdCount"] == 5


def test_failure_on_a_later_page_removes_nothing(tenant, frappe, hr_server):
    add_one_day_assignments(frappe, 5)
    run_sync(tenant)
    hr_server.build_reply = lambda request: (
        Reply(status=500) if "limit_start=4" in request.path else frappe.build_reply(request)
    )

    result = run_sync(tenant)

    assert (result["failureCode"], len(list_shift_values(tenant, "id"))) == ("hr_server_error", 5)


def test_assignment_whose_employee_is_hidden_fails_the_read(tenant, frappe):
    frappe.add_assignment("2027-01-11", None, employee="HR-EMP-00002")

    assert run_sync(tenant)["failureCode"] == "hr_response_invalid"


@pytest.mark.usefixtures("frappe")
@pytest.mark.parametrize("body", ["", "<html>", "{}", '{"data": null}', '{"data": [{"name": "repeated"}]}'])
def test_malformed_reply_fails_the_read(tenant, hr_server, body):
    hr_server.set_reply(body)

    assert run_sync(tenant)["failureCode"] == "hr_response_invalid"
