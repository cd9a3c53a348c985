from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.serializers import ErrorSerializer
from kitproof.api.views import BaseView
from kitproof.assessment.serializers import AssessmentInputSerializer, AssessmentSerializer
from kitproof.assessment.services import suggest_condition
from kitproof.core.roles import Role


class AssessmentView(BaseView):
    parser_classes = [MultiPartParser]
    minimum_roles = {"post": Role.STAFF}

    @extend_schema(
        request=AssessmentInputSerializer, responses={200: AssessmentSerializer, 422: ErrorSerializer}
    )
    def post(self, request: Request) -> Response:
        """Suggest a condition score. The suggestion is advisory and is not stored.

        An unusable photo gives 422 `photo_dark`, `photo_blurred` or `photo_unrelated`, with the key
        `photos.<index>` in `fieldErrors`.
        """
        suggestion = suggest_condition(actor=self.user, **self.validate_body(AssessmentInputSerializer))
        return Response(AssessmentSerializer(suggestion).data)
