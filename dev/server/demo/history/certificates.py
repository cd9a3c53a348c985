from datetime import timedelta
from functools import partial
from io import BytesIO
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from django.core.files.uploadedfile import SimpleUploadedFile
from reportlab.pdfgen.canvas import Canvas

from demo.context import HISTORY_DAY_COUNT, Demo, Event
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset, Category
from kitproof.certificates.blocks import apply_due_blocks
from kitproof.certificates.defects import Defect
from kitproof.certificates.models import CertificateType, DefectKind
from kitproof.certificates.services import Examination
from kitproof.certificates.visits import record_visit
from kitproof.documents.formatting import format_date
from kitproof.media.services import upload_media
from kitproof.workflows.categories import update_category

# The starter type that the category of each asset requires, and the days that its certificates have left.
VISITS = [("FL-002", "lifting_other", 75), ("AP-001", "lifting_people", 48), ("LF-011", "lifting_people", 13)]
EXPIRED_ASSET_TAG = "AP-002"


def build_events(demo: Demo) -> list[Event]:
    visits = [
        Event(demo.get_time(HISTORY_DAY_COUNT, 6), partial(certify_category, demo, *row)) for row in VISITS
    ]
    return [*visits, Event(demo.get_time(1, 0), apply_due_blocks)]


def certify_category(demo: Demo, asset_tag: str, starter_key: str, remaining_day_count: int) -> None:
    category = Category.get_visible_rows(demo.admin).get(assets__asset_tag=asset_tag)
    certificate_type = CertificateType.get_visible_rows(demo.admin).get(starter_key=starter_key)
    examinations = {
        asset.id: build_examination(demo, asset, certificate_type, remaining_day_count)
        for asset in category.assets.all()
    }
    record_visit(actor=demo.supervisor, client_id=uuid4(), examinations_by_asset_id=examinations)
    update_category(actor=demo.admin, category=category, certificate_start_dates={certificate_type.id: None})


def build_examination(
    demo: Demo, asset: Asset, certificate_type: CertificateType, remaining_day_count: int
) -> Examination:
    is_expired = asset.asset_tag == EXPIRED_ASSET_TAG
    expires_on = demo.today + timedelta(days=-2 if is_expired else remaining_day_count)
    worn_chain = Defect("Load chain is worn by 2%", DefectKind.TIMED, demo.today + timedelta(days=21))
    lines = [certificate_type.name, describe_asset(asset), f"Next examination due {format_date(expires_on)}"]
    return Examination(
        certificate_type=certificate_type,
        examined_on=expires_on - relativedelta(months=certificate_type.interval_months or 0),
        expires_on=expires_on,
        examiner_name="Ian Rhodes",
        examiner_company="Pennine Inspection",
        reference=f"PI/{asset.asset_tag}",
        document_keys=[upload_report(demo, lines)],
        defects=[worn_chain] if asset.asset_tag == "LF-006" else [],
    )


def upload_report(demo: Demo, lines: list[str]) -> UUID:
    buffer = BytesIO()
    canvas = Canvas(buffer)
    canvas.setFont("Helvetica-Bold", 22)
    canvas.drawString(60, 640, "Sample report of thorough examination")
    canvas.setFont("Helvetica", 16)
    for index, line in enumerate(lines):
        canvas.drawString(60, 580 - 36 * index, line)
    canvas.save()
    file = SimpleUploadedFile("report.pdf", buffer.getvalue())
    media, _ = upload_media(actor=demo.supervisor, file=file, kind="document")
    return media.id
