import pytest

from kitproof.certificates.models import Certificate, CertificateType
from kitproof.certificates.services import void_certificate
from kitproof.imports.tests.files import (
    get_column_fields,
    get_counts,
    get_differences,
    get_errors,
    list_values,
)
from kitproof.writes.documented_records import create_starter_types
from kitproof.writes.transaction import begin_write

REGISTER = "Name,Tag,Category,Last LOLER,LOLER due\nSling,S1,Slings,14/12/2026,14/06/2027"


@pytest.fixture(autouse=True)
def type_ids(tenant, time_machine):
    """The id of each starter type, by starter key."""
    time_machine.move_to("2027-01-20T09:00:00Z")
    with begin_write(tenant.admin) as write:
        create_starter_types(write, CertificateType)
    return {
        row.starter_key: str(row.id) for row in CertificateType.get_organisation_rows(tenant.organisation.id)
    }


def require_certificate(tenant, type_id):
    requirement = {"certificateTypeId": type_id, "requiredFrom": "2027-01-01"}
    tenant.admin_client.post("/categories", {"name": "Slings", "certificateRequirements": [requirement]})


def test_dates_become_a_certificate_of_the_named_type(tenant, import_assets, type_ids):
    import_assets(REGISTER)

    assert list_values(tenant, "certificates", "certificateTypeId", "examinedOn", "expiresOn") == [
        (type_ids["lifting_other"], "2026-12-14", "2027-06-14")
    ]


def test_loler_column_has_the_type_that_the_category_requires(tenant, import_assets, type_ids):
    require_certificate(tenant, type_ids["lifting_people"])

    import_assets(REGISTER)

    assert list_values(tenant, "certificates", "certificateTypeId") == [(type_ids["lifting_people"],)]


@pytest.mark.parametrize(
    ("cell", "expected_readiness"), [("", "blocked"), ("19/01/2027", "blocked"), ("20/01/2027", "ready")]
)
def test_preview_and_stored_readiness_follow_the_expiry(
    tenant, import_assets, type_ids, cell, expected_readiness
):
    require_certificate(tenant, type_ids["lifting_people"])

    result = import_assets(f"Name,Category,Last Check,LOLER expiry\nSling,Slings,19/01/2027,{cell}")

    assert (
        [(result["preview"][0]["readiness"],)]
        == list_values(tenant, "assets", "readiness")
        == [(expected_readiness,)]
    )


def test_expired_certificate_that_blocks_nothing_is_counted(import_assets):
    assert import_assets("Name,MOT due\nVan,19/01/2027", dryRun=True)["unenforcedExpiryCount"] == 1


def test_estimated_examination_date_is_marked(tenant, import_assets):
    import_assets("Name,MOT expiry\nVan,14/06/2027")

    assert list_values(tenant, "certificates", "examinedOn", "reference") == [
        ("2026-06-14", "Examination date estimated from the expiry date")
    ]


def test_examination_column_without_an_expiry_column_is_a_custom_field(import_assets):
    assert get_column_fields(import_assets("Name,Last LOLER\nSling,14/12/2026")) == ["name", "customField"]


def test_examination_after_the_expiry_is_refused(import_assets):
    result = import_assets("Name,Last LOLER,LOLER due\nSling,14/12/2026,14/06/2026")

    assert get_errors(result) == [(2, "Last LOLER", "certificate_dates_invalid")]


def test_later_expiry_adds_a_certificate(tenant, import_assets):
    import_assets(REGISTER)

    import_assets("Name,Tag,Last LOLER,LOLER due\nSling,S1,19/01/2027,19/07/2027")

    assert sorted(list_values(tenant, "certificates", "expiresOn")) == [("2027-06-14",), ("2027-07-19",)]


def test_earlier_expiry_is_reported_as_unapplied(import_assets):
    import_assets(REGISTER)

    result = import_assets("Name,Tag,LOLER due\nSling,S1,14/03/2027")

    assert get_differences(result) == [("LOLER due", "14 Jun 2027", "14 Mar 2027", "certificate_stored")]


def test_repeated_import_does_not_restore_a_voided_certificate(tenant, import_assets):
    import_assets(REGISTER)
    void_certificate(actor=tenant.admin, certificate=Certificate.unscoped.get(), reason="Wrong sling")

    assert get_counts(import_assets(REGISTER)) == (0, 0, 1)


def test_category_without_the_required_certificate_is_not_applied(tenant, import_assets, type_ids):
    require_certificate(tenant, type_ids["lifting_people"])
    import_assets("Name,Tag,Category\nSling,S1,Slings")

    result = import_assets("Name,Tag,Category\nSling,S1,Sundries")

    assert get_differences(result) == [("Category", "Slings", "Sundries", "requirement_removed")]
