from pathlib import Path
from typing import Any

import pyrage
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser


def is_in_source_tree(path: Path) -> bool:
    return any(
        directory == settings.BASE_DIR or (directory / ".git").exists()
        for directory in path.resolve().parents
    )


class Command(BaseCommand):
    help = "Write a new age private key to a file outside the checkout, and print its public key."
    # One of the checks requires the key that this command creates.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("key_file", type=Path)

    def handle(self, *arguments: Any, key_file: Path, **options: Any) -> str:
        if is_in_source_tree(key_file):
            raise CommandError(
                f"key_file {key_file.resolve()} is inside a source tree, where it could be committed. "
                "Choose another path, such as ~/backup-key.txt."
            )
        try:
            key_file.touch(mode=0o600, exist_ok=False)
        except OSError as error:
            raise CommandError(error) from error
        private_key = pyrage.x25519.Identity.generate()
        key_file.write_text(f"# public key: {private_key.to_public()}\n{private_key}\n")
        return str(private_key.to_public())
