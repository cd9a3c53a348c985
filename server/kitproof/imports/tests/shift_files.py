"""Builds shift files for Sam Reed, whom the sample files also name."""

from kitproof.imports.tests.files import list_values

LIST_HEADER = "Name,Date,Start,End\n"
RANGE_HEADER = "Name,Date,Shift\n"


def build_range_file(text):
    return f'{RANGE_HEADER}Sam Reed,18/01/2027,"{text}"'


def list_periods(tenant):
    """Return each stored shift as "01-18 07:00-15:00", in UTC."""
    return [
        f"{start[5:10]} {start[11:16]}-{end[11:16]}"
        for start, end in list_values(tenant, "shifts", "start", "end")
    ]
