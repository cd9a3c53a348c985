import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("loans", "0006_repair_closed_loans")]

    operations = [
        migrations.RemoveConstraint(model_name="loanrequest", name="loan_request_open_unique"),
        migrations.AddField(model_name="loanrequest", name="booking_id", field=models.UUIDField(null=True)),
        migrations.AddField(model_name="loanrequest", name="start_at", field=models.DateTimeField(null=True)),
        migrations.AddField(
            model_name="loanrequest", name="cancelled_at", field=models.DateTimeField(null=True)
        ),
        migrations.AddField(
            model_name="loanrequest",
            name="cancelled_by",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
    ]
