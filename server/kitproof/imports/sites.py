"""Resolves the text of a site or location cell."""

from collections.abc import Iterable
from typing import Any

from kitproof.accounts.models import Site
from kitproof.imports.lookups import NameLookup
from kitproof.imports.mappings import compute_value_digest, count_distinct_values
from kitproof.imports.plans import ImportOptions


class SiteLookup(NameLookup[Site]):
    """Finds a site by its name or, failing that, by the user's mapping."""

    def __init__(self, options: ImportOptions) -> None:
        sites = Site.get_organisation_rows(options.actor.organisation_id)
        super().__init__(Site, sites)
        sites_by_id = {str(site.id): site for site in sites}
        self.sites_by_digest = {
            digest: sites_by_id.get(site_id)
            for digest, site_id in options.mappings.site_ids.items()
            if site_id
        }

    def find_row(self, name: str) -> Site | None:
        return super().find_row(name) or self.sites_by_digest.get(compute_value_digest(name))

    def describe_unknown_names(self, texts: Iterable[str]) -> list[dict[str, Any]]:
        """Return the `siteValues` of a result, given one text for each row."""
        unknown_names = (text for text in texts if text and self.build_key(text) not in self.rows_by_key)
        return [
            {"value": name, "row_count": row_count, "site_id": (site := self.find_row(name)) and site.id}
            for name, row_count in count_distinct_values(unknown_names)
        ]
