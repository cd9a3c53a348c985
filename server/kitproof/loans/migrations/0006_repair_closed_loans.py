from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from kitproof.verification.data_migrations import attest_migrated_rows

RETURN_FIELD_NAMES = [
    "returned_at",
    "return_condition",
    "return_signature_key",
    "return_signer_id",
    "needs_review",
]


def clear_closed_conflicts(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Earlier versions kept `has_conflict` on a returned loan."""
    loans = apps.get_model("loans", "Loan")._default_manager
    loan_ids = list(loans.filter(has_conflict=True, returned_at__isnull=False).values_list("id", flat=True))
    cleared_loans = loans.filter(pk__in=loan_ids)
    cleared_loans.update(has_conflict=False)
    attest_migrated_rows(apps, cleared_loans, entity_name="loan", field_names=["has_conflict"])


def promote_late_returns(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Earlier versions stored the first return that arrived after a settlement as a duplicate."""
    loans = apps.get_model("loans", "Loan")._default_manager
    loan_returns = apps.get_model("loans", "LoanReturn")._default_manager
    late_returns = loan_returns.filter(loan__return_signature_key=None).select_related("loan")
    first_returns = list(late_returns.order_by("loan_id", "received_at").distinct("loan_id"))
    for loan_return in first_returns:
        loans.filter(pk=loan_return.loan_id).update(
            returned_at=loan_return.returned_at,
            return_condition=loan_return.condition,
            return_signature_key=loan_return.signature_key,
            return_signer_id=loan_return.signer_id,
            needs_review=loan_return.condition["score"] < loan_return.loan.out_condition["score"],
        )
    promoted_returns = loan_returns.filter(pk__in=[row.pk for row in first_returns])
    promoted_returns.update(is_duplicate=False)
    attest_migrated_rows(apps, promoted_returns, entity_name="loanReturn", field_names=["is_duplicate"])
    returned_loans = loans.filter(pk__in=[row.loan_id for row in first_returns])
    attest_migrated_rows(apps, returned_loans, entity_name="loan", field_names=RETURN_FIELD_NAMES)


class Migration(migrations.Migration):
    dependencies = [("loans", "0005_reviews_and_write_offs"), ("verification", "0004_attest_categories")]

    operations = [
        migrations.RunPython(clear_closed_conflicts, migrations.RunPython.noop),
        migrations.RunPython(promote_late_returns, migrations.RunPython.noop),
    ]
