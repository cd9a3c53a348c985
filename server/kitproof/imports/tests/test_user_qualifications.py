from datetime import date

import pytest

from kitproof.imports.tests.files import get_errors, list_values
from kitproof.imports.tests.user_files import list_unapplied_reasons
from kitproof.qualifications.tests.factories import (
    create_qualification,
    create_qualification_type,
    void_qualification,
)


def list_qualifications(tenant):
    type_names_by_id = dict(list_values(tenant, "qualification-types", "id", "name"))
    rows = list_values(tenant, "qualifications", "qualificationTypeId", "expiresOn")
    return [(type_names_by_id[type_id], expires_on) for type_id, expires_on in rows]


@pytest.mark.parametrize(
    "header", ["IPAF PAL card", "IPAF expiry", "Expiry date (IPAF PAL)", "IPAFExpiryDate"]
)
def test_header_finds_the_existing_type(tenant, import_users, header):
    create_qualification_type(tenant, "IPAF PAL card")

    import_users(f"Name,{header}\nDan Price,14/03/2029")

    assert list_qualifications(tenant) == [("IPAF PAL card", "2029-03-14")]


@pytest.mark.parametrize(
    ("stored_name", "file_name"), [("IPAF 3b", "IPAF"), ("Forklift instructor", "Forklift")]
)
def test_header_never_grants_a_more_specific_type(tenant, import_users, stored_name, file_name):
    create_qualification_type(tenant, stored_name)

    import_users(f"Name,{file_name} expiry date\nDan Price,14/03/2029")

    assert list_qualifications(tenant) == [(file_name, "2029-03-14")]


@pytest.mark.parametrize("header", ["IPAF issued", "IPAF training date", "Visa expiry"])
def test_other_date_column_records_nothing(tenant, import_users, header):
    create_qualification_type(tenant, "IPAF PAL card")

    result = import_users(f"Name,{header}\nDan Price,14/03/2029")

    assert (result["createdCount"], list_qualifications(tenant)) == (1, [])


@pytest.mark.parametrize("text", ["", "N/A", "No", "Never"])
def test_cell_without_a_date_records_nothing(tenant, import_users, text):
    result = import_users(f"Name,IPAF expiry\nDan Price,{text}")

    assert (result["createdCount"], list_qualifications(tenant)) == (1, [])


def test_no_expiry_records_a_qualification_without_one(tenant, import_users):
    import_users("Name,Abrasive wheels expiry\nDan Price,No expiry")

    assert list_qualifications(tenant) == [("Abrasive wheels", None)]


def test_yes_is_not_an_expiry(import_users):
    assert get_errors(import_users("Name,IPAF expiry\nDan Price,Yes")) == [(2, "IPAF expiry", "date_invalid")]


def test_header_without_a_type_name_is_refused(import_users):
    result = import_users("Name,Expiry date\nDan Price,14/03/2029")

    assert get_errors(result) == [(2, "Expiry date", "qualification_unnamed")]


def test_later_expiry_is_recorded_as_a_renewal(tenant, sam, import_users):
    create_qualification(tenant, user=sam, expires_on=date(2028, 1, 1))

    import_users("Name,IPAF expiry\nSam Reed,14/03/2029")

    assert sorted(list_values(tenant, "qualifications", "expiresOn")) == [("2028-01-01",), ("2029-03-14",)]


def test_earlier_expiry_is_not_applied(tenant, sam, import_users):
    create_qualification(tenant, user=sam, expires_on=date(2030, 1, 1))

    result = import_users("Name,IPAF expiry\nSam Reed,14/03/2029")

    assert (list_unapplied_reasons(result), result["updatedCount"]) == (["later_expiry_stored"], 0)


def test_voided_qualification_is_not_recorded_again(tenant, sam, import_users):
    void_qualification(tenant, create_qualification(tenant, user=sam, expires_on=date(2029, 3, 14)))

    result = import_users("Name,IPAF expiry\nSam Reed,14/03/2029")

    assert (list_unapplied_reasons(result), result["updatedCount"]) == (["qualification_voided"], 0)
