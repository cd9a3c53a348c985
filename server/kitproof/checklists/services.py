import json
from pathlib import Path
from typing import Any
from uuid import uuid4

from kitproof.accounts.models import User
from kitproof.checklists.models import Template, TemplateVersion
from kitproof.writes.transaction import Write, begin_write

STARTER_TEMPLATES_PATH = Path(__file__).with_name("starter_templates.json")
ITEM_DEFAULTS = {"min": None, "max": None, "unit": ""}


def create_template(*, actor: User, name: str, items: list[dict[str, Any]]) -> Template:
    with begin_write(actor) as write:
        template = write.create_row(Template(organisation_id=actor.organisation_id, name=name, items=items))
        write.create_row(build_template_version(template, author=actor))
    return template


def create_starter_templates(*, write: Write, **signal_arguments: Any) -> None:
    templates = [
        Template(
            organisation_id=write.organisation_id,
            name=definition["name"],
            items=[{"id": str(uuid4()), **ITEM_DEFAULTS, **item} for item in definition["items"]],
            needs_review=True,
        )
        for definition in json.loads(STARTER_TEMPLATES_PATH.read_bytes())
    ]
    write.create_rows(templates)
    write.create_rows([build_template_version(template, author=None) for template in templates])


def build_template_version(template: Template, *, author: User | None) -> TemplateVersion:
    return TemplateVersion(
        organisation_id=template.organisation_id,
        template=template,
        version=template.version,
        name=template.name,
        items=template.items,
        author=author,
    )
