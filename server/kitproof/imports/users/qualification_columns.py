"""Matches a header such as "IPAF expiry date" to a qualification type."""

import re
from collections.abc import Sequence

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.headers import split_words
from kitproof.qualifications.models import QualificationType

EXPIRY_WORDS_PATTERN = re.compile(
    r"\b(date of )?(exp(iry|ires|iration)?|valid (until|till|to)|renewal|due)(\.? date| on)?\b", re.IGNORECASE
)
# In "ipaf_expiry" and "IPAFExpiryDate".
WORD_BREAK_PATTERN = re.compile(r"_|(?<=[^\W_])(?=Expir|Date)")
DOCUMENT_WORDS = frozenset(
    {"authorisation", "card", "cert", "certificate", "licence", "license", "ticket", "training"}
)


def extract_type_name(header: str) -> str:
    text = EXPIRY_WORDS_PATTERN.sub(" ", WORD_BREAK_PATTERN.sub(" ", header[:MAX_NAME_LENGTH]))
    return " ".join(re.sub(r"\(\s*\)", " ", text).split()).strip(" .:-")


def list_specific_words(name: str) -> list[str]:
    words = split_words(name)
    return [word for word in words if word not in DOCUMENT_WORDS] or words


def find_qualification_type(header: str, types: Sequence[QualificationType]) -> QualificationType | None:
    """A scheme's acronym stands for the only type of that scheme, unless it has a category: "IPAF 3b"."""
    words = list_specific_words(extract_type_name(header))
    for qualification_type in types:
        if words and list_specific_words(extract_type_name(qualification_type.name)) == words:
            return qualification_type
    scheme_types = [row for row in types if [get_scheme_acronym(row.name)] == words]
    is_only_type = len(scheme_types) == 1 and not re.search(r"\d", scheme_types[0].name)
    return scheme_types[0] if is_only_type else None


def get_scheme_acronym(type_name: str) -> str | None:
    first_word = type_name.partition(" ")[0]
    return first_word.casefold() if first_word.isupper() else None
