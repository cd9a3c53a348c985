"""The code that the first registration needs, so that a stranger cannot become a new server's Admin."""

import re
from textwrap import wrap

from django.conf import settings
from django.utils.crypto import constant_time_compare, salted_hmac

from kitproof.accounts.models import Organisation
from kitproof.core.errors import ForbiddenError

DIGIT_COUNT = 16
DIGITS_PER_GROUP = 4
SEPARATOR_PATTERN = re.compile(r"\W")


def is_setup_code_required() -> bool:
    return settings.REQUIRE_SETUP_CODE and not Organisation.unscoped.exists()


def compute_setup_code() -> str:
    """The code is derived from SECRET_KEY, so every process agrees on it and nothing stores it."""
    digest = salted_hmac("kitproof.accounts.setup_code", "", algorithm="sha256").hexdigest()
    return "-".join(wrap(digest[:DIGIT_COUNT].upper(), DIGITS_PER_GROUP))


def check_setup_code(setup_code: str) -> None:
    if is_setup_code_required() and not constant_time_compare(
        normalise_code(setup_code), normalise_code(compute_setup_code())
    ):
        message = "setupCode must be the output of `manage.py print_setup_code`."
        raise ForbiddenError("setup_code_invalid", message, field_name="setupCode")


def normalise_code(code: str) -> str:
    return SEPARATOR_PATTERN.sub("", code).upper()
