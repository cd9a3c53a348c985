"""Reads one row of a user file. Teams and qualification types that do not exist are built unsaved."""

import re
from dataclasses import dataclass
from datetime import date
from functools import partial

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from kitproof.accounts.models import MAX_PHONE_LENGTH, Team
from kitproof.accounts.serializers import MAX_TEAM_COUNT_PER_USER
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.naming import build_name_key
from kitproof.imports.dates import parse_date
from kitproof.imports.plans import ImportOptions
from kitproof.imports.problems import CellError, SkipReason
from kitproof.imports.rows import Row, parse_text
from kitproof.imports.user_columns import EMAIL, get_name_field, read_full_name
from kitproof.imports.users import fields
from kitproof.imports.users.qualification_columns import extract_type_name
from kitproof.qualifications.models import QualificationType

MAX_EMAIL_LENGTH = 254
# Outlook copies an address as "Sam Reed <sam@example.com>".
EMAIL_WRAPPER_PATTERN = re.compile(r"^mailto:|^[^<>@]*<|>$")
TEAM_SEPARATOR_PATTERN = re.compile(r"[,;|]")
NOTE_PATTERN = re.compile(r"^\W|:|\d[/.-]\d|\b(page \d|printed|generated|exported|updated)", re.IGNORECASE)
GROUP_NAME_PATTERN = re.compile(
    r"\b(crews?|teams?|shifts?|staff|department|office|workshop|warehouse|depot|yard|management"
    r"|(apprentice|(sub-?)?contractor|driver|employee|engineer|fitter|labourer|manager|operative|operator"
    r"|supervisor|visitor)s)( \w)?$|^(days|nights|agency)$",
    re.IGNORECASE,
)
NO_EXPIRY_PATTERN = re.compile(r"no expiry( date)?|(does not|never) expires?|lifetime", re.IGNORECASE)
NOT_HELD_PATTERN = re.compile(r"no?|not (held|required|trained)", re.IGNORECASE)
FORMER_EMPLOYEE_PATTERN = re.compile(
    r"(\w+ )?terminated.*|left|leaver|former|resigned|retired|inactive|disabled|deactivated|no|false",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class QualificationCell:
    qualification_type: QualificationType
    # `date.max` if it never expires.
    expires_on: date


@dataclass(frozen=True, kw_only=True)
class UserRow:
    row: Row
    name: str
    email: str | None
    company: str
    phone: str
    teams: list[Team]
    qualifications: list[QualificationCell]

    @property
    def identity(self) -> str:
        return self.email or self.name


def parse_email(text: str) -> str:
    email = EMAIL_WRAPPER_PATTERN.sub("", text.lower())
    if len(email) > MAX_EMAIL_LENGTH:
        raise CellError("value_too_long")
    try:
        validate_email(email)
    except ValidationError as error:
        raise CellError("email_invalid") from error
    return email


def parse_expiry(text: str, date_order: str) -> date | None:
    """Return None if the user does not hold the qualification."""
    if NOT_HELD_PATTERN.fullmatch(text):
        return None
    return date.max if NO_EXPIRY_PATTERN.fullmatch(text) else parse_date(text, date_order)


class UserRowReader:
    def __init__(self, options: ImportOptions) -> None:
        self.organisation_id = options.actor.organisation_id
        self.parse_expiry = partial(parse_expiry, date_order=options.date_order)
        teams = Team.get_organisation_rows(self.organisation_id)
        self.teams_by_key = {build_name_key(team.name): team for team in teams}
        types = fields.list_qualification_types(self.organisation_id)
        self.types_by_key = {build_name_key(row.name): row for row in types}
        self.types_by_field_name = {fields.get_qualification_field_name(row): row for row in types}

    def read_row(self, row: Row) -> UserRow | None:
        """Return None after recording a problem or a skip reason on `row`."""
        if reason := self._find_skip_reason(row):
            row.mark_skipped(reason)
            return None
        user_row = UserRow(
            row=row,
            name=read_name(row),
            email=row.parse_optional(EMAIL, parse_email),
            company=row.parse_optional(fields.COMPANY, partial(parse_text, max_length=MAX_NAME_LENGTH)) or "",
            phone=row.parse_optional(fields.PHONE, partial(parse_text, max_length=MAX_PHONE_LENGTH)) or "",
            teams=row.parse_optional(fields.TEAMS, self._parse_teams) or [],
            qualifications=self._read_qualifications(row),
        )
        return None if row.problems else user_row

    def _find_skip_reason(self, row: Row) -> SkipReason | None:
        filled_cells = list(filter(None, row.cells))
        if len(filled_cells) == 1 and not row.get_text(EMAIL) and self._is_heading(filled_cells[0]):
            return SkipReason.HEADING
        is_former_employee = FORMER_EMPLOYEE_PATTERN.fullmatch(row.get_text(fields.EMPLOYMENT_STATUS))
        return SkipReason.FORMER_EMPLOYEE if is_former_employee else None

    def _is_heading(self, text: str) -> bool:
        """A row's only cell is a borrower's name unless it is a note or names a group."""
        is_team_name = build_name_key(text) in self.teams_by_key
        return is_team_name or bool(NOTE_PATTERN.search(text) or GROUP_NAME_PATTERN.search(text))

    def _parse_teams(self, text: str) -> list[Team]:
        is_one_name = build_name_key(text) in self.teams_by_key
        names = [text] if is_one_name else [name.strip() for name in TEAM_SEPARATOR_PATTERN.split(text)]
        if len(names) > MAX_TEAM_COUNT_PER_USER:
            raise CellError("value_too_long")
        return list(
            dict.fromkeys(self._get_team(parse_text(name, MAX_NAME_LENGTH)) for name in names if name)
        )

    def _get_team(self, name: str) -> Team:
        key = build_name_key(name)
        if key not in self.teams_by_key:
            self.teams_by_key[key] = Team(organisation_id=self.organisation_id, name=name)
        return self.teams_by_key[key]

    def _read_qualifications(self, row: Row) -> list[QualificationCell]:
        cells = []
        for field in row.table.fields:
            if not (field.is_date and row.has_column(field)):
                continue
            for index, expires_on in row.parse_repeated(field, self.parse_expiry).items():
                header = row.table.header.cells[index]
                qualification_type = self.types_by_field_name.get(field.name) or self._find_named_type(header)
                if qualification_type is None:
                    row.add_problem(field, "qualification_unnamed", header)
                elif expires_on:
                    cells.append(QualificationCell(qualification_type, expires_on))
        return cells

    def _find_named_type(self, header: str) -> QualificationType | None:
        name = extract_type_name(header)
        key = build_name_key(name)
        if name and key not in self.types_by_key:
            self.types_by_key[key] = QualificationType(organisation_id=self.organisation_id, name=name)
        return self.types_by_key.get(key)


def read_name(row: Row) -> str:
    field, name = get_name_field(row), read_full_name(row)
    row.require_text(field)
    try:
        return name and parse_text(name, MAX_NAME_LENGTH)
    except CellError as error:
        row.add_problem(field, error.code, name)
        return ""
