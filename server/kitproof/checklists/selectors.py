from kitproof.checklists.models import Template, TemplateVersion
from kitproof.core.errors import RequestError


def get_template_version(template: Template, version: int) -> TemplateVersion:
    template_version = template.versions.filter(version=version).first()
    if template_version is None:
        message = f"Template {template.id} has no version {version}."
        raise RequestError("template_version_unknown", message, field_name="templateVersion")
    return template_version
