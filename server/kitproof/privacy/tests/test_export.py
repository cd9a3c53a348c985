from base64 import b64decode
from hashlib import sha256

import orjson

from kitproof.assets.tests.factories import create_missing_report
from kitproof.audit_chain.models import AuditEntry
from kitproof.inspections.tests.factories import create_inspection
from kitproof.inventory.tests.factories import create_stocktake, create_transfer
from kitproof.loans.tests.factories import create_loan
from kitproof.media.tests.factories import create_media
from kitproof.notifications.tests.factories import send_message
from kitproof.privacy.tests.factories import create_renamed_user, create_user_with_history
from kitproof.qualifications.tests.factories import create_qualification
from tests.tenant import create_client


def download_export(client, path="/me/export"):
    return orjson.loads(client.get(path).getvalue())


def test_export_holds_each_kind_of_record(tenant):
    user = create_user_with_history(tenant)
    create_missing_report(tenant, actor=user)
    create_qualification(tenant, user=user)
    create_stocktake(tenant, actor=user)
    create_transfer(tenant, actor=user)

    export = download_export(create_client(user))

    empty_sections = [name for name, rows in export.items() if not rows]
    assert empty_sections == [
        "teams",
        "apiKeys",
        "lastWeeklyEmail",
        "templateVersions",
        "inspectionReviews",
        "qualificationDocuments",
        "recordedQualifications",
        "loanSettlements",
        "certificates",
        "handledDataRequests",
    ]


def test_export_holds_current_and_previous_email(tenant):
    export = download_export(create_client(create_renamed_user(tenant)))

    assert export["user"]["email"] == "wrexley@example.com"
    assert export["accountHistory"][0]["changes"]["after"]["email"] == "quill@example.com"


def test_export_holds_own_coordinates(tenant):
    create_inspection(tenant, lat=53.123456, locationReason="In the yard")

    assert [row["lat"] for row in download_export(tenant.staff_client)["inspections"]] == [53.123456]


def test_export_holds_own_signature_made_on_another_device(tenant):
    signature = create_media(tenant.supervisor, "signature")
    create_loan(tenant, out_signature_key=signature.id)

    [row] = download_export(tenant.staff_client)["signatures"]

    assert sha256(b64decode(row["jpegBase64"])).hexdigest() == signature.sha256


def test_lender_export_omits_borrower_signature(tenant):
    signature = create_media(tenant.supervisor, "signature")
    create_loan(tenant, out_signature_key=signature.id)

    export = download_export(tenant.supervisor_client)

    assert (len(export["loans"]), export["signatures"]) == (1, [])
    assert str(signature.id) not in str([export["loans"], export["photos"]])


def test_reviewer_export_omits_author_coordinates(tenant):
    inspection = create_inspection(tenant, is_failed=True, lat=53.123456, locationReason="In the yard")
    tenant.supervisor_client.post(f"/inspections/{inspection.id}/review")

    export = download_export(tenant.supervisor_client)

    assert len(export["inspectionReviews"]) == 1
    assert "53.123456" not in str(export)


def test_admin_export_omits_email_of_user_they_edited(tenant):
    create_renamed_user(tenant)

    export_text = str(download_export(tenant.admin_client))

    assert "@" not in export_text.replace(tenant.admin.email, "")


def test_export_omits_credentials(tenant):
    user = create_user_with_history(tenant)

    export_text = str(download_export(create_client(user)))

    secrets = [user.password, user.password_links.get().id, user.sessions.first().id]
    assert [secret for secret in secrets if str(secret) in export_text] == []


def test_section_of_several_chunks_is_complete(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.privacy.export.ROWS_PER_CHUNK", 2)
    for title in "ABCDE":
        send_message(tenant, title=title)

    assert [row["title"] for row in download_export(tenant.staff_client)["notifications"]] == list("ABCDE")


def test_export_on_behalf_of_deactivated_user_is_audited(tenant):
    deactivated_user = tenant.create_user(is_active=False)

    export = download_export(tenant.admin_client, f"/users/{deactivated_user.id}/export")

    entry = AuditEntry.unscoped.get(action="data_exported")
    assert export["user"]["email"] == deactivated_user.email
    assert (entry.actor_id, entry.entity_id) == (tenant.admin.id, deactivated_user.id)
