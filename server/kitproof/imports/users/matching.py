"""Finds the stored user that a row describes: by e-mail address, or else by name and company."""

from collections import defaultdict
from collections.abc import Hashable, Iterator
from typing import NamedTuple
from uuid import UUID

from kitproof.accounts.erasure_markers import select_erased_emails
from kitproof.accounts.models import User
from kitproof.core.naming import build_name_key, build_user_key
from kitproof.imports.problems import SkipReason
from kitproof.imports.rows import Row
from kitproof.imports.user_columns import EMAIL, get_name_field, get_user_field
from kitproof.imports.users.rows import UserRow


class UserMatch(NamedTuple):
    user_row: UserRow
    # None for a new user.
    user: User | None
    has_namesake: bool = False


class UserMatcher:
    def __init__(self, organisation_id: UUID, user_rows: list[UserRow]) -> None:
        file_emails = {user_row.email for user_row in user_rows if user_row.email}
        users = User.get_organisation_rows(organisation_id).filter(erased_at=None)
        foreign_users = User.unscoped.filter(email__in=file_emails).exclude(organisation_id=organisation_id)
        self.foreign_emails = set(foreign_users.values_list("email", flat=True))
        self.erased_emails = select_erased_emails(organisation_id, file_emails)
        self.users_by_email = {user.email: user for user in users if user.email}
        self.users_by_name: dict[str, list[User]] = defaultdict(list)
        self.users_by_name_and_company: dict[tuple[str, str], list[User]] = defaultdict(list)
        # A user whose address is in the file belongs to that row, so no other row matches their name.
        for user in users:
            if user.email not in file_emails:
                self.users_by_name[build_user_key(user.name)].append(user)
                self.users_by_name_and_company[build_name_and_company_key(user)].append(user)

    def match_row(self, user_row: UserRow) -> UserMatch | None:
        """Return None after recording a problem or a skip reason on the row."""
        row = user_row.row
        candidates = self._list_candidates(user_row)
        active_users = [user for user in candidates if user.is_active]
        # A new address can belong to a borrower who had none, but never replaces another address.
        users = [user for user in active_users if not user_row.email or user.email in (None, user_row.email)]
        if user_row.email in self.foreign_emails:
            row.add_problem(EMAIL, "email_in_use")
        elif len(users) > 1:
            row.add_problem(get_name_field(row), "user_ambiguous", user_row.name)
        elif users:
            return UserMatch(user_row, users[0])
        elif candidates and not active_users:
            row.mark_skipped(SkipReason.USER_DEACTIVATED)
        elif user_row.email in self.erased_emails:
            row.mark_skipped(SkipReason.USER_ERASED)
        else:
            return UserMatch(user_row, None, has_namesake=bool(candidates))
        return None

    def _list_candidates(self, user_row: UserRow) -> list[User]:
        """A blank company, in the row or in the stored user, agrees with any other."""
        if user_row.email in self.users_by_email:
            return [self.users_by_email[user_row.email]]
        name_key, company_key = build_name_and_company_key(user_row)
        if users := self.users_by_name_and_company[name_key, company_key]:
            return users
        return self.users_by_name_and_company[name_key, ""] if company_key else self.users_by_name[name_key]


def build_name_and_company_key(user: User | UserRow) -> tuple[str, str]:
    return build_user_key(user.name), build_name_key(user.company)


def match_users(organisation_id: UUID, user_rows: list[UserRow]) -> Iterator[UserMatch]:
    """Yield one match for each user. A later row for the same user is skipped, or invalid if it differs."""
    matcher = UserMatcher(organisation_id, user_rows)
    first_rows: dict[Hashable, Row] = {}
    for match in filter(None, map(matcher.match_row, user_rows)):
        user_row, row = match.user_row, match.user_row.row
        first_row = first_rows.setdefault(
            match.user or user_row.email or build_name_and_company_key(user_row), row
        )
        if first_row is row:
            yield match
        elif first_row.cells == row.cells:
            row.mark_skipped(SkipReason.REPEATED_ROW)
        else:
            row.add_problem(get_user_field(row), "user_repeated", user_row.identity)
