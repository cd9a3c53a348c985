from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts.models import User
from kitproof.api.downloads import UnbufferedResponse, build_file_headers
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.views import BaseView, FileViewMixin, TenantViewSet
from kitproof.core.roles import Role
from kitproof.entities.retention import RetentionPolicy
from kitproof.privacy import data_requests, serializers
from kitproof.privacy.export import export_personal_data
from kitproof.privacy.models import DataRequest, DataRequestKind
from kitproof.privacy.retention.expiry import count_expired_rows


def build_export_response(actor: User, user: User) -> UnbufferedResponse:
    return UnbufferedResponse(
        export_personal_data(actor=actor, user=user),
        content_type="application/json",
        headers=build_file_headers("personal-data.json"),
    )


class OwnExportView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(responses=OpenApiTypes.OBJECT)
    def get(self, request: Request) -> UnbufferedResponse:
        """Stream everything held about the current user. The export is audited."""
        return build_export_response(self.user, self.user)


class UserExportView(FileViewMixin, BaseView):
    @extend_schema(responses=OpenApiTypes.OBJECT)
    def get(self, request: Request, pk: UUID) -> UnbufferedResponse:
        """Stream what `GET /me/export` gives that user. The export is audited."""
        return build_export_response(self.user, get_object_or_404(User.get_visible_rows(self.user), pk=pk))


class RetentionPreviewView(BaseView):
    @extend_schema(
        parameters=[serializers.RetentionQuerySerializer], responses=serializers.RetentionPreviewSerializer
    )
    def get(self, request: Request) -> Response:
        """Count what a purge with `retentionYears` would remove now. `PATCH /organisation` sets it."""
        years = self.validate_query(serializers.RetentionQuerySerializer)["retention_years"]
        policy = RetentionPolicy(self.user.organisation_id, years, timezone.now())
        preview = {"cutoff_at": policy.cutoff, "counts": count_expired_rows(policy)}
        return Response(serializers.RetentionPreviewSerializer(preview).data)


class DataRequestFilterSet(CamelCaseFilterSet):
    user_id = filters.UUIDFilter()
    kind = filters.ChoiceFilter(choices=DataRequestKind.choices)
    is_open = filters.BooleanFilter("decided_at", "isnull")


class DataRequestViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = DataRequest
    serializer_class = serializers.DataRequestSerializer
    filterset_class = DataRequestFilterSet
    minimum_roles = dict.fromkeys(["list", "retrieve", "create", "withdraw"], Role.STAFF)

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        """With `isOpen=true` the nearest deadline is first; otherwise the newest request."""
        is_open = request.query_params.get("isOpen") == "true"
        self.ordering = ("requested_at", "id") if is_open else ("-requested_at", "id")
        return super().list(request, *args, **kwargs)

    @extend_schema(
        request=serializers.DataRequestInputSerializer,
        responses={200: serializer_class, 201: serializer_class},
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(
            serializers.DataRequestInputSerializer, data_requests.create_data_request
        )

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def erase(self, request: Request, pk: UUID) -> Response:
        """Anonymise the user of an `erasure` request. This cannot be undone."""
        return self.close_request(data_requests.complete_erasure_request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def complete(self, request: Request, pk: UUID) -> Response:
        """Record that the user of an `access` request has been sent their export."""
        return self.close_request(data_requests.complete_access_request)

    @extend_schema(request=serializers.DataRequestDeclineSerializer)
    @action(detail=True, methods=["post"])
    def decline(self, request: Request, pk: UUID) -> Response:
        fields = self.validate_body(serializers.DataRequestDeclineSerializer)
        return self.close_request(data_requests.decline_data_request, **fields)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def withdraw(self, request: Request, pk: UUID) -> Response:
        return self.close_request(data_requests.withdraw_data_request)

    def close_request(self, service: Callable[..., DataRequest], **fields: Any) -> Response:
        return self.build_response(service(actor=self.user, data_request=self.get_object(), **fields))
