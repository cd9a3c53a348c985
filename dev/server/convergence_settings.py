"""The development settings for the convergence test, which signs the same users in many times a minute."""

import gc

import development_settings
from development_settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
RATE_LIMITS = dict.fromkeys(development_settings.RATE_LIMITS, "1000000/minute")

# Fewer garbage collections cost memory, and save CPU time in every request.
gc.set_threshold(50_000)
