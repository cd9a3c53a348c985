from django.dispatch import Signal

# Sent under the write lock with the arguments `write` and `assets`, after assets are created,
# edited, archived, restored or returned to service.
assets_changed = Signal()
