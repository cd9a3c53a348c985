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
from kitproof.media.storage import STORAGE_ERRORS, get_media_storage
from kitproof.reports.pdf.tables import CELL_COMMANDS
from kitproof.reports.pdf.text import LABEL_STYLE, RULE_COLOUR, build_paragraph

MAX_IMAGE_COUNT = 600
# A PDF with more images embeds their thumbnails, so that it stays small enough to e-mail.
MAX_FULL_SIZE_IMAGE_COUNT = 16
READER_THREAD_COUNT = 8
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


def read_image(storage_name: str) -> bytes | None:
    try:
        with get_media_storage().open(storage_name) as image_file:
            return bytes(image_file.read())
    except STORAGE_ERRORS:
        logger.exception("Media file %s could not be read.", storage_name)
        return None


class ImageSet:
    """The images of one PDF: the first MAX_IMAGE_COUNT of `figures` that are uploaded."""

    def __init__(self, reader: User, figures: Iterable[Figure], *, column_count: int) -> None:
        self.column_count = column_count
        keys = dict.fromkeys(str(figure.media_key) for figure in figures)
        uploaded_media = Media.get_visible_rows(reader).filter(pk__in=keys).exclude(uploaded_at=None)
        media_by_key = {str(media.id): media for media in uploaded_media.only("storage_name")}
        uploaded_keys = [key for key in keys if key in media_by_key]
        included_keys = uploaded_keys[:MAX_IMAGE_COUNT]
        is_full_size = len(included_keys) <= MAX_FULL_SIZE_IMAGE_COUNT
        storage_names = [
            media_by_key[key].storage_name if is_full_size else media_by_key[key].thumbnail_storage_name
            for key in included_keys
        ]
        with ThreadPoolExecutor(READER_THREAD_COUNT) as executor:
            self.contents = dict(zip(included_keys, executor.map(read_image, storage_names), strict=True))
        self.omitted_keys = set(uploaded_keys[MAX_IMAGE_COUNT:])

    def build_grid(self, figures: Sequence[Figure]) -> list[Flowable]:
        """Return rows of captioned images, then a line for each reason that others are absent."""
        cells = []
        captions_by_reason = defaultdict(list)
        for media_key, caption in figures:
            if content := self.contents.get(str(media_key)):
                cells.append([FramedImage(content), Spacer(0, 2), build_paragraph(caption, LABEL_STYLE)])
            else:
                captions_by_reason[self._describe_absence(str(media_key))].append(caption)
        grid: list[Flowable] = [
            build_image_row(cells[index : index + self.column_count], self.column_count)
            for index in range(0, len(cells), self.column_count)
        ]
        for reason, captions in captions_by_reason.items():
            grid += [Spacer(0, 4), build_paragraph(f"{reason}: {'; '.join(captions)}", LABEL_STYLE)]
        return grid

    def _describe_absence(self, key: str) -> str:
        if key in self.omitted_keys:
            return "Pictures left out to limit the file size"
        return "Pictures that could not be read" if key in self.contents else "Pictures not yet uploaded"


def build_image_row(cells: list[list[Flowable]], column_count: int) -> Table:
    widths = [f"{100 / column_count}%"] * len(cells)
    return Table([cells], colWidths=widths, style=CELL_COMMANDS, hAlign="LEFT", spaceBefore=4)
