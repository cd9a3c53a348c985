"""A leaver's request for erasure that is due soon, and a completed request for a copy."""

from demo.context import Demo, Event
from kitproof.accounts.models import User
from kitproof.privacy.data_requests import complete_access_request, create_data_request


def build_events(demo: Demo) -> list[Event]:
    def answer_access_request() -> None:
        data_request = create_data_request(actor=demo.admin, user=demo.users["Sam"], kind="access")
        complete_access_request(actor=demo.admin, data_request=data_request)

    def record_erasure_request() -> None:
        leaver = User.get_visible_rows(demo.admin).get(name="Colin Firbank")
        create_data_request(actor=demo.admin, user=leaver, note="Asked by email after leaving York Yard.")

    return [
        Event(demo.get_time(40, 11), answer_access_request),
        Event(demo.get_time(25, 9), record_erasure_request),
    ]
