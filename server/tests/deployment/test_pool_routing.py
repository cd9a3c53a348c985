"""Reads deploy/nginx.conf without running it. smoke.py repeats the routing test through nginx."""

import re

import yaml
from django.conf import settings

from tests.deployment.examples import EXAMPLE_DIRECTORY
from tests.deployment.pools import POOLS_BY_OPERATION, build_request_line

NGINX_CONFIGURATION = (EXAMPLE_DIRECTORY / "nginx.conf").read_text()
# `(expression, pool)` for each line of the `map` block.
ROUTING_RULES = re.findall(r'"~(.+)" +kitproof_(\w+);', NGINX_CONFIGURATION)
[DEFAULT_POOL] = re.findall(r"default +kitproof_(\w+);", NGINX_CONFIGURATION)


def find_routed_pool(operation):
    request_line = build_request_line(operation)
    matching_pools = (pool for expression, pool in ROUTING_RULES if re.search(expression, request_line))
    return next(matching_pools, DEFAULT_POOL)


def test_every_operation_is_listed_under_a_pool():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]
    operations = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert operations == set(POOLS_BY_OPERATION), "Update tests/deployment/pools.yaml."


def test_each_operation_is_routed_to_its_gunicorn_pool():
    expected_pools = {
        operation: pool for operation, pool in POOLS_BY_OPERATION.items() if pool != "websocket"
    }

    assert {operation: find_routed_pool(operation) for operation in expected_pools} == expected_pools
