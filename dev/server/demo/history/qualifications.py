from datetime import timedelta
from functools import partial
from uuid import uuid4

from PIL import Image, ImageDraw

from demo.context import HISTORY_DAY_COUNT, Demo, Event, upload_picture
from kitproof.assets.models import Category
from kitproof.qualifications.models import QualificationType
from kitproof.qualifications.services import record_qualification
from kitproof.workflows.categories import update_category

# The holder, the starter type and the days that the card has left.
QUALIFICATIONS = [
    ("Alex", "lift_truck", None),
    ("Priya", "lift_truck", None),
    ("Sam", "npors", 610),
    ("Sam", "ipaf", 785),
    ("Łukasz", "lift_truck", None),
    ("Łukasz", "pasma", 19),
    ("Dan", "npors", 52),
    ("Ștefan", "ipaf", 81),
    ("Megan", "npors", -6),
]
LIFT_TRUCK_KEYS = ["lift_truck", "npors"]


def build_events(demo: Demo) -> list[Event]:
    return [
        *(
            Event(demo.get_time(HISTORY_DAY_COUNT, 6), partial(seed_qualification, demo, *row))
            for row in QUALIFICATIONS
        ),
        Event(demo.get_time(1, 18), partial(restrict_lift_trucks, demo)),
    ]


def seed_qualification(
    demo: Demo, first_name: str, starter_key: str, remaining_day_count: int | None
) -> None:
    qualification_type = QualificationType.get_visible_rows(demo.admin).get(starter_key=starter_key)
    client_id = uuid4()
    reference = client_id.hex[:8].upper()
    picture = render_document([qualification_type.name, f"Number {reference}", "Sample card"])
    record_qualification(
        actor=demo.supervisor,
        client_id=client_id,
        user=demo.users[first_name],
        qualification_type=qualification_type,
        expires_on=demo.today + timedelta(days=remaining_day_count) if remaining_day_count else None,
        reference=reference,
        document_keys=[upload_picture(demo.supervisor, picture, "document")],
    )


def render_document(lines: list[str]) -> Image.Image:
    picture = Image.new("RGB", (856, 540), "#1F63B5")
    ImageDraw.Draw(picture).multiline_text(
        (428, 270), "\n".join(lines), anchor="mm", align="center", spacing=30, font_size=48
    )
    return picture


def restrict_lift_trucks(demo: Demo) -> None:
    category = Category.get_visible_rows(demo.admin).get(assets__asset_tag="FL-002")
    types = QualificationType.get_visible_rows(demo.admin).filter(starter_key__in=LIFT_TRUCK_KEYS)
    update_category(
        actor=demo.supervisor, category=category, qualification_type_ids=[row.id for row in types]
    )
