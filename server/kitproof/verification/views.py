from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.core.roles import Role
from kitproof.media.storage import convert_storage_errors
from kitproof.verification.serializers import ChainVerificationSerializer, VerificationQuerySerializer
from kitproof.verification.services import verify_organisation


class VerificationView(BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[VerificationQuerySerializer], responses=ChainVerificationSerializer)
    def get(self, request: Request) -> Response:
        """Verify the hash chain and compare every record and file with it, whole or in steps."""
        organisation_id = self.user.organisation_id
        with convert_storage_errors():
            verification = verify_organisation(
                organisation_id, **self.validate_query(VerificationQuerySerializer)
            )
        return Response(ChainVerificationSerializer(verification).data)
