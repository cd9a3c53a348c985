import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue


def preview_readiness(import_assets, content):
    [row] = import_assets(content, dryRun=True)["preview"]
    return row["readiness"]


@pytest.mark.parametrize(
    ("cells", "expected_readiness"),
    [
        (",", "check_required"),
        (",2026-01-14", "ready"),
        (",2025-12-14", "check_required"),
        ("Broken,2026-01-14", "blocked"),
    ],
)
def test_preview_has_the_readiness_of_a_new_asset(time_machine, import_assets, cells, expected_readiness):
    time_machine.move_to("2026-01-16T09:00:00Z")

    assert preview_readiness(import_assets, f"Name,Status,Last Check\nSaw,{cells}") == expected_readiness


def test_preview_keeps_the_readiness_of_a_renamed_asset(tenant, import_assets):
    create_inspection(tenant, create_asset(tenant, asset_tag="A1"))

    assert preview_readiness(import_assets, "Name,Tag\nMitre saw,A1") == "ready"


def test_preview_has_no_readiness_for_a_changed_schedule(tenant, import_assets):
    create_inspection(tenant, create_asset(tenant, asset_tag="A1"))

    assert preview_readiness(import_assets, "Name,Tag,Interval Days\nSaw,A1,1") is None


def test_preview_keeps_the_block_of_an_asset_whose_schedule_changes(tenant, import_assets):
    create_issue(tenant, create_asset(tenant, asset_tag="A1"))

    assert preview_readiness(import_assets, "Name,Tag,Interval Days\nSaw,A1,1") == "blocked"
