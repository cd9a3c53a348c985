from uuid import uuid4

from kitproof.annotations.services import create_annotation
from kitproof.inspections.tests.factories import create_inspection
from tests.access import AccessCase, Call, build_list_call


def create_inspection_annotation(tenant):
    return create_annotation(
        actor=tenant.staff, client_id=uuid4(), subject=create_inspection(tenant), text="Seen"
    )


def build_create_call(tenant, actor):
    return Call(
        body={"clientId": str(uuid4()), "inspectionId": str(create_inspection(tenant).id), "text": "Seen"}
    )


ACCESS_CASES = [
    AccessCase("GET /annotations", "staff", build_list_call(create_inspection_annotation)),
    AccessCase("POST /annotations", "staff", build_create_call),
]
