"""Administration of users."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any, TypedDict
from uuid import UUID, uuid4

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError

from kitproof.accounts.models import LinkPurpose, Team, User, UserStatus
from kitproof.accounts.password_links import create_invitation_links, create_password_link
from kitproof.accounts.passwords import hash_new_password, store_password
from kitproof.accounts.rate_limits import count_attempt
from kitproof.accounts.sessions import end_all_sessions
from kitproof.accounts.user_names import check_rename_allowed
from kitproof.core.errors import ConflictError, ForbiddenError
from kitproof.core.partial_updates import drop_omitted_values
from kitproof.core.roles import Role
from kitproof.sync.events import revalidate_sockets
from kitproof.writes.transaction import Write, begin_write


class UserChanges(TypedDict, total=False):
    name: str
    email: str
    role: str
    company: str
    phone: str
    teams: Sequence[Team]
    is_active: bool


def create_user(
    *,
    actor: User,
    name: str,
    email: str,
    role: str,
    company: str = "",
    phone: str = "",
    teams: Sequence[Team] = (),
    temporary_password: str | None = None,
    client_id: UUID | None = None,
) -> User:
    """Add a user. Without `temporary_password`, the user is invited by email."""
    user = User(
        id=client_id or uuid4(),
        organisation_id=actor.organisation_id,
        name=name,
        email=email,
        role=role,
        company=company,
        phone=phone,
    )
    if temporary_password:
        user.password = hash_new_password(temporary_password, user, field_name="temporaryPassword")
        user.must_change_password = True
    else:
        user.set_unusable_password()
    with begin_write(actor) as write:
        user.team_ids = get_existing_team_ids(teams)
        with translate_email_conflict():
            write.create_row(user)
        if not temporary_password:
            invite_user(write, user)
    return user


def apply_user_changes(write: Write, user: User, changes: UserChanges) -> User:
    """An `email` for a user who cannot sign in lets them, and invites them."""
    user = reload_editable_user(write, user)
    role, teams, is_active = changes.get("role", user.role), changes.get("teams"), changes.get("is_active")
    values: dict[str, Any] = {
        name: value for name, value in changes.items() if name not in ("teams", "is_active")
    }
    previous_email = user.email
    is_gaining_sign_in = "email" in changes and not user.can_sign_in
    if is_gaining_sign_in:
        values["can_sign_in"] = True
    elif teams or role != Role.STAFF:
        check_can_sign_in(user, field_name="email")
    if role != Role.ADMIN:
        check_not_last_admin(user)
    if teams is not None:
        values["team_ids"] = get_existing_team_ids(teams)
    with translate_email_conflict():
        write.update_row(user, **values)
    if is_gaining_sign_in:
        invite_user(write, user)
    elif user.email != previous_email:
        replace_links(write, user)
    if is_active is False:
        revoke_access(write, user)
    elif is_active and not user.is_active:
        write.update_row(user, action="reactivated", is_active=True)
        replace_links(write, user)
    revalidate_sockets(user.organisation_id, user.id)
    return user


def update_profile(*, actor: User, name: str | None = None, biometric_enabled: bool | None = None) -> User:
    if actor.must_change_password:
        raise ForbiddenError("password_change_required", "The temporary password must be changed first.")
    changes = drop_omitted_values(name=name, biometric_enabled=biometric_enabled)
    with begin_write(actor) as write:
        user = reload_editable_user(write, actor)
        if name:
            check_rename_allowed(actor=user, user=user, name=name)
        return write.update_row(user, **changes)


def resend_invitation(*, actor: User, user: User) -> User:
    count_attempt("invitation_per_account", str(user.id))
    with begin_write(actor) as write:
        user = write.reload_row(user)
        if user.status == UserStatus.INVITED:
            replace_links(write, user)
        elif user.status == UserStatus.TEMPORARY_PASSWORD:
            store_password(write, user, make_password(None), action="temporary_password_removed")
            end_all_sessions(user)
            invite_user(write, user)
        else:
            raise ConflictError("user_not_invited", f"User {user.id} has the status {user.status}.")
    return user


def set_temporary_password(*, actor: User, user: User, temporary_password: str) -> User:
    if user.id == actor.id:
        raise ConflictError("own_password", "Use POST /auth/password to change the actor's own password.")
    password_hash = hash_new_password(temporary_password, user, field_name="temporaryPassword")
    with begin_write(actor) as write:
        user = reload_editable_user(write, user)
        check_can_sign_in(user)
        store_password(write, user, password_hash, action="temporary_password_set", is_temporary=True)
        end_all_sessions(user)
    return user


def revoke_access(write: Write, user: User) -> None:
    """Deactivate `user` and invalidate their sessions, sockets and emailed links."""
    check_not_last_admin(user)
    write.update_row(user, action="deactivated", is_active=False)
    user.password_links.all().delete()
    end_all_sessions(user)


def is_last_admin(user: User) -> bool:
    """Return whether only `user` can administer the organisation. An unaccepted invitation does not count."""
    if not (user.is_admin and user.is_active):
        return False
    admins = User.get_organisation_rows(user.organisation_id).filter(role=Role.ADMIN, is_active=True)
    return not admins.filter(invitation_expires_at=None).exclude(pk=user.pk).exists()


def check_not_last_admin(user: User) -> None:
    if is_last_admin(user):
        raise ConflictError("last_admin", f"User {user.id} is the last active Admin.")


def check_can_sign_in(user: User, *, field_name: str | None = None) -> None:
    if not user.can_sign_in:
        message = f"User {user.id} is a borrower who cannot sign in."
        raise ConflictError("user_cannot_sign_in", message, field_name=field_name)


def replace_links(write: Write, user: User) -> None:
    """Invalidate the emailed links of `user`, and send a new invitation if they have yet to accept one."""
    user.password_links.all().delete()
    if user.status == UserStatus.INVITED:
        invite_user(write, user)


def invite_user(write: Write, user: User) -> None:
    link = create_password_link(user, LinkPurpose.INVITATION)
    write.update_row(
        user, action="invited", invitation_expires_at=link.expires_at, has_invitation_failed=False
    )


def invite_users(write: Write, users: Sequence[User]) -> None:
    expires_at = create_invitation_links(users)
    write.update_rows(((user, {"invitation_expires_at": expires_at}) for user in users), action="invited")


def reload_editable_user(write: Write, user: User) -> User:
    user = write.reload_row(user)
    if user.erased_at:
        raise ConflictError("user_erased", f"User {user.id} has been erased.")
    return user


def get_existing_team_ids(teams: Sequence[Team]) -> list[UUID]:
    """Omit any of `teams` that was deleted after validation, since `User.team_ids` has no foreign key."""
    return sorted(Team.unscoped.filter(pk__in=[team.id for team in teams]).values_list("id", flat=True))


@contextmanager
def translate_email_conflict() -> Iterator[None]:
    """Raise `email_in_use` for a violation of the unique constraint on `User.email`.

    A query before the write would not be enough: the write lock covers one organisation, and an
    address must be unique across all of them.
    """
    try:
        yield
    except IntegrityError as error:
        raise ConflictError("email_in_use", "A user already has this email.", field_name="email") from error
