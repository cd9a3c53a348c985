from django.dispatch import Signal

# Sent inside the registration transaction with the argument `write`.
organisation_created = Signal()
