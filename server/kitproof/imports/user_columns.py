"""The columns that identify a user, in a shift file or a user file."""

from kitproof.core.naming import build_name_key
from kitproof.imports.fields import Field
from kitproof.imports.rows import Row

EMAIL = Field(
    "email",
    ("Email", "Work Email", "Email Address", "Employee Email", "Staff Email", "User Email"),
    keywords=("work email", "company email", "email", "e-mail"),
    excluded_words=("manager", "supervisor", "emergency", "kin", "sent", "verified", "notifications"),
)
FULL_NAME = Field(
    "name",
    (
        *("Name", "Member", "Employee Name", "Full Name", "Staff Name", "Display Name", "Staff Member"),
        *(
            "Team Member",
            "Employee",
            "Staff",
            "Person",
            "Assigned To",
            "Worker",
            "Operative",
            "Driver",
            "User",
        ),
    ),
)
FIRST_NAME = Field("firstName", ("First Name", "First Names", "Forename", "Forenames", "Given Name", "First"))
LAST_NAME = Field("lastName", ("Last Name", "Surname", "Family Name", "Last"))

USER_FIELDS = [EMAIL, FULL_NAME, FIRST_NAME, LAST_NAME]


def get_name_field(row: Row) -> Field:
    """Return the field on which to report a problem with the name."""
    return row.choose_field(FULL_NAME, FIRST_NAME, LAST_NAME)


def get_user_field(row: Row) -> Field:
    return EMAIL if row.get_text(EMAIL) else get_name_field(row)


def read_full_name(row: Row) -> str:
    """Beside a Surname column, a Name column may hold either the first name or the whole name."""
    name, first_name, last_name = (row.get_text(field) for field in (FULL_NAME, FIRST_NAME, LAST_NAME))
    if first_name and last_name:
        return f"{first_name} {last_name}"
    is_whole_name = " " in name and build_name_key(last_name) in build_name_key(name)
    return name if is_whole_name else f"{first_name or name} {last_name}".strip()
