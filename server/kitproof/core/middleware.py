from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase, JsonResponse

from kitproof.core.error_responses import build_error_body
from kitproof.core.limits import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse an oversized request from its Content-Length, before the body is parsed."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        is_multipart = request.content_type == "multipart/form-data"
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        if content_length.isdecimal() and int(content_length) > max_bytes:
            message = f"Content-Length {content_length} exceeds the limit of {max_bytes} bytes."
            return JsonResponse(build_error_body("body_too_large", message), status=413)
        return get_response(request)

    return handle_request
