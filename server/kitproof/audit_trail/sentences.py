"""The sentence of an audit entry. `{name}` is the record's name, or that of the person it concerns."""

import re

SYSTEM_ACTOR_NAME = "Kitproof"

RECORD_PHRASES = {
    "annotation": "a note about {asset}",
    "asset": "{asset}",
    "assignment": "a check of {asset}",
    "dataRequest": "a data request",
    "hrConnection": "the HR connection",
    "inspection": "a check of {asset}",
    "issue": "an issue with {asset}",
    "loan": "the loan of {asset} to {name}",
    "loanRequest": "the request by {name} to borrow {asset}",
    "loanReturn": "the return of {asset}",
    "media": "a photo or signature",
    "organisation": "the organisation",
    "shift": "a shift for {name}",
    "site": "the site {name}",
    "team": "the team {name}",
    "template": "the template {name}",
    "templateVersion": "a version of the template {name}",
    "user": "the account of {name}",
}

# An action in neither table, such as `archived`, is its own verb.
ACTION_PHRASES = {
    "created": "added {record}",
    "updated": "changed {record}",
    "exported": "exported a PDF of {record}",
    "flags_changed": "changed the review flags on {record}",
    "marked_missing": "marked {record} as missing",
    "marked_overdue": "marked {record} as overdue",
    "payloads_erased": "erased personal details from the audit trail",
    "withdrawn": "withdrew {record}",
}

ENTITY_ACTION_PHRASES = {
    ("asset", "checked"): "updated the check dates of {asset}",
    ("asset", "condition_changed"): "recorded the condition of {asset}",
    ("asset", "exported"): "exported the evidence pack of {asset}",
    ("asset", "rescheduled"): "moved the next check of {asset}",
    ("asset", "returned_to_service"): "returned {asset} to service",
    ("asset", "status_changed"): "changed the status of {asset}",
    ("asset", "undeleted"): "sent a record that brought back the deleted asset {asset}",
    ("assignment", "completed"): "completed the scheduled check of {asset}",
    ("assignment", "created"): "scheduled {record}",
    ("assignment", "recurred"): "triggered the next regular check of {asset}",
    ("assignment", "updated"): "changed the scheduled check of {asset}",
    ("hrConnection", "credentials_changed"): "changed the sign-in details of {record}",
    ("hrConnection", "sync_failed"): "could not sync shifts from the HR system",
    ("hrConnection", "synced"): "synced shifts from the HR system",
    ("issue", "created"): "reported {record}",
    ("loan", "lent"): "recorded {record}",
    ("loan", "returned"): "recorded the return of {asset}, borrowed by {name}",
    ("loan", "settled"): "settled a conflict over {record}",
    ("loanRequest", "fulfilled"): "completed the handover for {record}",
    ("loanRequest", "requested"): "asked to borrow {asset}",
    ("loanReturn", "signed"): "saved the signature for {record}",
    ("media", "signed"): "attached a signature to a loan",
    ("organisation", "backup_requested"): "asked for a backup",
    ("organisation", "created"): "created {record}",
    ("organisation", "records_purged"): "removed records that no longer need to be kept",
    ("organisation", "report_exported"): "exported a report",
    ("user", "data_exported"): "exported the personal data of {name}",
    ("user", "invitation_accepted"): "accepted their invitation",
    ("user", "invited"): "invited {name}",
    ("user", "password_changed"): "changed their password",
    ("user", "password_reset"): "reset their password",
    ("user", "temporary_password_set"): "set a temporary password for {name}",
}

WORD_BOUNDARY_PATTERN = re.compile(r"_|(?=[A-Z])")


def split_identifier(identifier: str) -> str:
    """Return a camelCase or snake_case `identifier` as lower-case words."""
    return WORD_BOUNDARY_PATTERN.sub(" ", identifier).lower()


def build_sentence(*, entity: str, action: str, actor_name: str, name: str, asset_name: str) -> str:
    record_phrase = RECORD_PHRASES.get(entity) or f"a record ({split_identifier(entity)})"
    action_phrase = (
        ENTITY_ACTION_PHRASES.get((entity, action))
        or ACTION_PHRASES.get(action)
        or f"{split_identifier(action)} {{record}}"
    )
    predicate = action_phrase.replace("{record}", record_phrase).format(name=name, asset=asset_name)
    return f"{actor_name} {predicate}"
