from uuid import uuid4

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.tests.factories import (
    build_asset_body,
    build_schedule_body,
    create_asset,
    create_category,
    create_missing_report,
    create_schedule,
)
from kitproof.workflows.assets import archive_asset
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_save_call(tenant, actor):
    team = TeamFactory(organisation=tenant.organisation)
    return Call({"id": create_asset(tenant).id}, build_asset_body(tenant, responsibleTeamId=str(team.id)))


def build_bulk_archive_call(tenant, actor):
    return Call(body={"assetIds": [str(create_asset(tenant).id)]})


def build_bulk_edit_call(tenant, actor):
    asset, team = create_asset(tenant), TeamFactory(organisation=tenant.organisation)
    changes = {"templateId": str(asset.template_id), "responsibleTeamId": str(team.id)}
    return Call(body={"assetIds": [str(asset.id)], "changes": changes})


def create_archived_asset(tenant):
    return archive_asset(actor=tenant.admin, asset=create_asset(tenant))


def build_category_call(tenant, actor):
    return Call({"id": create_category(tenant).id}, {"name": f"Hoists {uuid4()}"})


def build_merge_call(tenant, actor):
    return Call({"id": create_category(tenant).id}, {"targetCategoryId": str(create_category(tenant).id)})


def build_schedule_call(tenant, actor):
    schedule, team = create_schedule(tenant), TeamFactory(organisation=tenant.organisation)
    return Call({"id": schedule.id}, build_schedule_body(tenant, schedule.asset, teamId=str(team.id)))


def build_schedule_edit_call(tenant, actor):
    call = build_schedule_call(tenant, actor)
    del call.body["assetId"]
    return call


def build_found_call(tenant, actor):
    return Call({"id": create_missing_report(tenant).asset_ids[0]})


def build_missing_report_call(tenant, actor):
    return Call(body={"clientId": str(uuid4()), "assetIds": [str(create_asset(tenant).id)]})


def build_merge_preview_call(tenant, actor):
    return Call(
        {"id": create_asset(tenant).category_id}, query={"targetCategoryId": create_category(tenant).id}
    )


ACCESS_CASES = [
    AccessCase("GET /categories/starters", "admin"),
    AccessCase("POST /categories/starters", "admin", lambda tenant, actor: Call(body={"names": ["Vans"]})),
    AccessCase("GET /schedules", "staff", build_list_call(create_schedule)),
    AccessCase("GET /schedules/{id}", "staff", build_detail_call(create_schedule)),
    AccessCase("POST /schedules", "supervisor", build_schedule_call),
    AccessCase("PATCH /schedules/{id}", "supervisor", build_schedule_edit_call),
    AccessCase("DELETE /schedules/{id}", "supervisor", build_detail_call(create_schedule)),
    AccessCase("GET /categories", "staff", build_list_call(create_category)),
    AccessCase("GET /categories/{id}", "staff", build_detail_call(create_category)),
    AccessCase("POST /categories", "supervisor", build_category_call),
    AccessCase("PATCH /categories/{id}", "supervisor", build_category_call),
    AccessCase("DELETE /categories/{id}", "supervisor", build_detail_call(create_category)),
    AccessCase(
        "POST /categories/{id}/preview",
        "supervisor",
        build_detail_call(create_category, {"schedules": []}),
        unaudited_reason="It stores nothing.",
    ),
    AccessCase("GET /categories/{id}/merge-preview", "supervisor", build_merge_preview_call),
    AccessCase("POST /categories/{id}/merge", "supervisor", build_merge_call),
    AccessCase("GET /assets", "staff", build_list_call(create_asset)),
    AccessCase("GET /assets/{id}", "staff", build_detail_call(create_asset)),
    AccessCase("GET /assets/{id}/restrictions", "staff", build_detail_call(create_asset)),
    AccessCase("POST /assets", "supervisor", build_save_call),
    AccessCase("PATCH /assets/{id}", "supervisor", build_save_call),
    AccessCase("DELETE /assets/{id}", "supervisor", build_detail_call(create_asset)),
    AccessCase("POST /assets/{id}/archive", "supervisor", build_detail_call(create_asset)),
    AccessCase("POST /assets/bulk-archive", "supervisor", build_bulk_archive_call),
    AccessCase("POST /assets/bulk-edit", "supervisor", build_bulk_edit_call),
    AccessCase("POST /assets/{id}/found", "supervisor", build_found_call),
    AccessCase("GET /missing-reports", "supervisor", build_list_call(create_missing_report)),
    AccessCase("POST /missing-reports", "staff", build_missing_report_call),
    AccessCase("POST /assets/{id}/restore", "supervisor", build_detail_call(create_archived_asset)),
]
