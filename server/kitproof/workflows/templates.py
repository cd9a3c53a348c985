from kitproof.accounts.models import User
from kitproof.assets.models import Schedule
from kitproof.checklists.models import Template
from kitproof.core.errors import ConflictError
from kitproof.workflows.category_schedules import remove_template_from_defaults
from kitproof.writes.transaction import begin_write


def archive_template(*, actor: User, template: Template) -> Template:
    with begin_write(actor) as write:
        template = write.reload_row(template)
        schedules = Schedule.unscoped.filter(template=template, asset__archived_at=None)
        if asset_count := schedules.values("asset").distinct().count():
            message = f"Template {template.id} is used by {asset_count} assets that are not archived."
            raise ConflictError("template_in_use", message)
        remove_template_from_defaults(write, template)
        return write.update_row(template, action="archived", archived_at=template.archived_at or write.now)
