"""Appends uploaded documents to a PDF as images of their pages, so that none of their scripts is copied."""

import logging
import time
from collections.abc import Iterable
from uuid import UUID

from reportlab.platypus import Flowable, PageBreak

from kitproof.accounts.models import User
from kitproof.core.errors import RequestError
from kitproof.media.documents import render_document_pages
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.media.verified_files import FileChangedError
from kitproof.reports.pdf.images import Figure, FramedImage
from kitproof.reports.pdf.tables import Column, build_data_table
from kitproof.reports.pdf.text import BOLD_STYLE, SECTION_STYLE, AlertText, build_paragraph
from kitproof.verification.files import build_file_mismatch
from kitproof.verification.records import verify_records

MAX_APPENDED_PAGE_COUNT = 250
RENDERING_TIMEOUT_SECONDS = 60
INDEX_COLUMNS = [Column("Document", 70), Column("Pages", 30)]
OMISSION_NOTICE = "Left out to limit the file size. Open it in Kitproof."
MISMATCH_NOTICE = AlertText("Does not match the audit trail")
FAILURE_NOTICE = AlertText("Could not be read")

logger = logging.getLogger(__name__)


class PageImage(FramedImage):
    """Fills the rest of the page."""

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = available_width, available_height
        return self.width, self.height


class AttachmentSet:
    """The documents of one PDF. The last of `figures` are the first to be left out."""

    def __init__(self, reader: User, figures: Iterable[Figure]) -> None:
        self.captions_by_key = {UUID(str(key)): caption for key, caption in figures}
        self.mismatches = verify_records(reader.organisation_id, Media, self.captions_by_key)
        self.notices_by_key: dict[UUID, str] = {row.entity_id: MISMATCH_NOTICE for row in self.mismatches}
        self.pages_by_key: dict[UUID, list[bytes]] = {}
        self._deadline = time.monotonic() + RENDERING_TIMEOUT_SECONDS
        media_by_key = Media.get_visible_rows(reader).in_bulk(
            self.captions_by_key.keys() - self.notices_by_key.keys()
        )
        for key in self.captions_by_key:
            if key in media_by_key:
                self._render_pages(media_by_key[key])

    def _render_pages(self, media: Media) -> None:
        page_count = sum(map(len, self.pages_by_key.values())) + media.page_count
        remaining_seconds = self._deadline - time.monotonic()
        if page_count > MAX_APPENDED_PAGE_COUNT or remaining_seconds <= 0:
            self.notices_by_key[media.id] = OMISSION_NOTICE
            return
        try:
            self.pages_by_key[media.id] = render_document_pages(media, timeout_seconds=remaining_seconds)
        except (FileChangedError, FileNotFoundError) as error:
            self.mismatches.append(build_file_mismatch(media, error))
            self.notices_by_key[media.id] = MISMATCH_NOTICE
        except (RequestError, *STORAGE_ERRORS):
            logger.exception("Document %s could not be rendered.", media.storage_name)

    def build_appendix(self) -> list[Flowable]:
        """Return a list of the documents, then each of their pages on a page of its own."""
        if not self.captions_by_key:
            return []
        index_rows = [[caption, self._describe_pages(key)] for key, caption in self.captions_by_key.items()]
        appendix = [
            build_paragraph("Appended documents", SECTION_STYLE),
            build_data_table(INDEX_COLUMNS, index_rows),
        ]
        for key, pages in self.pages_by_key.items():
            for number, page in enumerate(pages, start=1):
                caption = f"{self.captions_by_key[key]} · page {number} of {len(pages)}"
                appendix += [PageBreak(), build_paragraph(caption, BOLD_STYLE), PageImage(page)]
        return appendix

    def _describe_pages(self, key: UUID) -> str:
        if key in self.pages_by_key:
            return str(len(self.pages_by_key[key]))
        return self.notices_by_key.get(key, FAILURE_NOTICE)
