from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed

from kitproof.accounts.models import PasswordLink, Session, User
from kitproof.accounts.rate_limits import clear_attempts, count_attempt
from kitproof.accounts.sessions import SessionTokens, end_all_sessions, renew_session
from kitproof.core.errors import NotFoundError, RequestError
from kitproof.writes.transaction import Write, begin_write


def hash_new_password(password: str, user: User, *, field_name: str) -> str:
    """Validate `password` for `user` and return its hash. It is slow: call it outside `begin_write`."""
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise RequestError(str(error.error_list[0].code), error.messages[0], field_name=field_name) from error
    return make_password(password)


def change_password(*, session: Session, current_password: str, new_password: str) -> SessionTokens:
    """Invalidate every token of the user and return new ones for `session`."""
    actor = session.user
    count_attempt("password_change_per_account", str(actor.id))
    if not actor.check_password(current_password):
        raise RequestError(
            "incorrect_password", "currentPassword is incorrect.", field_name="currentPassword"
        )
    clear_attempts("password_change_per_account", str(actor.id))
    if new_password == current_password:
        raise RequestError(
            "password_unchanged", "newPassword equals currentPassword.", field_name="newPassword"
        )
    password_hash = hash_new_password(new_password, actor, field_name="newPassword")
    with begin_write(actor) as write:
        unchanged_sessions = Session.objects.filter(pk=session.pk, generation=session.generation)
        current_session = unchanged_sessions.select_for_update().first()
        if current_session is None:
            raise AuthenticationFailed("The session ended during the request.", "session_ended")
        store_password(write, current_session.user, password_hash, action="password_changed")
        return renew_session(current_session)


def redeem_password_link(*, link: PasswordLink, user: User, password: str) -> None:
    """Store `password`, which the caller has validated, for `user` of `link`."""
    password_hash = make_password(password)
    with begin_write(user) as write:
        if not PasswordLink.objects.filter(pk=link.pk).exists():
            raise NotFoundError("not_found", f"Password link {link.pk} has been used or revoked.")
        user = write.reload_row(user)
        action = "invitation_accepted" if user.invitation_expires_at else "password_reset"
        store_password(write, user, password_hash, action=action)
        end_all_sessions(user)


def store_password(
    write: Write, user: User, password_hash: str, *, action: str, is_temporary: bool = False
) -> None:
    """Replace the password of `user` and invalidate their emailed links. The caller ends their sessions."""
    changes = {"must_change_password": is_temporary, "invitation_expires_at": None}
    if all(getattr(user, name) == value for name, value in changes.items()):
        # `update_row` writes no audit entry when only the unaudited password changes.
        write.audit_action(user, action)
    write.update_row(user, action=action, password=password_hash, has_invitation_failed=False, **changes)
    user.password_links.all().delete()
    transaction.on_commit(lambda: clear_attempts("sign_in_per_account", str(user.email)))
