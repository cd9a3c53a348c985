"""Records show their author's current name, so a new name must not read as another user's."""

import re
import unicodedata

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError

HOMOGLYPHS = str.maketrans("i1\u0131\u01420\u00f8", "lllloo")
# Scripts with letters that cannot be told from Latin ones.
CONFUSABLE_SCRIPTS = {"ARMENIAN", "CHEROKEE", "CYRILLIC", "GREEK"}


def check_rename_allowed(*, actor: User, user: User, name: str) -> None:
    """Only an Admin may make namesakes. Only users that `actor` can see are compared, so none is revealed."""
    words = split_name_words(name)
    if actor.is_admin or words == split_name_words(user.name):
        return
    other_names = User.get_visible_rows(actor).exclude(pk=user.pk).values_list("name", flat=True)
    if has_mixed_scripts(words) or any(
        is_confusable(words, split_name_words(other)) for other in other_names
    ):
        message = f"name {name!r} could be mistaken for another user's. Only an Admin may set it."
        raise ConflictError("user_name_confusable", message, field_name="name")


def split_name_words(name: str) -> list[str]:
    """Ignore letter case, accents, punctuation, invisible characters and Latin homoglyphs."""
    text = unicodedata.normalize("NFKD", name).casefold().translate(HOMOGLYPHS)
    return re.sub(r"[^\w\s]|_", "", text).split()


def is_confusable(words: list[str], other_words: list[str]) -> bool:
    """Return whether `words` spell `other_words`, or contain that full name in any order."""
    return "".join(words) == "".join(other_words) or (len(other_words) > 1 and set(other_words) <= set(words))


def has_mixed_scripts(words: list[str]) -> bool:
    scripts = {unicodedata.name(letter, "").partition(" ")[0] for letter in "".join(words)}
    return "LATIN" in scripts and not scripts.isdisjoint(CONFUSABLE_SCRIPTS)
