"""Decides what a row changes in a new or stored user."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import date
from uuid import UUID

from kitproof.accounts.borrowers import build_borrower
from kitproof.accounts.models import Team, User
from kitproof.core.naming import build_user_key
from kitproof.core.roles import ROLE_RANKS, Role
from kitproof.imports.plans import Action, Difference, PlannedRow, UnappliedReason
from kitproof.imports.problems import MAX_QUOTED_VALUE_LENGTH
from kitproof.imports.user_columns import EMAIL, FULL_NAME
from kitproof.imports.users.fields import COMPANY, PHONE, ROLE, TEAMS
from kitproof.imports.users.matching import UserMatch
from kitproof.imports.users.rows import QualificationCell, UserRow
from kitproof.qualifications.models import Qualification, QualificationType


@dataclass(frozen=True)
class PlannedUser(PlannedRow):
    """A new user's `record` is a bare borrower, to which `changes` apply as they do to a stored user."""

    differences: list[Difference] = field(default_factory=list)
    # The teams in `changes`.
    team_names: list[str] = field(default_factory=list)
    # These three are unsaved.
    new_teams: list[Team] = field(default_factory=list)
    new_qualification_types: list[QualificationType] = field(default_factory=list)
    qualifications: list[Qualification] = field(default_factory=list)
    has_namesake: bool = False

    @property
    def is_invited(self) -> bool:
        return "email" in self.changes

    @property
    def can_sign_in(self) -> bool:
        return self.is_invited or bool(self.record.can_sign_in)

    def add_difference(
        self, column: str, old_value: str, new_value: str, reason: UnappliedReason | None = None
    ) -> None:
        """A new user has no old values, so only their unapplied values are listed."""
        is_new = self.action == Action.CREATE
        if reason or not is_new:
            self.differences.append(Difference(column, "" if is_new else old_value, new_value, reason))


class UserPlanner:
    def __init__(self, actor: User, *, allow_promotions: bool) -> None:
        self.actor = actor
        self.allow_promotions = allow_promotions
        self.team_names_by_id = dict(
            Team.get_organisation_rows(actor.organisation_id).values_list("id", "name")
        )
        self.qualifications_by_user_and_type: dict[tuple[UUID, UUID], list[Qualification]] = defaultdict(list)
        for row in Qualification.get_organisation_rows(actor.organisation_id):
            self.qualifications_by_user_and_type[row.user_id, row.qualification_type_id].append(row)

    def plan_user(self, match: UserMatch) -> PlannedUser:
        user_row = match.user_row
        item = PlannedUser(
            user_row.row,
            Action.UPDATE if match.user else Action.CREATE,
            match.user or build_borrower(organisation_id=self.actor.organisation_id, name=user_row.name),
            has_namesake=match.has_namesake,
        )
        plan_details(item, user_row)
        if role_text := user_row.row.get_text(ROLE):
            self._plan_role(item, role_text[:MAX_QUOTED_VALUE_LENGTH])
        if user_row.teams:
            self._plan_teams(item, user_row.teams)
        for cell in user_row.qualifications:
            self._plan_qualification(item, cell)
        is_unchanged = match.user and not (item.changes or item.qualifications)
        return replace(item, action=Action.KEEP) if is_unchanged else item

    def _plan_role(self, item: PlannedUser, text: str) -> None:
        role, current_role = text.casefold(), Role(item.record.role)
        if role == current_role:
            return
        reason = self._find_role_refusal(item, role)
        item.add_difference(item.row.get_header(ROLE), current_role.label, text, reason)
        if reason is None:
            item.changes["role"] = role

    def _find_role_refusal(self, item: PlannedUser, role: str) -> UnappliedReason | None:
        """Only a role's exact name counts: "Administrator" and "Site manager" are job titles."""
        if role not in ROLE_RANKS:
            return UnappliedReason.ROLE_UNKNOWN
        if not item.can_sign_in:
            return UnappliedReason.EMAIL_REQUIRED
        if item.record.is_admin:
            return UnappliedReason.ADMIN_KEPT
        is_promotion = item.action == Action.UPDATE and ROLE_RANKS[role] > ROLE_RANKS[item.record.role]
        return UnappliedReason.PROMOTION_NOT_ALLOWED if is_promotion and not self.allow_promotions else None

    def _plan_teams(self, item: PlannedUser, teams: list[Team]) -> None:
        team_ids = sorted(team.id for team in teams)
        if team_ids == sorted(item.record.team_ids):
            return
        old_names = ", ".join(sorted(self.team_names_by_id[team_id] for team_id in item.record.team_ids))
        new_names = ", ".join(sorted(team.name for team in teams))
        reason = None if item.can_sign_in else UnappliedReason.EMAIL_REQUIRED
        item.add_difference(item.row.get_header(TEAMS), old_names, new_names, reason)
        if reason is None:
            item.changes["team_ids"] = team_ids
            item.team_names.extend(team.name for team in teams)
            item.new_teams.extend(team for team in teams if team._state.adding)

    def _plan_qualification(self, item: PlannedUser, cell: QualificationCell) -> None:
        """A qualification is never edited, so only a later expiry is recorded, and never a voided one."""
        stored_rows = self.qualifications_by_user_and_type.get(
            (item.record.id, cell.qualification_type.id), []
        )
        valid_dates = [row.expires_on or date.max for row in stored_rows if not row.voided_at]
        voided_dates = [row.expires_on or date.max for row in stored_rows if row.voided_at]
        latest_date = max(valid_dates, default=None)
        if cell.expires_on == latest_date:
            return
        reason = None
        if cell.expires_on in voided_dates:
            reason = UnappliedReason.QUALIFICATION_VOIDED
        elif latest_date and cell.expires_on < latest_date:
            reason = UnappliedReason.LATER_EXPIRY_STORED
        item.add_difference(
            cell.qualification_type.name, format_expiry(latest_date), format_expiry(cell.expires_on), reason
        )
        if reason is None:
            item.qualifications.append(self._build_qualification(item.record, cell))
            if cell.qualification_type._state.adding:
                item.new_qualification_types.append(cell.qualification_type)

    def _build_qualification(self, user: User, cell: QualificationCell) -> Qualification:
        return Qualification(
            organisation_id=self.actor.organisation_id,
            author_id=self.actor.id,
            user_id=user.id,
            qualification_type=cell.qualification_type,
            expires_on=None if cell.expires_on == date.max else cell.expires_on,
        )


def plan_details(item: PlannedUser, user_row: UserRow) -> None:
    """A blank cell keeps the stored value, as does one that differs only in letter case or name order."""
    for column_field in (FULL_NAME, EMAIL, COMPANY, PHONE):
        name = column_field.name
        old_value, new_value = getattr(item.record, name) or "", getattr(user_row, name)
        if new_value and build_user_key(new_value) != build_user_key(old_value):
            item.changes[name] = new_value
            item.add_difference(item.row.get_header(column_field), old_value, new_value)
    if item.is_invited:
        item.changes["can_sign_in"] = True


def format_expiry(expires_on: date | None) -> str:
    if expires_on is None:
        return ""
    return "No expiry" if expires_on == date.max else f"{expires_on.day} {expires_on:%b %Y}"
