"""Anonymises a user. Compliance records keep the user's id, and show the replacement name."""

from collections.abc import Sequence

import orjson
from django.db import transaction
from django.db.models import QuerySet

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditPayload
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.core.models import Entity
from kitproof.core.naming import convert_to_camel_case
from kitproof.entities.declarations import get_entity_declarations
from kitproof.entities.personal_data import ErasureRules
from kitproof.media.models import Media
from kitproof.privacy.media_deletion import delete_media, delete_pending_files
from kitproof.verification.baselines import keep_verifiable
from kitproof.writes.transaction import Write


def erase_user(write: Write, user: User) -> None:
    erased_sequences: list[int] = []
    for declaration in get_entity_declarations().values():
        if declaration.erasure:
            erased_sequences += apply_erasure_rules(write, user, declaration.model, declaration.erasure)
    delete_unlinked_media(write, user)
    # Verification accepts a missing payload only if this entry lists it.
    write.audit_action(user, PAYLOADS_ERASED_ACTION, after={"sequences": sorted(erased_sequences)})


def delete_unlinked_media(write: Write, user: User) -> None:
    """Delete the private media of `user` that no record names any more, such as a qualification's photo."""
    if media_rows := list(Media.unscoped.filter(signer=user, links=None)):
        delete_media(write, media_rows)
        transaction.on_commit(delete_pending_files, robust=True)


def apply_erasure_rules(write: Write, user: User, model: type[Entity], rules: ErasureRules) -> list[int]:
    """Return the sequences of the entries whose payloads were deleted."""
    if rules.personal_fields is None:
        rules.apply_erasure(write, user)
        return []
    rows = model.unscoped.filter(**{rules.personal_fields.user_field_name: user.id})
    with keep_verifiable(write, rows, rules.personal_fields.field_names):
        erased_sequences = erase_personal_fields(write, rows, rules.personal_fields.field_names)
        rules.apply_erasure(write, user)
    return erased_sequences


def erase_personal_fields(write: Write, rows: QuerySet[Entity], field_names: Sequence[str]) -> list[int]:
    """Reset the fields, unaudited, and return the sequences of the entries whose payloads were deleted."""
    default_row = rows.model()
    write.update_unaudited_rows(list(rows), **{name: getattr(default_row, name) for name in field_names})

    payloads = AuditPayload.unscoped.filter(
        entry__organisation_id=write.organisation_id, entry__entity_id__in=rows.values("id")
    )
    payload_keys = [convert_to_camel_case(name) for name in field_names]
    sequences = [
        sequence
        for sequence, content in payloads.values_list("entry__sequence", "content")
        if has_payload_value(content, payload_keys)
    ]
    payloads.filter(entry__sequence__in=sequences).delete()
    return sequences


def has_payload_value(payload_content: str, keys: list[str]) -> bool:
    snapshots = filter(None, orjson.loads(payload_content).values())
    return any(values.get(key) for values in snapshots for key in keys)
