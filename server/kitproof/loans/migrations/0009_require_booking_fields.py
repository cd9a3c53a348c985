from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("loans", "0008_derive_bookings")]

    operations = [
        migrations.AlterField(
            model_name="loanrequest", name="booking_id", field=models.UUIDField(db_index=True)
        ),
        migrations.AlterField(model_name="loanrequest", name="start_at", field=models.DateTimeField()),
        migrations.AddIndex(
            model_name="loanrequest",
            index=models.Index(
                fields=["asset", "start_at"],
                condition=models.Q(("status", "approved")),
                name="loan_request_approved_index",
            ),
        ),
    ]
