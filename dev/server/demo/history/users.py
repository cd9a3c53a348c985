"""A leaver, and two new starters who have not signed in yet."""

from demo.context import Demo, Event
from demo.organisation import LOGINS
from kitproof.accounts.models import User
from kitproof.accounts.users import create_user
from kitproof.workflows.users import update_user


def build_events(demo: Demo) -> list[Event]:
    def create_staff(name: str, town: str, temporary_password: str | None = None) -> User:
        return create_user(
            actor=demo.admin,
            name=name,
            email=f"{name.split()[0].lower()}@kitproof.test",
            role="staff",
            teams=[demo.teams[town]],
            temporary_password=temporary_password,
        )

    def create_leaver() -> None:
        user = create_staff("Colin Firbank", "York", LOGINS["password"])
        update_user(actor=demo.admin, user=user, is_active=False)

    return [
        Event(demo.get_time(60, 16), create_leaver),
        Event(demo.get_time(2, 10), lambda: create_staff("Amara Bello", "Leeds")),
        Event(demo.get_time(1, 14), lambda: create_staff("Jack Thornton", "York", LOGINS["password"])),
    ]
