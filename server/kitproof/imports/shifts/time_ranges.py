"""Cells such as "07:00-15:00", "Late (1pm to 10pm)" and "7-11, 15-19"."""

import re

TIME = r"(?:\d{1,4}(?:[:.h]\d\d){0,2}(?: ?(?:[ap]\.?m\.?|hrs))?|noon|midday|midnight)"
RANGE_PATTERN = re.compile(rf"(?<![\w.-])({TIME}) ?(?:[-\u2010-\u2015~]|to|till|until) ?({TIME})(?![\w:-])")
SHORT_MERIDIEM_PATTERN = re.compile(r"(?<=\d)([ap])\b(?!\.m)")
BRACKETED_NOTE_PATTERN = re.compile(r"\([^()]*\)")


def split_time_ranges(text: str) -> list[tuple[str, str]]:
    """Return the start and end of each range, or no range if `text` has other digits that may be a time."""
    text = SHORT_MERIDIEM_PATTERN.sub(r"\1m", text.lower())
    text_outside_brackets = BRACKETED_NOTE_PATTERN.sub(" ", text)
    if RANGE_PATTERN.search(text_outside_brackets):
        text = text_outside_brackets
    has_other_digits = any(character.isdigit() for character in RANGE_PATTERN.sub(" ", text))
    return [] if has_other_digits else RANGE_PATTERN.findall(text)
