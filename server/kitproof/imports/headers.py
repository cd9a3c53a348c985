"""Matches headers to fields by their words."""

import re
from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256
from typing import NamedTuple

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.fields import Field

BRACKETED_NOTE_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*\]")
# Shelf writes the header of a custom field as "cf: Brand, type: option".
CUSTOM_FIELD_MARKUP_PATTERN = re.compile(r"^cf:\s*|,\s*type:.*$", re.IGNORECASE)
CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")
WORD_PATTERN = re.compile(r"[^\W_]+|#")
SYNONYMS = {
    "#": "number",
    "no": "number",
    "nr": "number",
    "num": "number",
    "ref": "reference",
    "desc": "description",
    "qty": "quantity",
    "insp": "inspection",
    "inspected": "inspection",
    "tested": "test",
    "exam": "examination",
    "examined": "examination",
    "exp": "expiry",
    "expires": "expiry",
    "expiration": "expiry",
}
# Adding one of these to a header does not change its meaning: "Tool category name" is "Category".
GENERIC_WORDS = frozenset(
    {"appliance", "asset", "device", "equipment", "instrument", "item", "machine", "plant", "product"}
    | {"tool", "unit", "vehicle", "current", "default", "name", "of", "our", "the"}
)


class HeaderMatch(NamedTuple):
    field: Field
    # Of several columns that match one field, the one with the lowest rank is used.
    rank: tuple[int, int]


def remove_header_markup(header: str) -> str:
    return " ".join(CUSTOM_FIELD_MARKUP_PATTERN.sub("", header[:MAX_NAME_LENGTH]).split())


def split_words(header: str) -> list[str]:
    text = CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", remove_header_markup(header)).casefold()
    return [SYNONYMS.get(word, word) for word in WORD_PATTERN.findall(text)]


def build_header_key(header: str) -> str:
    """Drop letter case and punctuation: "Serial_No." becomes "serialnumber"."""
    return "".join(split_words(header))


def compute_header_digest(header: str) -> str:
    return sha256(build_header_key(header).encode()).hexdigest()


class HeaderMatcher:
    def __init__(self, fields: Sequence[Field]) -> None:
        self.fields = fields
        self.matches_by_key: dict[str, HeaderMatch] = {}
        self.candidates_by_specific_words = defaultdict(list)
        self.keywords = [(set(split_words(text)), field) for field in fields for text in field.keywords]
        for field in fields:
            for index, header in enumerate(field.headers):
                words = frozenset(split_words(header))
                self.matches_by_key.setdefault(build_header_key(header), HeaderMatch(field, (index, 0)))
                self.candidates_by_specific_words[words - GENERIC_WORDS].append((words, field, index))

    def match_usual_header(self, header: str) -> HeaderMatch | None:
        """Match one of `Field.headers` in any word order, with any generic words and bracketed note."""
        word_list = split_words(BRACKETED_NOTE_PATTERN.sub(" ", header[:MAX_NAME_LENGTH]))
        # The brackets can be part of a name, such as that of a certificate type.
        for key in (build_header_key(header), "".join(word_list)):
            if match := self.matches_by_key.get(key):
                return match
        words = frozenset(word_list)
        for usual_words, field, index in self.candidates_by_specific_words.get(words - GENERIC_WORDS, ()):
            if usual_words <= words:
                return HeaderMatch(field, (index, len(words - usual_words)))
        return None

    def match_keywords(self, header: str) -> HeaderMatch | None:
        """The earliest field that matches is used."""
        words = set(split_words(header))
        for index, (keywords, field) in enumerate(self.keywords):
            if keywords <= words and words.isdisjoint(field.excluded_words):
                return HeaderMatch(field, (len(field.headers) + index, len(words - keywords)))
        return None

    def find_unlisted_headers(self, headers: Sequence[str]) -> dict[int, HeaderMatch]:
        """Return the matches of each `Field.find_columns`, by column index."""
        return {
            index: HeaderMatch(field, (len(field.headers), 0))
            for field in self.fields
            if field.find_columns
            for index in field.find_columns(headers)
        }

    def match_columns(self, headers: Sequence[str]) -> dict[str, list[int]]:
        """Return the column indexes of each field that has any, by field name."""
        ranked_indexes = defaultdict(list)
        unlisted_matches = self.find_unlisted_headers(headers)
        for index, header in enumerate(headers):
            if (
                match := self.match_usual_header(header)
                or unlisted_matches.get(index)
                or self.match_keywords(header)
            ):
                ranked_indexes[match.field].append((match.rank, index))
        return {
            field.name: [index for _, index in (items if field.is_repeatable else [min(items)])]
            for field, items in ranked_indexes.items()
        }
