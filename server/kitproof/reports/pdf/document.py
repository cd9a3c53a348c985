from dataclasses import dataclass
from functools import partial
from io import BytesIO

from django.utils import timezone
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from kitproof.accounts.models import User
from kitproof.audit_chain.printed_heads import format_printed_hash
from kitproof.audit_chain.selectors import ChainLink, get_chain_head
from kitproof.documents.formatting import format_instant
from kitproof.documents.pdf_fonts import BOLD_FONT, REGULAR_FONT
from kitproof.reports.mismatches import describe_mismatches
from kitproof.reports.namesakes import describe_user
from kitproof.reports.pdf import text
from kitproof.reports.pdf.tables import build_fact_row, build_warning_box
from kitproof.reports.periods import Period
from kitproof.verification.records import Mismatch

SIDE_MARGIN = 15 * mm
VERTICAL_MARGIN = 22 * mm
RULE_OFFSET = 18 * mm
BRAND_WIDTH = 20 * mm
PAGE_COUNT_WIDTH = 5 * mm
FOOTER_FONT_SIZE = 7.5
PAGE_COUNT_FORM = "pageCount"


@dataclass(frozen=True, kw_only=True)
class Cover:
    title: str
    author: User
    site_name: str
    time_zone: str
    period: Period | None = None
    # Set if an API key of `author` requested the document.
    api_key_name: str | None = None
    # Those of everything that the document prints, or would print had it not been deleted.
    mismatches: list[Mismatch]

    @property
    def author_name(self) -> str:
        return f"the API key “{self.api_key_name}”" if self.api_key_name else describe_user(self.author)


class PageCountCanvas(Canvas):
    """Every footer refers to one form, which is drawn once the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm(PAGE_COUNT_FORM, lowery=-round(FOOTER_FONT_SIZE))
        set_footer_font(self)
        self.drawString(0, 0, str(page_count))
        self.endForm()
        super().save()


def render_document(cover: Cover, content: list[Flowable], page_size: tuple[float, float] = A4) -> bytes:
    """Return a PDF whose footers print the current head of the audit chain."""
    story = [*build_cover(cover), *content]
    width, height = page_size
    frame = Frame(
        SIDE_MARGIN,
        VERTICAL_MARGIN,
        width - 2 * SIDE_MARGIN,
        height - 2 * VERTICAL_MARGIN,
        leftPadding=0,
        rightPadding=0,
    )
    template = PageTemplate(
        frames=[frame],
        onPage=partial(draw_header, cover),
        onPageEnd=partial(draw_footer, get_chain_head(cover.author.organisation_id)),
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=page_size,
        pageTemplates=[template],
        title=cover.title,
        author=cover.author_name,
        creator="Kitproof",
        lang="en-GB",
        initialFontName=REGULAR_FONT,
    )
    document.build(story, canvasmaker=PageCountCanvas)
    return output.getvalue()


def build_cover(cover: Cover) -> list[Flowable]:
    facts = [
        ("Organisation", cover.author.organisation.name),
        ("Site", cover.site_name),
        ("Period", str(cover.period or "")),
        ("Produced", f"{format_instant(timezone.now(), cover.time_zone)}\nby {cover.author_name}"),
    ]
    return [
        text.build_paragraph(cover.title, text.TITLE_STYLE),
        build_fact_row(facts),
        *build_warning_box(describe_mismatches(cover.mismatches)),
    ]


def draw_header(cover: Cover, canvas: Canvas, document: BaseDocTemplate) -> None:
    width, height = document.pagesize
    rule_y = height - RULE_OFFSET
    caption = f"{cover.author.organisation.name} · {cover.title}"
    paragraph = text.build_paragraph(" ".join(caption.split()), text.LABEL_STYLE)
    paragraph.wrap(width - 2 * SIDE_MARGIN - BRAND_WIDTH, RULE_OFFSET)
    paragraph.drawOn(canvas, SIDE_MARGIN, rule_y + 1 * mm)
    canvas.setFont(BOLD_FONT, 12)
    canvas.setFillColor(text.PRIMARY_COLOUR)
    canvas.drawRightString(width - SIDE_MARGIN, rule_y + 2 * mm, "Kitproof")
    canvas.setStrokeColor(text.PRIMARY_COLOUR)
    canvas.line(SIDE_MARGIN, rule_y, width - SIDE_MARGIN, rule_y)
    if cover.mismatches:
        canvas.setFont(BOLD_FONT, FOOTER_FONT_SIZE)
        canvas.setFillColor(text.DANGER_COLOUR)
        canvas.drawString(
            SIDE_MARGIN, rule_y - 3.5 * mm, "Parts of this document do not match the audit trail."
        )


def draw_footer(head: ChainLink, canvas: Canvas, document: BaseDocTemplate) -> None:
    right_x = document.pagesize[0] - SIDE_MARGIN
    first_line_y, second_line_y = RULE_OFFSET - 4 * mm, RULE_OFFSET - 7.5 * mm
    canvas.setStrokeColor(text.RULE_COLOUR)
    canvas.line(SIDE_MARGIN, RULE_OFFSET, right_x, RULE_OFFSET)
    set_footer_font(canvas)
    printed_head = f"Audit trail entry {head.sequence}, fingerprint {format_printed_hash(head.hash)}"
    canvas.drawString(SIDE_MARGIN, first_line_y, printed_head)
    hint = "To check it in Kitproof, open Audit trail, then Check a PDF. Times are local to each site."
    canvas.drawString(SIDE_MARGIN, second_line_y, hint)
    canvas.translate(right_x - PAGE_COUNT_WIDTH, first_line_y)
    canvas.drawRightString(0, 0, f"Page {canvas.getPageNumber()} of ")
    canvas.doForm(PAGE_COUNT_FORM)


def set_footer_font(canvas: Canvas) -> None:
    canvas.setFont(REGULAR_FONT, FOOTER_FONT_SIZE)
    canvas.setFillColor(text.SECONDARY_COLOUR)
