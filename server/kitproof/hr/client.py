"""HTTPS requests to an HR system. A bare httpx transport has no redirects, proxies or URL logging."""

import asyncio
import ssl
import time
from contextlib import aclosing
from http import HTTPStatus

import httpx

from kitproof.hr.addresses import resolve_permitted_address
from kitproof.hr.credentials import Credentials
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.imports.sheets import MAX_FILE_BYTES

# For all the requests of one sync together.
TOTAL_TIMEOUT_SECONDS = 25.0
MAX_ATTEMPT_COUNT = 3
DEFAULT_RETRY_DELAY_SECONDS = 2
FAILURE_CODES_BY_STATUS: dict[int, FailureCode] = {
    HTTPStatus.UNAUTHORIZED: FailureCode.UNAUTHORISED,
    HTTPStatus.FORBIDDEN: FailureCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: FailureCode.NOT_FOUND,
}


class HrClient:
    def __init__(self, credentials: Credentials) -> None:
        self.deadline = time.monotonic() + TOTAL_TIMEOUT_SECONDS
        self.base_url = httpx.URL(credentials.url)
        self.host = self.base_url.raw_host.decode()
        self.address = resolve_permitted_address(self.host)
        self.tls_context = ssl.create_default_context()
        self.headers = {
            "Host": self.base_url.netloc.decode(),
            "User-Agent": "Kitproof",
            # The size limit counts received bytes, so the body must not be compressed.
            "Accept-Encoding": "identity",
        }
        if credentials.authorization:
            self.headers["Authorization"] = credentials.authorization

    def fetch_content(self, url: httpx.URL) -> bytes:
        """GET `url` from the validated address. The certificate must still match the host name."""
        request = httpx.Request(
            "GET",
            url.copy_with(host=self.address),
            headers=self.headers,
            extensions={"sni_hostname": self.host},
        )
        try:
            # httpx's own timeouts apply to each read, so a slow trickle of bytes would never reach them.
            return asyncio.run(
                asyncio.wait_for(self._send_with_retries(request), self._get_remaining_seconds())
            )
        except TimeoutError as error:
            raise HrReadError(FailureCode.TIMEOUT, f"The read exceeded {TOTAL_TIMEOUT_SECONDS} s.") from error
        except (httpx.TransportError, OSError) as error:
            raise HrReadError(
                FailureCode.UNREACHABLE, f"The request raised {type(error).__name__}."
            ) from error

    def _get_remaining_seconds(self) -> float:
        return self.deadline - time.monotonic()

    async def _send_with_retries(self, request: httpx.Request) -> bytes:
        async with httpx.AsyncHTTPTransport(verify=self.tls_context) as transport:
            for _ in range(MAX_ATTEMPT_COUNT):
                async with aclosing(await transport.handle_async_request(request)) as response:
                    if response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
                        return await read_content(response)
                delay_seconds = get_retry_delay_seconds(response)
                if delay_seconds >= self._get_remaining_seconds():
                    break
                await asyncio.sleep(delay_seconds)
        raise HrReadError(FailureCode.RATE_LIMITED, "The response has status 429.")


def get_retry_delay_seconds(response: httpx.Response) -> float:
    retry_after = response.headers.get("Retry-After", "")
    return float(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS


async def read_content(response: httpx.Response) -> bytes:
    if response.status_code != HTTPStatus.OK:
        default_code = FailureCode.REDIRECTED if response.is_redirect else FailureCode.SERVER_ERROR
        code = FAILURE_CODES_BY_STATUS.get(response.status_code, default_code)
        raise HrReadError(
            code, f"The response has status {response.status_code}.", status_code=response.status_code
        )
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        if len(content) > MAX_FILE_BYTES:
            raise HrReadError(FailureCode.RESPONSE_TOO_LARGE, f"The response exceeds {MAX_FILE_BYTES} bytes.")
    return bytes(content)
