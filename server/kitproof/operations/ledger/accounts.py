from django.db.models import Q

from kitproof.accounts.models import Organisation, Team, User
from kitproof.accounts.passwords import store_password
from kitproof.accounts.users import is_last_admin
from kitproof.operations.ledger.base import LedgerKind, ReplayFailure
from kitproof.privacy.data_requests import repeat_erasure
from kitproof.writes.transaction import Write, begin_system_write

REPLAYED_FIELD_NAMES = [
    "name",
    "company",
    "phone",
    "can_sign_in",
    "email",
    "role",
    "team_ids",
    "is_active",
    "must_change_password",
    "invitation_expires_at",
]


def replay_account(write: Write, recorded: User, restored: User | None) -> None:
    """Promotions and new accounts are replayed too, since they may hold the only remaining Admin."""
    if restored and (restored.erased_at or recorded.erased_at):
        return
    recorded.team_ids = sorted(Team.unscoped.filter(pk__in=recorded.team_ids).values_list("id", flat=True))
    if recorded.email:
        release_email(write, recorded)
    if restored is None:
        write.create_row(recorded)
        return
    if restored.password != recorded.password:
        store_password(
            write,
            restored,
            recorded.password,
            action="password_replayed",
            is_temporary=recorded.must_change_password,
        )
    changes = {name: getattr(recorded, name) for name in REPLAYED_FIELD_NAMES}
    write.update_row(restored, action="changes_replayed", **changes)


def release_email(write: Write, recorded: User) -> None:
    """If the address has passed from another user, clear it there. Their own row holds their new one."""
    previous_holder = User.unscoped.filter(email=recorded.email).exclude(pk=recorded.pk).first()
    if previous_holder is None:
        return
    if previous_holder.organisation_id == write.organisation_id:
        write.update_row(previous_holder, action="changes_replayed", email=None)
    else:
        with begin_system_write(previous_holder.organisation_id) as holder_write:
            holder_write.update_row(previous_holder, action="changes_replayed", email=None)


def replay_erasure(write: Write, recorded: User, restored: User | None) -> ReplayFailure | None:
    if restored is None or restored.erased_at:
        return None
    if is_last_admin(restored):
        return ReplayFailure(
            f"User {restored.id} was erased after this backup, but is its last Admin. "
            "Appoint another Admin and repeat the erasure."
        )
    repeat_erasure(write, restored)
    return None


ACCOUNT = LedgerKind(
    name="account",
    model=User,
    condition=Q(),
    field_names=[*REPLAYED_FIELD_NAMES, "password", "created_at", "erased_at"],
    replay_row=replay_account,
)

ERASURE = LedgerKind(
    name="erasure",
    model=User,
    condition=Q(erased_at__isnull=False),
    field_names=[],
    replay_row=replay_erasure,
)


def replay_public_status(write: Write, recorded: Organisation, restored: Organisation | None) -> None:
    if restored:
        write.update_row(restored, is_status_public=recorded.is_status_public)


PUBLIC_STATUS = LedgerKind(
    name="public_status",
    model=Organisation,
    condition=Q(),
    field_names=["is_status_public"],
    replay_row=replay_public_status,
)
