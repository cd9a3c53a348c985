from kitproof.checklists.models import Template, TemplateVersion
from kitproof.checklists.serializers import TemplateSerializer, TemplateVersionSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(TemplateVersion, TemplateVersionSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(Template, TemplateSerializer, scope_kind=ScopeKind.REGISTER),
]
