from kitproof.audit_trail.views import AuditEntryViewSet
from kitproof.core.routing import build_resource_urls

urlpatterns = build_resource_urls("audit-entries", AuditEntryViewSet)
