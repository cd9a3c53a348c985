from uuid import uuid4

from kitproof.inspections.tests.factories import create_inspection


def post_annotation(tenant, **fields):
    return tenant.supervisor_client.post("/annotations", {"clientId": str(uuid4()), "text": "Seen"} | fields)


def test_annotations_are_listed_by_inspection(tenant):
    inspection, other_inspection = create_inspection(tenant), create_inspection(tenant)
    post_annotation(tenant, inspectionId=inspection.id, text="Blade ordered")
    post_annotation(tenant, inspectionId=other_inspection.id)

    response = tenant.staff_client.get("/annotations", {"inspectionId": inspection.id})

    assert [annotation["text"] for annotation in response.json()["results"]] == ["Blade ordered"]


def test_annotation_without_subject_is_refused(tenant):
    assert post_annotation(tenant).status_code == 400
