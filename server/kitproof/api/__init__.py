"""The conventions of the HTTP API: base views, serializers, filters and error responses."""
