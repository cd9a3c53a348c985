import re
import unicodedata
from functools import cache


@cache
def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def build_name_key(name: str) -> str:
    """Ignore letter case, spacing, Unicode composition and the style of apostrophe."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().replace("\u2019", "'").split())


def build_user_key(name: str) -> str:
    """Also make "Reed, Sam" equal to "Sam Reed"."""
    return build_name_key(re.sub(r"^([^,]+),([^,]+)$", r"\2 \1", name))
