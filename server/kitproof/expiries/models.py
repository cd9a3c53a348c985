from django.db import models


class ReminderState(models.Model):
    """The last day whose expiry reminders were sent, so that an outage delays them but loses none."""

    organisation = models.OneToOneField("accounts.Organisation", models.CASCADE, primary_key=True)
    reminded_on = models.DateField()
