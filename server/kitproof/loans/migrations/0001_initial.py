import datetime
import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.functions.comparison
import django.db.models.manager
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="LoanRequest",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("due_at", models.DateTimeField()),
                ("note", models.TextField(default="")),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("requested", "Requested"),
                            ("approved", "Approved"),
                            ("declined", "Declined"),
                            ("cancelled", "Cancelled"),
                            ("fulfilled", "Fulfilled"),
                            ("expired", "Expired"),
                        ],
                        default="requested",
                        max_length=16,
                    ),
                ),
                ("requested_at", models.DateTimeField()),
                ("decided_at", models.DateTimeField(null=True)),
                ("decision_reason", models.TextField(default="")),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="loan_requests",
                        to="assets.asset",
                    ),
                ),
                (
                    "borrower_user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "decided_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.site"
                    ),
                ),
            ],
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
        migrations.CreateModel(
            name="Loan",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("recorded_offline", models.BooleanField(default=False)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("location_unverified", "Location Unverified"),
                                ("critical_item_not_applicable", "Critical Item Not Applicable"),
                                ("device_clock_ahead", "Device Clock Ahead"),
                                ("asset_archived", "Asset Archived"),
                                ("assignment_closed", "Assignment Closed"),
                                ("template_outdated", "Template Outdated"),
                                ("media_missing", "Media Missing"),
                            ],
                            max_length=40,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                ("out_at", models.DateTimeField()),
                ("signed_due_at", models.DateTimeField()),
                ("out_condition", models.JSONField()),
                ("out_signature_key", models.UUIDField()),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("overdue", "Overdue"), ("returned", "Returned")],
                        default="active",
                        max_length=16,
                    ),
                ),
                ("due_at", models.DateTimeField()),
                ("extensions", models.JSONField(default=list)),
                ("returned_at", models.DateTimeField(null=True)),
                ("return_condition", models.JSONField(null=True)),
                ("return_signature_key", models.UUIDField(null=True)),
                ("has_conflict", models.BooleanField(default=False)),
                (
                    "conflict_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("asset_on_loan", "Asset On Loan"),
                            ("asset_out_of_service", "Asset Out Of Service"),
                            ("asset_archived", "Asset Archived"),
                            ("borrower_inactive", "Borrower Inactive"),
                            ("loan_request_closed", "Loan Request Closed"),
                        ],
                        default="",
                        max_length=24,
                    ),
                ),
                ("settled_at", models.DateTimeField(null=True)),
                ("settlement_note", models.TextField(default="")),
                (
                    "asset",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="loans",
                        to="assets.asset",
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "borrower_user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "issued_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "return_signer",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "settled_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.site"
                    ),
                ),
                (
                    "loan_request",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="loans",
                        to="loans.loanrequest",
                    ),
                ),
            ],
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
        migrations.CreateModel(
            name="LoanReturn",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("recorded_offline", models.BooleanField(default=False)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("location_unverified", "Location Unverified"),
                                ("critical_item_not_applicable", "Critical Item Not Applicable"),
                                ("device_clock_ahead", "Device Clock Ahead"),
                                ("asset_archived", "Asset Archived"),
                                ("assignment_closed", "Assignment Closed"),
                                ("template_outdated", "Template Outdated"),
                                ("media_missing", "Media Missing"),
                            ],
                            max_length=40,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                ("returned_at", models.DateTimeField()),
                ("condition", models.JSONField()),
                ("signature_key", models.UUIDField()),
                ("is_duplicate", models.BooleanField()),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "loan",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="returns", to="loans.loan"
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "signer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
        migrations.AddIndex(
            model_name="loanrequest",
            index=models.Index(fields=["organisation", "requested_at", "id"], name="loan_request_time_index"),
        ),
        migrations.AddIndex(
            model_name="loanrequest",
            index=models.Index(
                fields=["borrower_user", "requested_at", "id"], name="loan_request_borrower_index"
            ),
        ),
        migrations.AddIndex(
            model_name="loanrequest",
            index=models.Index(
                condition=models.Q(("status__in", ["requested", "approved"])),
                fields=["due_at"],
                name="loan_request_due_index",
            ),
        ),
        migrations.AddConstraint(
            model_name="loanrequest",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["requested", "approved"])),
                fields=("organisation", "asset", "borrower_user"),
                name="loan_request_open_unique",
            ),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(fields=["organisation", "out_at", "id"], name="loan_time_index"),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(fields=["organisation", "returned_at", "id"], name="loan_return_time_index"),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(fields=["asset", "out_at", "id"], name="loan_asset_index"),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(fields=["borrower_user", "out_at", "id"], name="loan_borrower_index"),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(
                condition=models.Q(("returned_at", None)), fields=["asset"], name="loan_open_index"
            ),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(
                condition=models.Q(("status", "active")), fields=["due_at"], name="loan_due_index"
            ),
        ),
        migrations.AddIndex(
            model_name="loan",
            index=models.Index(
                models.F("organisation"),
                django.db.models.functions.comparison.Coalesce(
                    "returned_at",
                    models.Value(datetime.datetime(2200, 1, 1, 0, 0, tzinfo=datetime.UTC)),
                ),
                include=("out_at", "returned_at", "asset", "site"),
                name="loan_interval_index",
            ),
        ),
        migrations.AddConstraint(
            model_name="loan",
            constraint=models.UniqueConstraint(
                condition=models.Q(("has_conflict", False), ("returned_at", None)),
                fields=("asset",),
                name="loan_open_unique",
            ),
        ),
    ]
