import json
from collections.abc import Collection
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from kitproof.checklists.models import ITEM_DEFAULTS, Template
from kitproof.checklists.services import build_template_version
from kitproof.writes.transaction import Write

STARTER_TEMPLATES: list[dict[str, Any]] = json.loads(
    Path(__file__).with_name("starter_templates.json").read_bytes()
)


def add_starter_templates(write: Write, names: Collection[str]) -> dict[str, UUID]:
    """Return a template id for each of `names`. An unarchived template with that name is reused."""
    active_templates = Template.get_organisation_rows(write.organisation_id).filter(archived_at=None)
    stored_ids = dict(active_templates.filter(name__in=names).values_list("name", "id"))
    templates = [
        Template(
            organisation_id=write.organisation_id,
            name=starter["name"],
            items=[{"id": str(uuid4()), **ITEM_DEFAULTS, **item} for item in starter["items"]],
            needs_review=True,
        )
        for starter in STARTER_TEMPLATES
        if starter["name"] in names and starter["name"] not in stored_ids
    ]
    write.create_rows(templates)
    write.create_rows([build_template_version(template, author=None) for template in templates])
    return stored_ids | {template.name: template.id for template in templates}
