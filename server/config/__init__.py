import os

# Importing the Celery application binds every shared_task to it in API processes too.
from config.celery import app as celery_app

__all__ = ["celery_app"]

# NumPy reads this on import. Without it, comparing one photo occupies every core.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
