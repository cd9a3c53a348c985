from django.dispatch import Signal

# Sent under the write lock with the arguments `write` and `template`, for every version after the first.
template_version_created = Signal()
