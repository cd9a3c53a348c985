"""These tests call only the resolver guard, which opens no connection."""

import pytest

from kitproof.hr.addresses import resolve_permitted_address
from kitproof.hr.errors import HrReadError

PUBLIC_ADDRESS = "93.184.216.34"
NON_PUBLIC_ADDRESSES = [
    "127.0.0.1",
    "0.0.0.0",
    "10.0.0.5",
    "172.16.0.5",
    "192.168.1.5",
    "100.64.0.5",
    "169.254.0.5",
    "224.0.0.5",
    "::1",
    "fd00::5",
    "fe80::5",
    "fec0::5",
    "::ffff:10.0.0.5",
    "64:ff9b::a00:5",
    "2002:a00:5::",
]


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_host_with_any_non_public_address_is_blocked(set_resolved_addresses, address):
    set_resolved_addresses(PUBLIC_ADDRESS, address)

    with pytest.raises(HrReadError) as raised:
        resolve_permitted_address("hr.invalid")

    assert raised.value.code == "hr_address_blocked"


def test_public_address_is_permitted(set_resolved_addresses):
    set_resolved_addresses(PUBLIC_ADDRESS)

    assert resolve_permitted_address("hr.invalid") == PUBLIC_ADDRESS


def test_operator_can_allow_a_private_host(set_resolved_addresses, settings):
    set_resolved_addresses("10.0.0.5")
    settings.HR_ALLOWED_HOSTS = ["HR.invalid"]

    assert resolve_permitted_address("hr.invalid") == "10.0.0.5"


def test_unknown_host_is_unreachable(set_resolved_addresses):
    set_resolved_addresses().side_effect = OSError

    with pytest.raises(HrReadError) as raised:
        resolve_permitted_address("hr.invalid")

    assert raised.value.code == "hr_unreachable"
