"""Credentials are encrypted with a key derived from SECRET_KEY, which the database does not hold."""

from base64 import urlsafe_b64encode
from dataclasses import dataclass

import orjson
from cryptography.fernet import Fernet, InvalidToken
from django.utils.crypto import salted_hmac

from kitproof.hr.errors import FailureCode, HrReadError


@dataclass(frozen=True, repr=False)
class Credentials:
    url: str
    # The Authorization header, or "" for none.
    authorization: str


def build_cipher() -> Fernet:
    key = salted_hmac("kitproof.hr.credentials", "", algorithm="sha256").digest()
    return Fernet(urlsafe_b64encode(key))


def encrypt_credentials(credentials: Credentials) -> str:
    return build_cipher().encrypt(orjson.dumps(credentials)).decode()


def decrypt_credentials(encrypted_credentials: str) -> Credentials:
    try:
        return Credentials(**orjson.loads(build_cipher().decrypt(encrypted_credentials)))
    except InvalidToken as error:
        message = "The credentials were encrypted under another SECRET_KEY."
        raise HrReadError(FailureCode.CREDENTIALS_UNREADABLE, message) from error
