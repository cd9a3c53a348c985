from kitproof.imports.tests.files import get_skipped_rows, list_values, send_file

REGISTER = "Name,Last Check\nDrill,\nSaw,soon"


def test_invalid_row_refuses_the_file_by_default(tenant, import_assets):
    result = import_assets(REGISTER)

    assert (result["canSkipInvalidRows"], list_values(tenant, "assets", "name")) == (True, [])


def test_other_rows_are_imported_if_invalid_rows_are_skipped(tenant, import_assets):
    result = import_assets(REGISTER, skipInvalidRows=True)

    assert (get_skipped_rows(result), list_values(tenant, "assets", "name")) == (
        [(3, "invalid")],
        [("Drill",)],
    )


def test_result_has_the_cells_of_each_invalid_row(import_assets):
    assert import_assets(REGISTER)["invalidRows"] == [{"row": 3, "cells": ["Saw", "soon"]}]


def test_rows_are_not_skipped_if_their_errors_cannot_all_be_listed(import_assets):
    assert import_assets(REGISTER + "\nSaw,soon" * 200, skipInvalidRows=True)["isImported"] is False


def test_rows_are_not_skipped_for_a_missing_column(tenant):
    assert send_file(tenant, "assets", "Name\nDrill", skipInvalidRows=True).json()["isImported"] is False


def test_repeated_header_and_total_are_listed_as_skipped(import_assets):
    result = import_assets("Name,Tag\nDrill,A1\nName,Tag\nTotal,1")

    assert get_skipped_rows(result) == [(3, "repeated_header"), (4, "total")]
