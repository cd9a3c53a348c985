from demo.context import Demo, Event
from kitproof.operations.backups.schedule import request_backup


def build_events(demo: Demo) -> list[Event]:
    return [Event(demo.now, lambda: request_backup(actor=demo.admin))]
