from collections.abc import Iterable
from typing import Any
from uuid import UUID, uuid4

from kitproof.accounts.models import User
from kitproof.checklists.models import ITEM_DEFAULTS, Template, TemplateVersion
from kitproof.core.errors import ConflictError
from kitproof.writes.transaction import begin_write


def create_template(
    *,
    actor: User,
    name: str,
    items: list[dict[str, Any]],
    client_id: UUID | None = None,
) -> Template:
    template = Template(
        id=client_id or uuid4(), organisation_id=actor.organisation_id, name=name, items=items
    )
    with begin_write(actor) as write:
        write.create_row(template)
        write.create_row(build_template_version(template, author=actor))
    return template


def update_template(
    *,
    actor: User,
    template: Template,
    name: str | None = None,
    items: list[dict[str, Any]] | None = None,
    base_version: int | None = None,
) -> Template:
    """Store a new version, unless `name` and `items` are already current. Any save counts as a review."""
    with begin_write(actor) as write:
        template = write.reload_row(template)
        validate_templates_not_archived([template.id])
        current_items = [ITEM_DEFAULTS | item for item in template.items]
        name, items = name or template.name, items or current_items
        # Compared before `base_version`, so that a retry after a lost response is not a conflict.
        if (name, items) == (template.name, current_items):
            return write.update_row(template, action="reviewed", needs_review=False)
        if base_version not in (None, template.version):
            message = f"version is {base_version}, but template {template.id} is at {template.version}."
            raise ConflictError("template_version_stale", message)
        write.update_row(template, name=name, items=items, version=template.version + 1, needs_review=False)
        write.create_row(build_template_version(template, author=actor))
    return template


def mark_template_reviewed(*, actor: User, template: Template) -> Template:
    with begin_write(actor) as write:
        return write.update_row(write.reload_row(template), action="reviewed", needs_review=False)


def restore_template(*, actor: User, template: Template) -> Template:
    with begin_write(actor) as write:
        return write.update_row(write.reload_row(template), action="restored", archived_at=None)


def validate_templates_not_archived(template_ids: Iterable[UUID]) -> None:
    """Call under the write lock before an asset or assignment takes one of `template_ids`."""
    template = Template.unscoped.filter(id__in=set(template_ids)).exclude(archived_at=None).first()
    if template:
        message = f"Template {template.id} is archived."
        raise ConflictError("template_archived", message, field_name="templateId")


def build_template_version(template: Template, *, author: User | None) -> TemplateVersion:
    return TemplateVersion(
        organisation_id=template.organisation_id,
        template=template,
        version=template.version,
        name=template.name,
        items=template.items,
        author=author,
    )
