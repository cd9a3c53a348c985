"""Base views. A view validates input, calls one service or selector, and serializes the result."""

from collections.abc import Callable
from typing import TYPE_CHECKING, Any, cast
from uuid import UUID

from django.db import IntegrityError
from django.db.models import QuerySet
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from kitproof.api.organisation_limits import OrganisationLimitMixin
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.models import FieldRecord, TenantEntity
from kitproof.core.roles import Role
from kitproof.core.text_keys import build_sort_key

if TYPE_CHECKING:
    from kitproof.accounts.models import User


class BaseView(OrganisationLimitMixin):
    minimum_roles: dict[str, Role] = {}
    allows_temporary_password = False

    @property
    def user(self) -> "User":
        return cast("User", self.request.user)

    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return self._validate_input(
            serializer_class, self.request.data, partial=self.request.method == "PATCH"
        )

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return self._validate_input(serializer_class, self.request.query_params, partial=False)

    def _validate_input(
        self, serializer_class: type[Serializer], data: Any, *, partial: bool
    ) -> dict[str, Any]:
        serializer = serializer_class(data=data, partial=partial, context={"request": self.request})
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class PublicView(BaseView):
    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Any) -> str:
        """Return the WWW-Authenticate header, without which DRF turns 401 into 403."""
        return "Bearer"


class FileViewMixin(APIView):
    """For a view that returns a file: any Accept header is allowed, and errors are still JSON."""

    def perform_content_negotiation(self, request: Any, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)


class TenantViewSet(BaseView, GenericViewSet):
    """Every row that the viewset reads comes from `model.get_visible_rows`."""

    model: type[TenantEntity]
    ordering: tuple[str, ...]
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Any]:
        if not self.request.user.is_authenticated:  # Schema generation has no user.
            return self.model.unscoped.none()
        return self.model.get_visible_rows(self.user)

    def build_response(self, instance: Any, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(self.get_serializer(instance).data, status_code)

    def create_record_once(
        self, serializer_class: type[Serializer], service: Callable[..., TenantEntity]
    ) -> Response:
        """Store the record with 201, or return the record that already has its `clientId` with 200."""
        if stored_record := self._find_stored_record():
            return self.build_response(stored_record)
        try:
            record = service(actor=self.user, **self.validate_body(serializer_class))
        except (IntegrityError, RequestError):
            # A concurrent request with the same clientId may have committed since the first lookup.
            if stored_record := self._find_stored_record():
                return self.build_response(stored_record)
            raise
        return self.build_response(record, status.HTTP_201_CREATED)

    def is_own_record(self, record: Any) -> bool:
        """Return whether a repeat of the request that created `record` may receive it."""
        return self.get_queryset().filter(pk=record.pk).exists()

    def _find_stored_record(self) -> TenantEntity | None:
        try:
            client_id = UUID(str(cast("dict[str, Any]", self.request.data).get("clientId")))
        except ValueError:
            return None
        record = self.model.unscoped.filter(pk=client_id).first()
        if record and not self.is_own_record(record):
            raise ConflictError("client_id_conflict", f"clientId {client_id} belongs to another author.")
        return record


class NameOrderedViewSet(TenantViewSet):
    """Lists its rows in the natural order of their `name`."""

    ordering = ("sort_key", "id")

    def paginate_queryset(self, queryset: Any) -> Any:
        return super().paginate_queryset(queryset.annotate(sort_key=build_sort_key("name")))


class FieldRecordViewSet(TenantViewSet):
    model: type[FieldRecord]

    def is_own_record(self, record: FieldRecord) -> bool:
        return record.author_id == self.user.id
