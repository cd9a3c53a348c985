import logging
from collections import defaultdict
from collections.abc import Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import NamedTuple
from uuid import UUID

from reportlab import rl_config
from reportlab.lib.utils import ImageReader
from reportlab.platypus import Flowable, Spacer, Table

from kitproof.accounts.models import User
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.media.verified_files import (
    READER_THREAD_COUNT,
    FileChangedError,
    read_verified_image,
    read_verified_thumbnail,
)
from kitproof.reports.pdf.tables import CELL_COMMANDS
from kitproof.reports.pdf.text import ALERT_STYLE, LABEL_STYLE, RULE_COLOUR, AlertText, build_paragraph
from kitproof.verification.files import build_file_mismatch
from kitproof.verification.records import MismatchReason, verify_records

MAX_IMAGE_COUNT = 600
# A PDF with more images embeds their thumbnails, so that it stays small enough to e-mail.
MAX_FULL_SIZE_IMAGE_COUNT = 16
FRAME_ASPECT_RATIO = 4 / 3

# ASCII85, which is ReportLab's default, is encoded in Python and makes each image a quarter larger.
rl_config.useA85 = 0

logger = logging.getLogger(__name__)


class Figure(NamedTuple):
    media_key: UUID | str
    caption: str


class FramedImage(Flowable):
    """Unlike ReportLab's `Image`, it does not keep the decoded pixels after it is drawn."""

    def __init__(self, content: bytes) -> None:
        super().__init__()
        self.content = content

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = available_width, available_width / FRAME_ASPECT_RATIO
        return self.width, self.height

    def draw(self) -> None:
        image = ImageReader(BytesIO(self.content))
        self.canv.drawImage(image, 0, 0, self.width, self.height, preserveAspectRatio=True)
        self.canv.setStrokeColor(RULE_COLOUR)
        self.canv.setLineWidth(0.4)
        self.canv.rect(0, 0, self.width, self.height)


class ImageSet:
    """The images of one PDF: the first MAX_IMAGE_COUNT of `figures` that are uploaded and verified."""

    def __init__(self, reader: User, figures: Iterable[Figure], *, column_count: int) -> None:
        self.column_count = column_count
        keys = dict.fromkeys(UUID(str(figure.media_key)) for figure in figures)
        row_mismatches = verify_records(reader.organisation_id, Media, keys)
        self.mismatches_by_key = {mismatch.entity_id: mismatch for mismatch in row_mismatches}
        uploaded_media = Media.get_visible_rows(reader).exclude(uploaded_at=None)
        media_by_key = uploaded_media.in_bulk(keys.keys() - self.mismatches_by_key.keys())
        media_rows = [media_by_key[key] for key in keys if key in media_by_key]
        self.omitted_keys = {media.id for media in media_rows[MAX_IMAGE_COUNT:]}
        self.is_full_size = len(media_rows) <= MAX_FULL_SIZE_IMAGE_COUNT
        self.contents: dict[UUID, bytes | None] = {}
        with ThreadPoolExecutor(READER_THREAD_COUNT) as executor:
            list(executor.map(self._load_image, media_rows[:MAX_IMAGE_COUNT]))

    def _load_image(self, media: Media) -> None:
        read_file = read_verified_image if self.is_full_size else read_verified_thumbnail
        self.contents[media.id] = None
        try:
            self.contents[media.id] = read_file(media)
        except (FileChangedError, FileNotFoundError) as error:
            self.mismatches_by_key[media.id] = build_file_mismatch(media, error)
        except STORAGE_ERRORS:
            logger.exception("Media file %s could not be read.", media.storage_name)

    def build_grid(self, figures: Sequence[Figure]) -> list[Flowable]:
        """Return rows of captioned images, then a line for each reason that others are absent."""
        cells = []
        captions_by_reason = defaultdict(list)
        for media_key, caption in figures:
            key = UUID(str(media_key))
            if content := self.contents.get(key):
                cells.append([FramedImage(content), Spacer(0, 2), build_paragraph(caption, LABEL_STYLE)])
            else:
                captions_by_reason[self._describe_absence(key)].append(caption)
        grid: list[Flowable] = [
            build_image_row(cells[index : index + self.column_count], self.column_count)
            for index in range(0, len(cells), self.column_count)
        ]
        for reason, captions in captions_by_reason.items():
            style = ALERT_STYLE if isinstance(reason, AlertText) else LABEL_STYLE
            grid += [Spacer(0, 4), build_paragraph(f"{reason}: {'; '.join(captions)}", style)]
        return grid

    def _describe_absence(self, key: UUID) -> str:
        if key in self.omitted_keys:
            return "Pictures left out to limit the file size"
        mismatch = self.mismatches_by_key.get(key)
        if mismatch and mismatch.reason != MismatchReason.FILE_MISSING:
            return AlertText("Pictures that do not match the audit trail")
        return (
            AlertText("Pictures that could not be read")
            if key in self.contents
            else "Pictures not yet uploaded"
        )


def build_image_row(cells: list[list[Flowable]], column_count: int) -> Table:
    widths = [f"{100 / column_count}%"] * len(cells)
    return Table([cells], colWidths=widths, style=CELL_COMMANDS, hAlign="LEFT", spaceBefore=4)
