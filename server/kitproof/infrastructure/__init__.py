"""Access to Celery, Redis and the log."""
