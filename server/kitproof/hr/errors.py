from django.db import models


class FailureCode(models.TextChoices):
    ADDRESS_BLOCKED = "hr_address_blocked"
    UNREACHABLE = "hr_unreachable"
    TIMEOUT = "hr_timeout"
    REDIRECTED = "hr_redirected"
    UNAUTHORISED = "hr_unauthorised"
    FORBIDDEN = "hr_forbidden"
    NOT_FOUND = "hr_not_found"
    RATE_LIMITED = "hr_rate_limited"
    SERVER_ERROR = "hr_server_error"
    RESPONSE_TOO_LARGE = "hr_response_too_large"
    RESPONSE_INVALID = "hr_response_invalid"
    ROW_INVALID = "hr_row_invalid"
    CREDENTIALS_UNREADABLE = "hr_credentials_unreadable"


class HrReadError(Exception):
    """The read was incomplete. The message is logged, so it holds no URL, credential or personal data."""

    def __init__(
        self,
        code: FailureCode,
        message: str,
        *,
        row_number: int | None = None,
        status_code: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.row_number = row_number
        self.status_code = status_code
