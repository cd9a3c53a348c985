from kitproof.api_keys.services import revoke_api_key
from kitproof.api_keys.tests.factories import create_api_key, request_register


def test_key_that_was_revoked_after_the_backup_stays_revoked(tenant, lose_changes):
    api_key, secret = create_api_key(tenant)

    with lose_changes():
        revoke_api_key(actor=tenant.admin, api_key=api_key)

    assert request_register(secret).status_code == 401


def test_key_in_the_backup_keeps_working(tenant, lose_changes):
    secret = create_api_key(tenant).secret

    with lose_changes():
        revoke_api_key(actor=tenant.admin, api_key=create_api_key(tenant).api_key)

    assert request_register(secret).status_code == 200
