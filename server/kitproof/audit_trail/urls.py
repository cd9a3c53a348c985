from kitproof.api.routing import build_resource_urls
from kitproof.audit_trail.views import AuditEntryViewSet

urlpatterns = build_resource_urls("audit-entries", AuditEntryViewSet)
