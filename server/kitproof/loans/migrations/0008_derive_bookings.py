"""Each earlier request becomes a booking of its own that starts when it was made.

Approvals that overlap are all kept. A handover for either then needs a Supervisor's override.
"""

from itertools import groupby
from operator import attrgetter

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import F, OuterRef, Subquery

from kitproof.core.times import format_iso_instant
from kitproof.verification.data_migrations import attest_migrated_rows


def derive_bookings(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    loan_requests = apps.get_model("loans", "LoanRequest")._default_manager.all()
    loan_requests.update(booking_id=F("id"), start_at=F("requested_at"))
    cancellations = apps.get_model("audit", "AuditEntry")._default_manager.filter(
        organisation_id=OuterRef("organisation_id"), entity_id=OuterRef("pk"), action="cancelled"
    )
    loan_requests.filter(status="cancelled").update(
        cancelled_by=Subquery(cancellations.values("actor_id")[:1]),
        cancelled_at=Subquery(cancellations.values("at")[:1]),
    )
    field_names = ["booking_id", "start_at", "cancelled_by_id", "cancelled_at"]
    attest_migrated_rows(apps, loan_requests, entity_name="loanRequest", field_names=field_names)


def derive_booked_periods(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    approved_requests = apps.get_model("loans", "LoanRequest")._default_manager.filter(status="approved")
    assets = apps.get_model("assets", "Asset")._default_manager
    for asset_id, rows in groupby(approved_requests.order_by("asset_id", "start_at"), attrgetter("asset_id")):
        periods = [
            {"startAt": format_iso_instant(row.start_at), "dueAt": format_iso_instant(row.due_at)}
            for row in rows
        ]
        assets.filter(pk=asset_id).update(booked_periods=periods)


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0010_booked_periods"),
        ("loans", "0007_bookings"),
        ("verification", "0004_attest_categories"),
    ]

    operations = [
        migrations.RunPython(derive_bookings, migrations.RunPython.noop),
        migrations.RunPython(derive_booked_periods, migrations.RunPython.noop),
    ]
