"""A rota from four weeks ago to eight weeks ahead, imported from one file."""

from collections.abc import Iterator
from datetime import timedelta
from functools import partial

from django.core.files.uploadedfile import SimpleUploadedFile

from demo.context import Demo, Event
from kitproof.imports.dates import DateOrder
from kitproof.imports.services import import_file
from kitproof.imports.shifts.importer import build_shift_importer

DAY_OFFSETS = range(-28, 56)
# Person, town, weekdays from Monday as 0, start and end.
PATTERNS = [
    ("Sam", "Leeds", [0, 1, 2, 3, 4], "07:00", "15:30"),
    ("Priya", "Leeds", [0, 1, 2, 3, 4], "08:00", "16:00"),
    ("Łukasz", "Leeds", [1, 2, 3, 4, 5], "06:00", "14:00"),
    ("Siân", "Leeds", [0, 1, 3, 4, 5], "14:00", "22:00"),
    ("Dan", "York", [0, 1, 2, 3, 5], "08:00", "16:00"),
    ("Megan", "York", [0, 2, 3, 4, 6], "10:00", "18:00"),
    ("Ștefan", "York", [0, 1, 2, 3], "22:00", "06:00"),
]


def build_events(demo: Demo) -> Iterator[Event]:
    yield Event(demo.get_time(30, 10), partial(import_shifts, demo))


def generate_lines(demo: Demo) -> Iterator[str]:
    yield "Email,Site,Date,Start,End"
    for day in (demo.today + timedelta(days=offset) for offset in DAY_OFFSETS):
        for name, town, weekdays, start, end in PATTERNS:
            if day.weekday() in weekdays or (name, day) == ("Sam", demo.today):
                yield f"{demo.users[name].email},{demo.sites[town].name},{day},{start},{end}"


def import_shifts(demo: Demo) -> None:
    file = SimpleUploadedFile("rota.csv", "\n".join(generate_lines(demo)).encode())
    result = import_file(
        actor=demo.admin,
        importer=build_shift_importer(),
        file=file,
        dry_run=False,
        date_order=DateOrder.DAY_FIRST,
    )
    assert result["is_imported"], result["errors"]
