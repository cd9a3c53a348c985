from kitproof.accounts.models import Team, User
from kitproof.writes.transaction import begin_write


def create_team(*, actor: User, name: str) -> Team:
    with begin_write(actor) as write:
        return write.create_row(Team(organisation_id=actor.organisation_id, name=name))
