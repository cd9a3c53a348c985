"""Administration of users."""

from collections.abc import Sequence

from kitproof.accounts.models import Team, User
from kitproof.accounts.passwords import hash_new_password
from kitproof.core.errors import ConflictError
from kitproof.writes.transaction import begin_write


def create_user(
    *, actor: User, name: str, email: str, role: str, temporary_password: str, teams: Sequence[Team] = ()
) -> User:
    user = User(organisation_id=actor.organisation_id, name=name, email=email, role=role)
    user.team_ids = sorted({team.id for team in teams})
    user.password = hash_new_password(temporary_password, user, field_name="temporaryPassword")
    user.must_change_password = True
    with begin_write(actor) as write:
        if User.unscoped.filter(email=email).exists():
            raise ConflictError("email_in_use", "A user already has this email.", field_name="email")
        return write.create_row(user)
