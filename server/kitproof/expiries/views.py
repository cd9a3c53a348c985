from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.core.roles import Role
from kitproof.expiries.selectors import list_certificate_windows
from kitproof.expiries.serializers import CertificateExpiriesSerializer, CertificateExpiryQuerySerializer


class CertificateExpiriesView(BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[CertificateExpiryQuerySerializer], responses=CertificateExpiriesSerializer)
    def get(self, request: Request) -> Response:
        """Return the current certificates that have expired, or expire within 30, 60 and 90 days."""
        query = self.validate_query(CertificateExpiryQuerySerializer)
        windows = list_certificate_windows(self.user.organisation_id, **query)
        return Response(CertificateExpiriesSerializer({"windows": windows}).data)
