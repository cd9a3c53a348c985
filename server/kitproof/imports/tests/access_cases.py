from uuid import uuid4

from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import build_upload
from tests.access import AccessCase, Call


def build_shift_call(tenant, actor):
    file = build_upload(f"Email,Start,End\n{tenant.staff.email},2027-01-08 07:00,15:00")
    return Call(body={"file": file, "siteId": tenant.site.id}, body_format="multipart")


def build_asset_call(tenant, actor):
    defaults = {"siteId": tenant.site.id, "templateId": create_template(tenant).id}
    return Call(
        body={"file": build_upload("Name,Category\nDrill,Tools"), **defaults}, body_format="multipart"
    )


def build_user_call(tenant, actor):
    return Call(
        body={"file": build_upload("Name,Company\nDan Price,Northside Roofing")}, body_format="multipart"
    )


ACCESS_CASES = [
    AccessCase("POST /users/import", "admin", build_user_call),
    AccessCase("GET /users/import/sample.csv", "admin"),
    AccessCase("POST /shifts/import", "admin", build_shift_call),
    AccessCase("GET /shifts/import/sample.csv", "admin"),
    AccessCase("POST /assets/import", "supervisor", build_asset_call),
    AccessCase("GET /assets/import/sample.csv", "supervisor"),
    AccessCase(
        "GET /imports/progress", "supervisor", lambda tenant, actor: Call(query={"progressId": uuid4()})
    ),
]
