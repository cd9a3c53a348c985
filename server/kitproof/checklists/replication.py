from kitproof.checklists.models import Template, TemplateVersion
from kitproof.checklists.serializers import TemplateSerializer, TemplateVersionSerializer
from kitproof.sync.registry import ReplicatedEntity

REPLICATED_ENTITIES = [
    ReplicatedEntity(TemplateVersion, TemplateVersionSerializer),
    ReplicatedEntity(Template, TemplateSerializer),
]
