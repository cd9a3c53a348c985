"""Decides from its content what becomes of a column that no field has."""

import re
from dataclasses import replace
from itertools import count

from kitproof.accounts.models import User
from kitproof.assets.models import MAX_CUSTOM_FIELD_COUNT
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from kitproof.core.naming import build_name_key, build_user_key
from kitproof.imports.assets.fields import CUSTOM_FIELD, CUSTOM_FIELD_PREFIX, STATUS
from kitproof.imports.assets.statuses import find_meaning
from kitproof.imports.columns import override_columns
from kitproof.imports.fields import IGNORED
from kitproof.imports.headers import remove_header_markup, split_words
from kitproof.imports.tables import Table, list_column_texts

PERSONAL_HEADER_PATTERN = re.compile(
    r"^names?$|\b(user(name)?|owner|custodian|custody|assignee|employee|staff|person|operator|driver|holder"
    r"|keeper|borrower|contact|inspector|examiner|tester|engineer|technician|manager|supervisor|student"
    r"|responsible|by|who|e ?mail|phone|telephone|tel|mobile|surname|forename|signature|initial"
    r"|(first|last|full) ?name|(allocated|assigned|issued|lent|loaned|out) to)s?\b"
)
CONTACT_DETAILS_PATTERN = re.compile(
    r"\w@[\w-]{1,63}\.[a-z]|(?<![\w-])(\+\d|0[1-8])([ ()-]{0,2}\d){9,11}(?![\w-])", re.IGNORECASE
)
# A column in which this share of the cells are known usable statuses is a status column.
MIN_STATUS_SHARE = 1 / 3


def map_unmatched_columns(table: Table, actor: User) -> Table:
    """Staff can read custom fields, so a column of personal data stays unmapped."""
    field_names = {index: name for name, indexes in table.column_mapping.items() for index in indexes}
    texts_by_index = {
        index: list_column_texts(table, index)
        for index in range(len(table.header.cells))
        if field_names.get(index) in (None, CUSTOM_FIELD.name, IGNORED.name)
    }
    user_names = User.get_organisation_rows(actor.organisation_id).values_list("name", flat=True)
    user_keys = set(map(build_user_key, user_names))
    personal_indexes = [
        index
        for index, texts in texts_by_index.items()
        if is_personal(table.header.cells[index], texts, user_keys)
    ]
    unmatched_indexes = [
        index for index, texts in texts_by_index.items() if texts and index not in field_names
    ]
    status_indexes = [index for index in unmatched_indexes if has_statuses(texts_by_index[index])]
    custom_indexes = [index for index in unmatched_indexes if index not in status_indexes + personal_indexes]
    free_count = max(0, MAX_CUSTOM_FIELD_COUNT - len(table.column_mapping.get(CUSTOM_FIELD.name, [])))
    additions = {STATUS.name: status_indexes, CUSTOM_FIELD.name: custom_indexes[:free_count]}
    column_mapping = override_columns(table.column_mapping, additions, table.fields)
    return replace(table, column_mapping=column_mapping, personal_indexes=personal_indexes)


def is_personal(header: str, texts: list[str], user_keys: set[str]) -> bool:
    return PERSONAL_HEADER_PATTERN.search(" ".join(split_words(header))) is not None or any(
        CONTACT_DETAILS_PATTERN.search(text[:MAX_TEXT_LENGTH])
        or build_user_key(text[:MAX_NAME_LENGTH]) in user_keys
        for text in set(texts)
    )


def has_statuses(texts: list[str]) -> bool:
    return sum(1 for text in texts if find_meaning(text, {})) >= MIN_STATUS_SHARE * len(texts)


def build_custom_field_labels(table: Table) -> dict[int, str]:
    """Return a label that is unique in any letter case, by column index."""
    labels: dict[int, str] = {}
    for index in table.column_mapping.get(CUSTOM_FIELD.name, []):
        label = base_label = parse_label(table.header.cells[index]) or f"Column {index + 1}"
        used_keys = set(map(build_name_key, labels.values()))
        suffixes = (f" {number}" for number in count(2))
        while build_name_key(label) in used_keys:
            suffix = next(suffixes)
            label = base_label[: MAX_NAME_LENGTH - len(suffix)] + suffix
        labels[index] = label
    return labels


def parse_label(header: str) -> str:
    if header.startswith(CUSTOM_FIELD_PREFIX):
        return header.removeprefix(CUSTOM_FIELD_PREFIX)[:MAX_NAME_LENGTH].strip()
    return remove_header_markup(header)
