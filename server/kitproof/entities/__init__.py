"""What each app declares, in its `entities.py`, for the audit trail, data export, erasure and retention."""
