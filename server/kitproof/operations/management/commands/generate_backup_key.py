from pathlib import Path
from typing import Any

import pyrage
from django.core.management import BaseCommand, CommandError, CommandParser


class Command(BaseCommand):
    help = "Write a new age private key to a file and print its public key."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("key_file", type=Path)

    def handle(self, *arguments: Any, key_file: Path, **options: Any) -> None:
        try:
            key_file.touch(mode=0o600, exist_ok=False)
        except OSError as error:
            raise CommandError(error) from error
        private_key = pyrage.x25519.Identity.generate()
        key_file.write_text(f"# public key: {private_key.to_public()}\n{private_key}\n")
        self.stdout.write(str(private_key.to_public()))
