from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandParser

from kitproof.recognition.engine.codebook import CODEBOOK_PATH, save_codebook
from kitproof.recognition.engine.codebook_fitting import IMAGE_COUNT, fit_codebook


class Command(BaseCommand):
    help = "Fit the recognition codebook on seeded, generated images."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--output-path", type=Path, default=CODEBOOK_PATH, help="An .npz file.")
        parser.add_argument("--image-count", type=int, default=IMAGE_COUNT)

    def handle(self, *arguments: Any, **options: Any) -> None:
        save_codebook(fit_codebook(options["image_count"]), options["output_path"])
        self.stdout.write(
            f"Wrote {options['output_path']}. If its content changed, increase EMBEDDING_VERSION."
        )
