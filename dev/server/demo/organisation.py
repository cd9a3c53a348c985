"""The demo organisation's sites, teams, users and assets. All of them are fictional."""

import json
from pathlib import Path
from typing import Any

from demo.catalogue import CATEGORIES, CUSTOM_FIELDS_BY_TAG, DETAILS, EQUIPMENT
from demo.context import Demo, upload_picture
from demo.pictures.scenes import render_picture
from kitproof.accounts.models import Site, Team, User
from kitproof.checklists.models import Template
from kitproof.workflows.assets import create_asset
from kitproof.workflows.registration import register_organisation
from kitproof.writes.transaction import begin_write

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_bytes())
REFERENCE_VIEW_COUNT = 3

SITES: dict[str, dict[str, Any]] = {
    "Leeds": {"name": "Leeds Depot", "address": "Hunslet, Leeds", "lat": 53.7862, "lng": -1.5281},
    "York": {"name": "York Yard", "address": "Poppleton, York", "lat": 53.9765, "lng": -1.1203},
}

USERS = [
    ("Priya Nair", "supervisor", "Leeds", LOGINS["emails"]["supervisor"]),
    ("Sam Reed", "staff", "Leeds", LOGINS["emails"]["staff"]),
    ("Łukasz Wójcik", "staff", "Leeds", "lukasz@kitproof.test"),
    ("Siân Llŷr", "staff", "Leeds", "sian@kitproof.test"),
    ("Dan Okafor", "supervisor", "York", "dan@kitproof.test"),
    ("Ștefan Mureșan", "staff", "York", "stefan@kitproof.test"),
    ("Megan Hart", "staff", "York", "megan@kitproof.test"),
]


def create_organisation(demo: Demo) -> None:
    admin = demo.users["Alex"] = register_organisation(
        organisation_name="Aire Valley Plant",
        name="Alex Morgan",
        email=LOGINS["emails"]["admin"],
        password=LOGINS["password"],
        site=SITES["Leeds"],
    )
    organisation = admin.organisation
    with begin_write(admin) as write:
        demo.sites["Leeds"] = Site.get_visible_rows(admin).get()
        demo.sites["York"] = write.create_row(Site(organisation=organisation, **SITES["York"]))
        for town in SITES:
            demo.teams[town] = write.create_row(Team(organisation=organisation, name=f"{town} crew"))
        for name, role, town, email in USERS:
            user = User(organisation=organisation, name=name, email=email, role=role, password=admin.password)
            user.team_ids = [demo.teams[town].id]
            demo.users[name.split()[0]] = write.create_row(user)


def create_assets(demo: Demo) -> None:
    templates = {template.name: template for template in Template.get_visible_rows(demo.admin)}
    for equipment in EQUIPMENT:
        category, template_name, interval_days = CATEGORIES[equipment.asset_tag[:2]]
        make, location = DETAILS[equipment.asset_tag[:2]]
        custom_fields = CUSTOM_FIELDS_BY_TAG.get(equipment.asset_tag, {})
        pictures = [render_picture(equipment, view_index) for view_index in range(REFERENCE_VIEW_COUNT)]
        create_asset(
            actor=demo.supervisor,
            name=equipment.name,
            asset_tag=equipment.asset_tag,
            category_name=category,
            make=make,
            location=location,
            custom_fields=[{"label": label, "value": value} for label, value in custom_fields.items()],
            serial=f"{equipment.name[:2].upper()}-{demo.random.randint(100_000, 999_999)}",
            site=demo.sites[equipment.town],
            responsible_team=demo.teams[equipment.town],
            template=templates[template_name],
            interval_days=interval_days,
            photo_keys=[upload_picture(demo.supervisor, picture, "reference") for picture in pictures],
        )
