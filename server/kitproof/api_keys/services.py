from datetime import date
from typing import NamedTuple
from uuid import UUID, uuid4

from rest_framework_api_key.crypto import KeyGenerator

from kitproof.accounts.models import User
from kitproof.api_keys.models import ApiKey
from kitproof.core.errors import ConflictError, ForbiddenError, RequestError
from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date
from kitproof.writes.transaction import Write, begin_write

KEY_GENERATOR = KeyGenerator()


class IssuedKey(NamedTuple):
    api_key: ApiKey
    # Only its hash is stored.
    secret: str


def create_api_key(
    *, actor: User, name: str, expires_on: date | None = None, client_id: UUID | None = None
) -> IssuedKey:
    """A repeated `client_id` reissues its key, since the secret in the lost response cannot be recovered."""
    key_id = client_id or uuid4()
    secret, prefix, hashed_key = KEY_GENERATOR.generate()
    with begin_write(actor) as write:
        if not can_own_api_keys(write.reload_row(actor)):
            raise ForbiddenError("permission_denied", f"User {actor.id} is not an active Admin.")
        if expires_on and expires_on < get_local_date(write.now, DEFAULT_TIME_ZONE):
            raise RequestError(
                "api_key_expiry_past", "expiresOn must not be in the past.", field_name="expiresOn"
            )
        values = {"name": name, "prefix": prefix, "hashed_key": hashed_key, "expires_on": expires_on}
        if stored_key := ApiKey.unscoped.filter(pk=key_id).first():
            check_reissuable(stored_key, actor)
            return IssuedKey(write.update_row(stored_key, action="reissued", **values), secret)
        api_key = ApiKey(
            id=key_id, organisation_id=actor.organisation_id, created_by=actor, created_at=write.now, **values
        )
        return IssuedKey(write.create_row(api_key), secret)


def check_reissuable(api_key: ApiKey, actor: User) -> None:
    if api_key.created_by_id != actor.id or api_key.last_used_at or api_key.revoked_at:
        message = f"clientId {api_key.id} belongs to another author, or to a used or revoked key."
        raise ConflictError("client_id_conflict", message)


def revoke_api_key(*, actor: User, api_key: ApiKey) -> ApiKey:
    with begin_write(actor) as write:
        api_key = write.reload_row(api_key)
        if api_key.revoked_at is None:
            write.update_row(api_key, action="revoked", revoked_at=write.now, revoked_by=actor)
    return api_key


def revoke_user_api_keys(write: Write, user: User) -> None:
    api_keys = ApiKey.unscoped.filter(created_by=user, revoked_at=None)
    write.update_rows(((api_key, {"revoked_at": write.now}) for api_key in api_keys), action="revoked")


def can_own_api_keys(user: User) -> bool:
    return user.is_admin and user.is_active
