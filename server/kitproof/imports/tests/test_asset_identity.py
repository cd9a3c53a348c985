import json

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.imports.tests.files import (
    get_counts,
    get_differences,
    get_errors,
    get_skipped_rows,
    list_values,
    read_sample,
)
from kitproof.workflows.assets import archive_asset

HEADER = "Name,Tag,Serial,Category,Site"
CORRECTIONS = {
    "added-tag": ("Drill,,,Tools,Leeds", "Drill,T-501,,Tools,Leeds"),
    "changed-tag": ("Drill,A1,SN1001,Tools,Leeds", "Drill,A2,SN1001,Tools,Leeds"),
    "added-serial": ("Drill,,,Tools,Leeds", "Drill,,SN1001,Tools,Leeds"),
    "changed-serial": ("Drill,,SN1001,Tools,Leeds", "Drill,,SN1010,Tools,Leeds"),
    "changed-category": ("Drill,,,Tools,Leeds", "Drill,,,Power tools,Leeds"),
    "changed-site": ("Drill,,,Tools,Leeds", "Drill,,,Tools,York"),
}


def build_decision(row_number, decision):
    return json.dumps({row_number: decision})


class TestGeneratedTagInAnotherRow:
    @pytest.fixture(autouse=True)
    def import_drill(self, import_assets):
        import_assets(read_sample("generated-tag-collision-1"))

    @pytest.mark.parametrize(
        "content", [read_sample("generated-tag-collision-2"), "Name,Tag\nPallet truck,PT-001"]
    )
    def test_conflict_is_reported(self, import_assets, content):
        assert get_errors(import_assets(content)) == [(2, "Tag", "tag_conflict")]

    @pytest.mark.parametrize("decision", ["same", "different"])
    def test_no_decision_changes_the_stored_asset(self, tenant, import_assets, decision):
        import_assets(
            read_sample("generated-tag-collision-2"), duplicateDecisions=build_decision(2, decision)
        )

        assert list_values(tenant, "assets", "name", "serial") == [("Drill", "SN1001")]


@pytest.mark.parametrize("name", ["Makita grinder", "Pillar drill"])
def test_generated_tag_with_only_a_shared_word_is_a_conflict(import_assets, name):
    import_assets("Name,Category\nMakita drill,Power tools")

    result = import_assets(f"Name,Category,Tag\n{name},Power tools,PT-001")

    assert get_errors(result) == [(2, "Tag", "tag_conflict")]


def test_generated_tag_accepts_a_longer_name(tenant, import_assets):
    import_assets("Name,Category\nDrill,Power tools")

    import_assets("Name,Tag\nMakita drill,PT-001")

    assert list_values(tenant, "assets", "name") == [("Makita drill",)]


def test_tag_with_another_serial_is_a_conflict(import_assets):
    import_assets("Name,Tag,Serial\nDrill,A1,SN1001")

    assert get_errors(import_assets("Name,Tag,Serial\nDrill,A1,SN1010")) == [(2, "Tag", "tag_conflict")]


def test_serial_of_a_tagged_asset_is_corrected_by_decision(tenant, import_assets):
    import_assets("Name,Tag,Serial\nDrill,A1,SN1001")

    import_assets("Name,Tag,Serial\nDrill,A1,SN1010", duplicateDecisions=build_decision(2, "same"))

    assert list_values(tenant, "assets", "serial") == [("SN1010",)]


def test_tag_of_an_archived_asset_is_not_reused(tenant, import_assets):
    archive_asset(actor=tenant.admin, asset=create_asset(tenant, asset_tag="A1"))

    assert get_errors(import_assets("Name,Tag\nLadder,A1")) == [(2, "Tag", "tag_archived")]


def test_archived_asset_is_not_renamed(tenant, import_assets):
    archive_asset(actor=tenant.admin, asset=create_asset(tenant, asset_tag="A1"))

    result = import_assets("Name,Tag\nMakita circular saw,A1")

    assert get_differences(result) == [("Name", "Circular saw", "Makita circular saw", "asset_archived")]


def test_tag_replaces_the_generated_tag_of_the_asset_with_that_serial(tenant, import_assets):
    import_assets(read_sample("tags-added-later-1"))

    import_assets(read_sample("tags-added-later-2"))

    assert list_values(tenant, "assets", "assetTag") == [("T-501",)]


def test_unique_barcode_identifies_an_asset(import_assets):
    import_assets("Name,Barcode\nPump,P1\nPump,P2")

    assert get_counts(import_assets("Name,Barcode\nSump pump,P2")) == (0, 1, 0)


@pytest.mark.parametrize("correction", CORRECTIONS)
class TestCorrectedRow:
    @pytest.fixture
    def corrected_csv(self, tenant, import_assets, correction):
        SiteFactory(organisation=tenant.organisation, name="York")
        original_row, corrected_row = CORRECTIONS[correction]
        import_assets(f"{HEADER}\n{original_row}")
        return f"{HEADER}\n{corrected_row}"

    def test_file_is_refused_without_a_decision(self, import_assets, corrected_csv):
        result = import_assets(corrected_csv)

        assert (result["isImported"], [item["code"] for item in result["duplicates"]]) == (
            False,
            ["likely_duplicate"],
        )

    @pytest.mark.parametrize(("decision", "expected_counts"), [("same", (0, 1, 0)), ("different", (1, 0, 0))])
    def test_decision_updates_or_creates(self, import_assets, corrected_csv, decision, expected_counts):
        result = import_assets(corrected_csv, duplicateDecisions=build_decision(2, decision))

        assert get_counts(result) == expected_counts

    def test_repeated_import_needs_no_decision(self, import_assets, corrected_csv):
        import_assets(corrected_csv, duplicateDecisions=build_decision(2, "different"))

        assert get_counts(import_assets(corrected_csv)) == (0, 0, 1)


def test_new_tag_for_the_same_kind_of_asset_needs_no_decision(import_assets):
    import_assets("Name,Tag\nDrill,A1")

    assert get_counts(import_assets("Name,Tag\nDrill,A2")) == (1, 0, 0)


def test_exact_copy_of_a_row_with_a_serial_is_skipped(import_assets):
    result = import_assets("Name,Serial\nDrill,SN1001\nDrill,SN1001")

    assert (get_counts(result), get_skipped_rows(result)) == ((1, 0, 0), [(3, "repeated_row")])


def test_repeated_serial_needs_a_decision(import_assets):
    result = import_assets("Name,Serial\nDrill,SN1001\nCordless drill,sn-1001")

    assert get_errors(result) == [(3, "Serial", "serial_repeated")]


def test_skipped_repeat_of_a_row_still_blocks_the_asset(tenant, import_assets):
    register = "Name,Serial,Status\nDrill,SN1001,OK\nDrill,SN1001,Broken"

    import_assets(register, duplicateDecisions=build_decision(3, "same"))

    assert list_values(tenant, "assets", "readiness") == [("blocked",)]


def test_preview_has_old_and_new_values(tenant, import_assets):
    create_asset(tenant, asset_tag="A1")

    result = import_assets("Name,Tag,Frequency\nMitre saw,A1,6 months", dryRun=True)

    assert get_differences(result) == [
        ("Name", "Circular saw", "Mitre saw", None),
        ("Frequency", "7 days", "6 months", None),
    ]


def test_row_that_fits_several_assets_updates_none(import_assets):
    import_assets("Name\nDrill\nDrill")

    assert get_differences(import_assets("Name,Make\nDrill,Makita")) == [
        ("Make", "", "Makita", "asset_unidentified")
    ]
