"""Turns a source's shifts into unsaved `Shift` rows of the organisation."""

from dataclasses import dataclass, field

from kitproof.accounts.models import Site, User
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.models import HrConnection
from kitproof.hr.source_shifts import SourceShift, SourceUser
from kitproof.imports.lookups import NameLookup, build_site_lookup, build_user_lookup
from kitproof.shifts.models import MAX_EXTERNAL_ID_LENGTH, Shift, ShiftSource


@dataclass
class MatchResult:
    shifts_by_external_id: dict[str | None, Shift] = field(default_factory=dict)
    unmatched_users: set[SourceUser] = field(default_factory=set)
    unmatched_site_names: set[str] = field(default_factory=set)


def match_shifts(connection: HrConnection, source_shifts: list[SourceShift]) -> MatchResult:
    users = build_user_lookup(connection.organisation_id)
    sites = build_site_lookup(connection.organisation_id)
    users_by_source_user = {
        source_user: find_user(users, source_user) for source_user in {shift.user for shift in source_shifts}
    }
    matches = MatchResult()
    for source_shift in source_shifts:
        source_user = source_shift.user
        if user := users_by_source_user[source_user]:
            site = next(filter(None, map(sites.find_row, source_shift.site_names)), None)
            if site is None and source_shift.site_names:
                matches.unmatched_site_names.add(source_shift.site_names[0])
            add_shift(matches, build_shift(source_shift, user, site or connection.default_site))
        elif source_user.name or source_user.emails:  # An open shift names nobody.
            matches.unmatched_users.add(source_user)
    return matches


def find_user(users: NameLookup[User], source_user: SourceUser) -> User | None:
    """Match by e-mail address, and by name only if `source_user` has no address.

    A matching name with a different address may belong to another user with the same name.
    """
    return next(filter(None, map(users.find_row, source_user.emails or [source_user.name])), None)


def build_shift(source_shift: SourceShift, user: User, site: Site) -> Shift:
    shift = source_shift.period.build_shift(user, site, ShiftSource.HR)
    if shift is None or len(source_shift.external_id) > MAX_EXTERNAL_ID_LENGTH:
        raise HrReadError(FailureCode.RESPONSE_INVALID, "A shift has an invalid period or externalId.")
    shift.external_id = source_shift.external_id or f"{user.id}/{shift.start:%Y-%m-%dT%H:%M:%SZ}"
    return shift


def get_shift_values(shift: Shift) -> dict[str, object]:
    return {"user_id": shift.user_id, "site_id": shift.site_id, "start": shift.start, "end": shift.end}


def add_shift(matches: MatchResult, shift: Shift) -> None:
    first_shift = matches.shifts_by_external_id.setdefault(shift.external_id, shift)
    if get_shift_values(first_shift) != get_shift_values(shift):
        raise HrReadError(FailureCode.RESPONSE_INVALID, "Two different shifts have the same externalId.")
