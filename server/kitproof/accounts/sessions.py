"""Sign-in and tokens. Refresh tokens are not rotated, so a lost refresh response signs no one out."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from kitproof.accounts.models import Session, User
from kitproof.sync.events import revalidate_sockets

SESSION_CLAIM = "sid"
GENERATION_CLAIM = "gen"


@dataclass(frozen=True)
class SessionTokens:
    access: str
    refresh: str
    session_id: UUID
    user: User


def create_session(user: User) -> SessionTokens:
    return issue_tokens(Session.objects.create(user=user))


def renew_session(session: Session) -> SessionTokens:
    """Invalidate every token of the user. The row of `session` stays, so its device keeps its push token."""
    session.generation += 1
    session.created_at = timezone.now()
    session.save(update_fields=["generation", "created_at"])
    session.user.sessions.exclude(pk=session.pk).delete()
    revalidate_sockets(session.user.organisation_id, session.user_id)
    return issue_tokens(session)


def issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_CLAIM] = str(session.id)
    refresh_token[GENERATION_CLAIM] = session.generation
    return SessionTokens(
        access=str(refresh_token.access_token),
        refresh=str(refresh_token),
        session_id=session.id,
        user=session.user,
    )


def get_sign_in_email(user_id: UUID) -> str:
    """Return the user's address. Without one, return `user_id` as text, which matches no user."""
    return User.unscoped.filter(pk=user_id).values_list("email", flat=True).first() or str(user_id)


def sign_in_user(*, email: str, password: str) -> SessionTokens:
    """`account_deactivated` needs the right `password`, so that it does not reveal who has an account."""
    user = User.unscoped.filter(email=email).first()
    if user is None:
        # Hashing takes as long as a password check, so the response time does not reveal an unknown email.
        make_password(password)
    elif user.check_password(password):
        if not user.is_active:
            raise AuthenticationFailed("The user with this email is deactivated.", "account_deactivated")
        # A password reset, new email or deactivation may have committed during the slow check.
        unchanged_users = User.unscoped.filter(email=email, password=user.password, is_active=True)
        with transaction.atomic():
            if unchanged_users.select_for_update(no_key=True).exists():
                return create_session(user)
    raise AuthenticationFailed("No active user has this email and password.", "invalid_credentials")


def authenticate_access_token(encoded_token: str) -> tuple[Session, datetime]:
    """Return the token's session and the token's expiry time."""
    token = decode_token(AccessToken, encoded_token)
    return get_active_session(token), datetime.fromtimestamp(token["exp"], UTC)


def refresh_access_token(*, refresh: str) -> str:
    token = decode_token(RefreshToken, refresh)
    get_active_session(token)
    assert isinstance(token, RefreshToken)
    return str(token.access_token)


def list_ended_session_ids(*, session_ids: Sequence[UUID]) -> list[UUID]:
    active_sessions = Session.objects.filter(
        pk__in=session_ids, user__is_active=True, created_at__gt=timezone.now() - RefreshToken.lifetime
    )
    active_ids = set(active_sessions.values_list("id", flat=True))
    return [session_id for session_id in session_ids if session_id not in active_ids]


def end_session(*, refresh: str) -> None:
    """Invalidate the session of `refresh`. A session that has already ended is not an error."""
    try:
        session = get_active_session(decode_token(RefreshToken, refresh))
    except AuthenticationFailed:
        return
    session.delete()
    revalidate_sockets(session.user.organisation_id, session.user_id)


def end_all_sessions(user: User) -> None:
    user.sessions.all().delete()
    revalidate_sockets(user.organisation_id, user.id)


def decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed("The token is invalid or has expired.", "token_invalid") from error


def get_active_session(token: Token) -> Session:
    with suppress(Session.DoesNotExist):
        session = Session.objects.select_related("user").get(pk=token[SESSION_CLAIM])
        if session.generation == token.get(GENERATION_CLAIM) and session.user.is_active:
            return session
    raise AuthenticationFailed("The session of the token has ended.", "session_ended")
