from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError

from kitproof.accounts.models import User
from kitproof.core.errors import RequestError


def hash_new_password(password: str, user: User, *, field_name: str) -> str:
    """Validate `password` for `user` and return its hash. It is slow: call it outside `begin_write`."""
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise RequestError(str(error.error_list[0].code), error.messages[0], field_name=field_name) from error
    return make_password(password)
