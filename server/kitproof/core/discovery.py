from importlib import import_module
from types import ModuleType

from django.apps import apps
from django.utils.module_loading import module_has_submodule


def import_app_modules(module_name: str) -> list[ModuleType]:
    """Import `module_name` from every Kitproof app that has it, in INSTALLED_APPS order."""
    return [
        import_module(f"{app.name}.{module_name}")
        for app in apps.get_app_configs()
        if app.name.startswith("kitproof.") and module_has_submodule(import_module(app.name), module_name)
    ]
