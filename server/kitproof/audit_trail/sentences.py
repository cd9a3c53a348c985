import re

from kitproof.entities.declarations import get_audit_rules

SYSTEM_ACTOR_NAME = "Kitproof"

# Actions that have the same meaning for every entity. An entity's `action_phrases` take precedence.
COMMON_ACTION_PHRASES = {
    "created": "added {record}",
    "updated": "changed {record}",
    "exported": "exported a PDF of {record}",
    "flags_changed": "changed the review flags on {record}",
    "marked_overdue": "marked {record} as overdue",
}

WORD_BOUNDARY_PATTERN = re.compile(r"_|(?=[A-Z])")


def split_identifier(identifier: str) -> str:
    """Return a camelCase or snake_case `identifier` as lower-case words."""
    return WORD_BOUNDARY_PATTERN.sub(" ", identifier).lower()


def build_sentence(*, entity: str, phrase_key: str, actor_name: str, name: str, asset_name: str) -> str:
    rules = get_audit_rules()[entity]
    action_phrase = (
        rules.action_phrases.get(phrase_key)
        or COMMON_ACTION_PHRASES.get(phrase_key)
        or f"{split_identifier(phrase_key)} {{record}}"
    )
    predicate = action_phrase.replace("{record}", rules.record_phrase).format(name=name, asset=asset_name)
    return f"{actor_name} {predicate}"
