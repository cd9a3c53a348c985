import ast

import pytest
from django.conf import settings

APP_NAMES = [name.split(".")[1] for name in settings.INSTALLED_APPS if name.startswith("kitproof.")]


def get_imported_app_names(app_name):
    """Return the apps that the app's source imports at module level, which excludes TYPE_CHECKING blocks."""
    source_paths = (settings.BASE_DIR / "kitproof" / app_name).rglob("*.py")
    return {
        statement.module.split(".")[1]
        for path in source_paths
        if "tests" not in path.relative_to(settings.BASE_DIR).parts
        for statement in ast.parse(path.read_bytes()).body
        if isinstance(statement, ast.ImportFrom) and statement.module.startswith("kitproof.")
    }


@pytest.mark.parametrize("app_name", APP_NAMES)
def test_app_imports_no_later_app(app_name):
    later_app_names = set(APP_NAMES[APP_NAMES.index(app_name) + 1 :])

    assert get_imported_app_names(app_name) & later_app_names == set()
