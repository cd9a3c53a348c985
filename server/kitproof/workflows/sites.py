from typing import TypedDict, Unpack

from kitproof.accounts.models import Site, User
from kitproof.accounts.organisations import check_name_is_unique
from kitproof.certificates.blocks import refresh_blocks
from kitproof.writes.transaction import begin_write


class SiteDetails(TypedDict, total=False):
    name: str
    address: str
    lat: float
    lng: float
    radius_m: int
    time_zone: str


def update_site(*, actor: User, site: Site, **details: Unpack[SiteDetails]) -> Site:
    with begin_write(actor) as write:
        site = write.reload_row(site)
        if "name" in details:
            check_name_is_unique(site, details["name"])
        previous_time_zone = site.time_zone
        write.update_row(site, **details)
        if site.time_zone != previous_time_zone:
            refresh_blocks(write, list(site.assets.all()))
    return site
