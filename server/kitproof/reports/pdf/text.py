from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph

from kitproof.documents.font_runs import split_into_font_runs, wrap_rtl_phrases
from kitproof.documents.pdf_fonts import BOLD_FONT, REGULAR_FONT

TEXT_COLOUR = HexColor("#2E2929")
SECONDARY_COLOUR = HexColor("#5E5E5E")
PRIMARY_COLOUR = HexColor("#006EC2")
DANGER_COLOUR = HexColor("#C40909")
TINT_COLOUR = HexColor("#E6F1FA")
DANGER_TINT_COLOUR = HexColor("#FDECEC")
RULE_COLOUR = HexColor("#D0D0DA")

BODY_STYLE = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=11.5, textColor=TEXT_COLOUR)
LABEL_STYLE = ParagraphStyle("label", BODY_STYLE, textColor=SECONDARY_COLOUR)
BOLD_STYLE = ParagraphStyle("bold", BODY_STYLE, fontName=BOLD_FONT)
ALERT_STYLE = ParagraphStyle("alert", BOLD_STYLE, textColor=DANGER_COLOUR)
COUNT_STYLE = ParagraphStyle("count", BOLD_STYLE, fontSize=18, leading=22)
ALERT_COUNT_STYLE = ParagraphStyle("alertCount", COUNT_STYLE, textColor=DANGER_COLOUR)
TITLE_STYLE = ParagraphStyle("title", BOLD_STYLE, fontSize=21, leading=25, spaceAfter=8)
SECTION_STYLE = ParagraphStyle(
    "section", BOLD_STYLE, fontSize=14, leading=17, spaceBefore=16, spaceAfter=6, textColor=PRIMARY_COLOUR
)
RECORD_STYLE = ParagraphStyle("record", BOLD_STYLE, fontSize=11.5, leading=14, spaceBefore=14, spaceAfter=4)


class AlertText(str):
    """Text that is printed in bold red."""


def build_paragraph(text: str, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    """Return `text` as wrapped lines. It is never interpreted as ReportLab markup."""
    if isinstance(text, AlertText):
        style = ALERT_STYLE
    markup = ""
    for font_name, run_text in split_into_font_runs(wrap_rtl_phrases(text), style.fontName):
        is_fallback = font_name != style.fontName
        markup += f'<font name="{font_name}">{escape(run_text)}</font>' if is_fallback else escape(run_text)
    return Paragraph("<br/>".join(markup.splitlines()), style)
