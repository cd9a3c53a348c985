from django.dispatch import Signal

# Sent with the arguments `write` and `media` when the bytes of a reserved key arrive.
media_uploaded = Signal()
