import logging
import re
import time
from collections.abc import Awaitable, Callable, Mapping
from typing import Any
from uuid import uuid4

from django.http import HttpRequest, HttpResponseBase, JsonResponse

from kitproof.api.error_responses import build_error_body
from kitproof.core.limits import get_max_body_bytes
from kitproof.infrastructure.logs import current_request_id

RequestHandler = Callable[[HttpRequest], HttpResponseBase]
AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = logging.getLogger("kitproof.requests")


def log_requests(get_response: RequestHandler) -> RequestHandler:
    """Assign a request id and log the route pattern, never the path or query, which can hold a token."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
        request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        response = get_response(request)
        response[REQUEST_ID_HEADER] = request_id
        route = f"/{request.resolver_match.route}" if request.resolver_match else None
        fields = {
            "method": request.method,
            "route": route,
            "status": response.status_code,
            "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
            "userId": getattr(getattr(request, "user", None), "pk", None),
        }
        is_passing_probe = route == "/health" and response.status_code == 200
        logger.log(logging.DEBUG if is_passing_probe else logging.INFO, "Request", extra={"fields": fields})
        current_request_id.reset(context_token)
        return response

    return handle_request


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep every response out of a phone's HTTP disk cache, which outlives a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request


def build_body_refusal(headers: Mapping[str, str]) -> JsonResponse | None:
    """Return an error response if `headers` announce a body that is too large or of unknown length."""
    if "transfer-encoding" in headers:
        message = "A request body needs a Content-Length header and no Transfer-Encoding header."
        return JsonResponse(build_error_body("length_required", message), status=411)
    max_bytes = get_max_body_bytes(headers.get("content-type", ""))
    content_length = str(headers.get("content-length", ""))
    if content_length.isdecimal() and int(content_length) > max_bytes:
        message = f"Content-Length {content_length} exceeds the limit of {max_bytes} bytes."
        return JsonResponse(build_error_body("body_too_large", message), status=413)
    return None


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse an oversized request from its headers, before the body is parsed."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        if refusal := build_body_refusal(request.headers):
            return refusal
        response = get_response(request)
        # A 401 or 429 leaves the body unread. If gunicorn then closed the connection, the proxy could fail
        # to send the rest and answer 502 instead.
        request.read()
        return response

    return handle_request


def limit_asgi_body_size(application: AsgiApplication) -> AsgiApplication:
    """Apply `limit_body_size` ahead of Django's ASGI handler, which reads the body before any middleware."""

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = {name.decode("latin-1"): value.decode("latin-1") for name, value in scope["headers"]}
        refusal = build_body_refusal(headers)
        if refusal is None:
            await application(scope, receive, send)
            return
        response_headers = [(b"content-type", b"application/json")]
        await send(
            {"type": "http.response.start", "status": refusal.status_code, "headers": response_headers}
        )
        await send({"type": "http.response.body", "body": refusal.content})

    return handle_request
