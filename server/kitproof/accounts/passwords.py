from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError

from kitproof.accounts.models import User
from kitproof.accounts.sessions import SessionTokens, create_session, end_all_sessions
from kitproof.core.errors import RequestError
from kitproof.writes.transaction import begin_write


def hash_new_password(password: str, user: User, *, field_name: str) -> str:
    """Validate `password` for `user` and return its hash. It is slow: call it outside `begin_write`."""
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise RequestError(str(error.error_list[0].code), error.messages[0], field_name=field_name) from error
    return make_password(password)


def change_password(*, actor: User, current_password: str, new_password: str) -> SessionTokens:
    """End every session of `actor` and return the tokens of a new one."""
    if not actor.check_password(current_password):
        raise RequestError(
            "incorrect_password", "currentPassword is incorrect.", field_name="currentPassword"
        )
    password_hash = hash_new_password(new_password, actor, field_name="newPassword")
    with begin_write(actor) as write:
        user = write.reload_row(actor)
        write.update_row(user, password=password_hash, must_change_password=False)
        write.audit_action(user, "password_changed")
        end_all_sessions(user)
        return create_session(user)
