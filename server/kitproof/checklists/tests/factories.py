from uuid import uuid4

from kitproof.checklists import services
from kitproof.checklists.models import ITEM_DEFAULTS
from kitproof.workflows.templates import archive_template


def build_item(**overrides):
    defaults = {"id": str(uuid4()), "label": "Guard closes", "type": "pass_fail", "critical": True}
    return defaults | ITEM_DEFAULTS | overrides


def create_template(tenant, items=None, name="Saw check"):
    """By default the template has one critical pass/fail item."""
    return services.create_template(actor=tenant.admin, name=name, items=items or [build_item()])


def create_archived_template(tenant):
    return archive_template(actor=tenant.admin, template=create_template(tenant))


def create_starter_template(tenant):
    template = create_template(tenant)
    template.needs_review = True
    template.save()
    return template
