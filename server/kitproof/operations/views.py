from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.core.serializers import CamelCaseSerializer
from kitproof.core.views import PublicView


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Return 200 when PostgreSQL is reachable, otherwise 503."""
        connection.ensure_connection()
        return Response({"status": "ok"})
