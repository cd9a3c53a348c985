from django.db import migrations

# Every collation is explicit, so the result does not depend on the database's locale.
CREATE_SEARCH_TEXT_FUNCTION = r"""
CREATE FUNCTION build_search_text(source text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    CASE WHEN octet_length(source) = length(source) THEN lower(source COLLATE "C")
    ELSE replace(replace(replace(replace(
        translate(lower(normalize(source, NFKD) COLLATE "und-x-icu"), U&'łøđðħ\0131\03C2', U&'loddhi\03C3'),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th') COLLATE "C"
    END,
    '[!-/:-@[-`{-~\u02bc\u0300-\u036f\u2010-\u205e\u2212]', '', 'g'
)
"""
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
        migrations.RunSQL([CREATE_SEARCH_TEXT_FUNCTION], "DROP FUNCTION build_search_text"),
        migrations.RunSQL([CREATE_SORT_KEY_FUNCTION], "DROP FUNCTION build_sort_key"),
    ]
