from typing import Any

from drf_spectacular.openapi import AutoSchema

from kitproof.api.serializers import ErrorSerializer


class ErrorDocumentingSchema(AutoSchema):
    """Adds the shared error body to every operation as its default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation

    def get_description(self) -> str:  # type: ignore[override]
        """Use only the handler's own docstring: a base class's would describe the implementation."""
        handler_name = getattr(self.view, "action", None) or self.method.lower()
        return " ".join((getattr(self.view, handler_name).__doc__ or "").split())
