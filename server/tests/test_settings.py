import os
import subprocess
import sys

from django.conf import settings


def test_default_settings_refuse_to_start_without_secret_key():
    environment = {
        name: value
        for name, value in os.environ.items()
        if name not in ("SECRET_KEY", "DJANGO_SETTINGS_MODULE")
    }

    process = subprocess.run(
        [sys.executable, "manage.py", "check"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert process.returncode == 1
    assert "SECRET_KEY must be set" in process.stderr
