import json
from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.imports.tests.files import get_differences, list_values, read_sample
from kitproof.issues.models import Issue


def list_available_tags(tenant):
    return [
        tag for tag, status in list_values(tenant, "assets", "assetTag", "status") if status == "available"
    ]


def build_failed_test_file(*, age_days):
    tested_at = timezone.now() - timedelta(days=age_days)
    return f"Name,Tag,Test Date,Result\nExtension lead,A1,{tested_at:%Y-%m-%d},FAIL"


def test_no_unknown_status_leaves_an_asset_available(tenant, import_assets):
    import_assets(read_sample("status-words"))

    assert list_values(tenant, "assets", "readiness") == [("blocked",)] * 13


def test_negated_unusable_status_is_listed_as_unrecognised(import_assets):
    result = import_assets(read_sample("status-words"), dryRun=True)

    assert result["statusValues"][10:] == [
        {"value": value, "rowCount": 1, "meaning": "unusable", "isRecognised": False}
        for value in ("Not damaged", "No repair needed", "Repair complete")
    ]


def test_status_that_is_mapped_to_usable_does_not_block(tenant, import_assets):
    mapping = dict.fromkeys(["Not damaged", "no repair needed", "Repair complete"], "usable")

    import_assets(read_sample("status-words"), statusMapping=json.dumps(mapping))

    assert list_available_tags(tenant) == ["F11", "F12", "F13"]


def test_known_status_can_be_mapped_to_unusable(tenant, import_assets):
    import_assets("Name,Status\nSaw,New", statusMapping=json.dumps({"New": "unusable"}))

    assert list_values(tenant, "assets", "readiness") == [("blocked",)]


@pytest.mark.parametrize("status", ["Available", "Check first", "Do not use"])
def test_final_full_stop_does_not_change_the_readiness(tenant, import_assets, status):
    checked_on = (timezone.now() - timedelta(days=2)).date()

    import_assets(
        f"Name,Interval,Last Check,Status\nSaw,30,{checked_on},{status}\nDrill,30,{checked_on},{status}."
    )

    first_readiness, second_readiness = list_values(tenant, "assets", "readiness")
    assert first_readiness == second_readiness


def test_each_distinct_status_is_listed_once(import_assets):
    result = import_assets("Name,Status,Condition\nSaw,Good,good\nDrill,GOOD,", dryRun=True)

    assert result["statusValues"] == [
        {"value": "Good", "rowCount": 2, "meaning": "usable", "isRecognised": True}
    ]


@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Status", "LOLER expired"),
        ("Status", "Not available"),
        ("Status", "Not available."),
        ("Status", "Available?"),
        ("Status", "Available..."),
        ("Status", "N/A"),
        ("Condition", "Unknown"),
        ("Overall condition (1-5)", "4"),
        ("Brake Status", "Inspect"),
        ("Pass/Fail", "F"),
        ("Last test result", "Dangerous"),
        ("PAT status", "Overdue"),
        ("Safe to use?", "No"),
        ("Sold", "2021-03-01"),
    ],
)
def test_other_value_in_any_status_column_blocks(tenant, import_assets, header, cell):
    import_assets(f"Name,Availability,{header}\nSaw,Available,{cell}")

    assert list_values(tenant, "assets", "readiness") == [("blocked",)]


def test_yes_has_a_separate_meaning_in_each_column(tenant, import_assets):
    mapping = json.dumps({"In service: Yes": "usable", "Faulty: No": "usable"})

    import_assets("Name,Tag,In service,Faulty\nSaw,A1,Yes,No\nDrill,A2,Yes,Yes", statusMapping=mapping)

    assert list_available_tags(tenant) == ["A1"]


def test_column_of_statuses_is_found_under_an_unknown_header(tenant, import_assets):
    import_assets("Name,Tag,Situation\nSaw,A1,In service\nDrill,A2,U/S")

    assert list_available_tags(tenant) == ["A1"]


def test_preview_says_that_a_usable_status_does_not_unblock(import_assets):
    import_assets("Name,Tag,Status\nSaw,A1,Broken")

    result = import_assets("Name,Tag,Status\nSaw,A1,OK", dryRun=True)

    assert get_differences(result) == [("Status", "Out of service", "OK", "issue_open")]


def test_other_status_of_a_blocked_asset_opens_its_own_issue(tenant, import_assets):
    import_assets("Name,Tag,Status\nSaw,A1,Broken")

    import_assets("Name,Tag,Status\nSaw,A1,Condemned")

    assert sorted(list_values(tenant, "issues", "description")) == [
        ("Marked “Broken” in the imported register",),
        ("Marked “Condemned” in the imported register",),
    ]


@pytest.mark.parametrize(("age_days", "expected_status"), [(40, "available"), (2, "out_of_service")])
def test_only_a_later_failed_test_blocks_a_repaired_asset(tenant, import_assets, age_days, expected_status):
    import_assets(build_failed_test_file(age_days=40))
    Issue.unscoped.update(reported_at=timezone.now() - timedelta(days=30))
    tenant.admin_client.post(f"/issues/{Issue.unscoped.get().id}/resolve", {"note": "New plug"})

    import_assets(build_failed_test_file(age_days=age_days))

    assert list_values(tenant, "assets", "status") == [(expected_status,)]


def test_invalid_meaning_is_refused(import_assets):
    result = import_assets("Name\nSaw", statusMapping=json.dumps({"Spare": "maybe"}))

    assert list(result["fieldErrors"]) == ["statusMapping"]
