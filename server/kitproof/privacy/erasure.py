"""Anonymises a user. Compliance records keep the user's id, and show the replacement name."""

import orjson

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditPayload
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.core.models import Entity
from kitproof.core.naming import convert_to_camel_case
from kitproof.entities.declarations import get_entity_declarations
from kitproof.entities.personal_data import PersonalFields
from kitproof.writes.transaction import Write


def erase_user(write: Write, user: User) -> None:
    erased_sequences: list[int] = []
    for declaration in get_entity_declarations().values():
        rules = declaration.erasure
        if rules and rules.personal_fields:
            erased_sequences += erase_personal_fields(write, user, declaration.model, rules.personal_fields)
        if rules and rules.apply_erasure:
            rules.apply_erasure(write, user)
    # Verification accepts a missing payload only if this entry lists it.
    write.audit_action(user, PAYLOADS_ERASED_ACTION, after={"sequences": sorted(erased_sequences)})


def erase_personal_fields(
    write: Write, user: User, model: type[Entity], personal_fields: PersonalFields
) -> list[int]:
    """Reset the fields, unaudited, and return the sequences of the entries whose payloads were deleted."""
    rows = model.unscoped.filter(**{personal_fields.user_field_name: user.id})
    default_row = model()
    default_values = {name: getattr(default_row, name) for name in personal_fields.field_names}
    write.update_unaudited_rows(list(rows), **default_values)

    payloads = AuditPayload.unscoped.filter(
        entry__organisation_id=user.organisation_id, entry__entity_id__in=rows.values("id")
    )
    payload_keys = [convert_to_camel_case(name) for name in personal_fields.field_names]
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
