"""Keeps a URL that an Admin supplies from reaching the server's own network."""

from ipaddress import IPv4Address, IPv6Address, ip_address
from socket import SOCK_STREAM, getaddrinfo

from django.conf import settings

from kitproof.hr.errors import FailureCode, HrReadError


def resolve_permitted_address(host: str) -> str:
    """Return the IP address to connect to. Resolving `host` again could give a different one."""
    try:
        addresses = [str(entry[4][0]) for entry in getaddrinfo(host, None, type=SOCK_STREAM)]
    except (OSError, UnicodeError) as error:
        raise HrReadError(FailureCode.UNREACHABLE, f"The host {host!r} does not resolve.") from error
    is_allowed_host = host.lower() in {allowed.strip().lower() for allowed in settings.HR_ALLOWED_HOSTS}
    if not is_allowed_host and not all(is_public_address(ip_address(address)) for address in addresses):
        message = f"The host {host!r} has a non-public address and is not in HR_ALLOWED_HOSTS."
        raise HrReadError(FailureCode.ADDRESS_BLOCKED, message)
    return addresses[0]


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address) and (
        address.ipv4_mapped or address.sixtofour or address.is_site_local
    ):
        return False
    # The reserved ranges include NAT64 addresses, which also embed an IPv4 address.
    return address.is_global and not (address.is_multicast or address.is_reserved)
