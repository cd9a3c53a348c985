"""Every operation in openapi.yaml against every role and against another organisation."""

import re
from dataclasses import replace

import pytest
import yaml
from django.apps import apps
from django.conf import settings

from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.core.models import TenantEntity
from tests.access import ANONYMOUS, load_access_cases, send_call

ROLES = [ANONYMOUS, "staff", "supervisor", "admin"]
REFERENCE_KEY_PATTERN = re.compile(r"(?!clientId$).*(Id|Ids|Key|Keys)$")
SECRET_KEY_PATTERN = re.compile(r"password|secret|token|refresh", re.IGNORECASE)

CASES = load_access_cases()
AUTHENTICATED_CASES = [case for case in CASES if case.minimum_role != ANONYMOUS]
WRITE_CASES = [case for case in CASES if not case.operation.startswith("GET ")]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.operation)


def get_row_ids(tenant):
    models = [model for model in apps.get_models() if issubclass(model, TenantEntity)]
    rows = [row for model in models for row in model.get_organisation_rows(tenant.organisation.id)]
    return {str(row.id) for row in [tenant.organisation, *rows]}


def find_references(body, path=()):
    """Yield the path and value of each id in `body` and in the objects nested in it."""
    for key, value in body.items():
        if isinstance(value, dict):
            yield from find_references(value, (*path, key))
        elif value and REFERENCE_KEY_PATTERN.match(key):
            yield (*path, key), value


def replace_value(body, path, value):
    key, *nested_path = path
    return body | {key: replace_value(body[key], nested_path, value) if nested_path else value}


@pytest.fixture(autouse=True)
def allow_registration(settings):
    settings.ALLOW_ORGANISATION_SIGNUP = True


def test_every_operation_has_one_case():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]
    operations = [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]

    assert sorted(case.operation for case in CASES) == sorted(operations)


@parametrize_cases(CASES)
@pytest.mark.parametrize("role", ROLES)
def test_operation_requires_minimum_role(tenant, case, role):
    user = None if role == ANONYMOUS else getattr(tenant, role)

    response = send_call(case, case.build_call(tenant, user or tenant.admin), user)

    if ROLES.index(role) >= ROLES.index(case.minimum_role):
        assert 200 <= response.status_code < 300, response.content
    else:
        assert response.status_code == (401 if role == ANONYMOUS else 403)


@parametrize_cases([case for case in AUTHENTICATED_CASES if re.search(r"{(id|key)}", case.operation)])
def test_foreign_id_in_path_is_not_found(tenant, other_tenant, case):
    own_call = case.build_call(tenant, tenant.admin)
    foreign_call = case.build_call(other_tenant, other_tenant.admin)

    response = send_call(case, replace(own_call, path_parameters=foreign_call.path_parameters), tenant.admin)

    assert response.status_code == 404


@parametrize_cases([case for case in WRITE_CASES if case in AUTHENTICATED_CASES])
def test_each_foreign_id_in_body_is_not_found(tenant, other_tenant, case):
    foreign_body = case.build_call(other_tenant, other_tenant.admin).body or {}
    foreign_references = dict(find_references(foreign_body))

    status_codes = {}
    for path, value in foreign_references.items():
        own_call = case.build_call(tenant, tenant.admin)
        mixed_call = replace(own_call, body=replace_value(own_call.body, path, value))
        status_codes[path] = send_call(case, mixed_call, tenant.admin).status_code

    assert status_codes == dict.fromkeys(foreign_references, 404)


@parametrize_cases(AUTHENTICATED_CASES)
def test_response_names_no_foreign_row(tenant, other_tenant, case):
    case.build_call(other_tenant, other_tenant.admin)

    content = send_call(case, case.build_call(tenant, tenant.admin), tenant.admin).getvalue()

    assert [row_id for row_id in get_row_ids(other_tenant) if row_id.encode() in content] == []


@parametrize_cases(WRITE_CASES)
def test_write_is_audited_unless_listed_as_unaudited(tenant, case):
    call = case.build_call(tenant, tenant.admin)
    previous_entry_count = AuditEntry.unscoped.count()

    send_call(case, call, tenant.admin)

    assert (AuditEntry.unscoped.count() > previous_entry_count) == (case.unaudited_reason is None)


@parametrize_cases(WRITE_CASES)
def test_no_secret_enters_an_audit_payload(tenant, case):
    call = case.build_call(tenant, tenant.admin)

    send_call(case, call, tenant.admin)

    body_secrets = [value for key, value in (call.body or {}).items() if SECRET_KEY_PATTERN.search(key)]
    password_hashes = apps.get_model("accounts.User").unscoped.values_list("password", flat=True)
    payloads = "".join(AuditPayload.unscoped.values_list("content", flat=True))
    assert [secret for secret in [*body_secrets, *password_hashes] if secret and secret in payloads] == []
