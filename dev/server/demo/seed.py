import pkgutil
from importlib import import_module

import time_machine
import zxingcpp
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from PIL import Image

from benchmarks.assessment.synthetic_corrosion import add_corrosion, estimate_object_mask
from demo import history
from demo.catalogue import EQUIPMENT
from demo.context import HISTORY_DAY_COUNT, Demo, Event
from demo.organisation import LOGINS, REFERENCE_VIEW_COUNT, create_assets, create_organisation
from demo.pictures.scenes import render_picture
from kitproof.accounts.models import User

SAMPLES_DIRECTORY = settings.BASE_DIR.parent / ".cache" / "samples"


@transaction.atomic
def seed_demo_organisation() -> None:
    if User.unscoped.filter(email=LOGINS["emails"]["admin"]).exists():
        return
    demo = Demo(now=timezone.now())
    with time_machine.travel(demo.get_time(HISTORY_DAY_COUNT + 1, 9)) as clock:
        create_organisation(demo)
        create_assets(demo)
        for event in build_history(demo):
            clock.move_to(event.at)
            event.run()


def build_history(demo: Demo) -> list[Event]:
    modules = [
        import_module(f"demo.history.{module.name}") for module in pkgutil.iter_modules(history.__path__)
    ]
    events = [event for module in modules for event in module.build_events(demo) if event.at <= demo.now]
    return sorted(events, key=lambda event: event.at)


def write_camera_samples() -> None:
    """Write a view of each asset that is not one of its references, for the preview's camera."""
    SAMPLES_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for equipment in EQUIPMENT:
        path = SAMPLES_DIRECTORY / f"{equipment.name} {equipment.asset_tag}.jpg"
        if not path.exists():
            render_picture(equipment, REFERENCE_VIEW_COUNT).save(path, quality=88)
        write_barcode_sample(equipment.name, equipment.asset_tag)
    write_corroded_sample()


def write_barcode_sample(name: str, asset_tag: str) -> None:
    barcode = zxingcpp.create_barcode(asset_tag, zxingcpp.BarcodeFormat.Code128)
    image = Image.fromarray(zxingcpp.write_barcode_to_image(barcode, scale=3))
    image.save(SAMPLES_DIRECTORY / f"Barcode {name} {asset_tag}.jpg")


def write_corroded_sample() -> None:
    equipment = EQUIPMENT[0]
    path = SAMPLES_DIRECTORY / f"{equipment.name} {equipment.asset_tag} with synthetic rust.jpg"
    if not path.exists():
        picture = render_picture(equipment, REFERENCE_VIEW_COUNT)
        add_corrosion(picture, estimate_object_mask(picture), coverage=0.2, seed=1).save(path, quality=88)
