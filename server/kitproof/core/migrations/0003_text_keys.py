import unicodedata

from django.db import migrations

# The non-ASCII capitals of the Latin, Greek, Cyrillic and Armenian blocks that NFKD leaves, and capital ß.
CAPITAL_LETTERS = [
    letter
    for letter in map(chr, [*range(0xC0, 0x590), 0x1E9E])
    if letter != letter.lower() and unicodedata.is_normalized("NFKD", letter)
]
# `lower` depends on the locale or on ICU beyond ASCII, so `translate` lowers those letters. In a database
# with a single-byte encoding, every text takes the first branch, so `normalize` cannot fail.
CREATE_SEARCH_TEXT_FUNCTION = r"""
CREATE FUNCTION build_search_text(source text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    CASE WHEN octet_length(source) = length(source) THEN lower(source COLLATE "C")
    ELSE replace(replace(replace(replace(
        translate(
            translate(lower(normalize(source, NFKD) COLLATE "C"), %(capital_letters)s, %(small_letters)s),
            %(variant_letters)s, %(base_letters)s
        ),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th')
    END,
    '[!-/:-@[-`{-~\u02bc\u0300-\u036f\u2010-\u205e\u2212]', '', 'g'
)
"""
LETTER_PARAMETERS = {
    "capital_letters": "".join(CAPITAL_LETTERS),
    "small_letters": "".join(map(str.lower, CAPITAL_LETTERS)),
    "variant_letters": "łøđðħ\u0131\u03c2",
    "base_letters": "loddhi\u03c3",
}
CREATE_SORT_KEY_FUNCTION = r"""
CREATE FUNCTION build_sort_key(source text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN left(
    build_search_text(regexp_replace(
        regexp_replace(source COLLATE "C", '[0-9]+', '000000000\&', 'g'), '(?<![0-9])0+(?=[0-9]{10})', '', 'g'
    )),
    300  -- Two keys of 4-byte characters fit in one B-tree entry.
)
"""


class Migration(migrations.Migration):
    dependencies = [("core", "0002_initial")]

    operations = [
        migrations.RunSQL(
            [(CREATE_SEARCH_TEXT_FUNCTION, LETTER_PARAMETERS)], "DROP FUNCTION build_search_text"
        ),
        migrations.RunSQL([CREATE_SORT_KEY_FUNCTION], "DROP FUNCTION build_sort_key"),
    ]
