import re
from pathlib import Path
from uuid import uuid4

import yaml

OPERATIONS_BY_POOL = yaml.safe_load(Path(__file__).with_name("pools.yaml").read_bytes())
POOLS_BY_OPERATION = {
    operation: pool for pool, operations in OPERATIONS_BY_POOL.items() for operation in operations
}


def build_request_line(operation):
    """Replace each path parameter of `operation` with a UUID."""
    return re.sub(r"{\w+}", str(uuid4()), operation)
