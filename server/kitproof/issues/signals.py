from django.dispatch import Signal

# Sent under the write lock with the arguments `write` and `issue`, after the asset's status is refreshed.
issue_opened = Signal()
