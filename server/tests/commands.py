import os
import subprocess
import sys

from django.conf import settings


def run_production_command(arguments, **variables):
    """Run manage.py with the production settings. A variable whose value is None is unset."""
    environment = os.environ | {"DJANGO_SETTINGS_MODULE": None} | variables
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )
