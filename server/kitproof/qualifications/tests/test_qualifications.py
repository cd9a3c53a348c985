import pytest

from kitproof.assets.tests.factories import create_category
from kitproof.qualifications.tests.factories import (
    build_qualification_body,
    create_qualification,
    create_qualification_type,
    void_qualification,
)


def test_qualification_is_stored_with_its_number_and_expiry(tenant):
    body = build_qualification_body(tenant, expiresOn="2031-03-04", reference="OP-1")

    stored = tenant.supervisor_client.post("/qualifications", body).json()

    assert (stored["id"], stored["expiresOn"], stored["reference"]) == (
        body["clientId"],
        "2031-03-04",
        "OP-1",
    )


def test_repeated_request_stores_nothing(tenant):
    body = build_qualification_body(tenant)

    statuses = [tenant.supervisor_client.post("/qualifications", body).status_code for _ in range(2)]

    assert statuses == [201, 200]


def test_second_void_keeps_the_first_reason(tenant):
    qualification = void_qualification(tenant, create_qualification(tenant))

    response = tenant.admin_client.post(f"/qualifications/{qualification.id}/void", {"reason": "Duplicate"})

    assert response.json()["voidReason"] == "Withdrawn"


def test_category_stores_each_type_once(tenant):
    type_id = str(create_qualification_type(tenant).id)

    response = tenant.supervisor_client.post(
        "/categories", {"name": "Platforms", "qualificationTypeIds": [type_id, type_id]}
    )

    assert response.json()["qualificationTypeIds"] == [type_id]


def test_category_refuses_a_type_of_another_organisation(tenant, other_tenant):
    body = {"qualificationTypeIds": [create_qualification_type(other_tenant).id]}

    assert (
        tenant.supervisor_client.patch(f"/categories/{create_category(tenant).id}", body).status_code == 404
    )


def test_category_refuses_an_archived_type(tenant):
    type_id = create_qualification_type(tenant).id
    tenant.supervisor_client.patch(f"/qualification-types/{type_id}", {"isArchived": True})

    response = tenant.supervisor_client.post(
        "/categories", {"name": "Platforms", "qualificationTypeIds": [type_id]}
    )

    assert (response.status_code, response.json()["code"]) == (409, "record_type_archived")


@pytest.fixture
def type_ids(tenant):
    return [create_qualification_type(tenant, name).id for name in ("CPCS card", "NPORS card")]


def post_merge(tenant, source_type_ids, target_type_ids):
    source = create_category(tenant, qualification_type_ids=source_type_ids)
    target = create_category(tenant, qualification_type_ids=target_type_ids)
    return tenant.supervisor_client.post(f"/categories/{source.id}/merge", {"targetCategoryId": target.id})


def test_merge_keeps_a_requirement_that_only_the_source_has(tenant, type_ids):
    assert post_merge(tenant, type_ids[:1], []).json()["qualificationTypeIds"] == [str(type_ids[0])]


def test_merge_accepts_only_the_types_that_both_categories_accept(tenant, type_ids):
    assert post_merge(tenant, type_ids[:1], type_ids).json()["qualificationTypeIds"] == [str(type_ids[0])]


def test_merge_of_categories_without_a_common_type_is_refused(tenant, type_ids):
    assert post_merge(tenant, type_ids[:1], type_ids[1:]).json()["code"] == "category_qualifications_differ"
