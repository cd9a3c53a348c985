"""An audience names the users of one organisation who receive a change or an event."""

from uuid import UUID

MEMBERS = "members"
SUPERVISORS = "supervisors"
ADMINS = "admins"


def get_user_audience(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_team_audience(team_id: UUID) -> str:
    return f"team:{team_id}"
