from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.audit_chain.printed_heads import compare_printed_head
from kitproof.audit_chain.serializers import ChainVerificationSerializer, VerificationQuerySerializer
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.core.roles import Role


class ChainVerificationView(BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[VerificationQuerySerializer], responses=ChainVerificationSerializer)
    def get(self, request: Request) -> Response:
        """Recompute the organisation's hash chain, whole or in steps, and compare a printed head with it."""
        query = self.validate_query(VerificationQuerySerializer)
        printed_head = query.pop("printed_head")
        body = ChainVerificationSerializer(verify_audit_chain(self.user.organisation_id, **query)).data
        if printed_head:
            body["printedHeadStatus"] = compare_printed_head(self.user.organisation_id, printed_head)
        return Response(body)
