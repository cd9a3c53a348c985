"""The A4 label sheets. Lengths are in points, and each grid is centred on the page."""

from dataclasses import dataclass

from django.db import models
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm


class LabelSize(models.TextChoices):
    STANDARD = "standard"
    SMALL = "small"


@dataclass(frozen=True, kw_only=True)
class SheetLayout:
    column_count: int
    row_count: int
    column_pitch: float
    label_width: float
    label_height: float
    code_size: float
    text_width: float
    min_tag_font_size: int
    max_tag_font_size: int
    name_font_size: int
    line_height: float
    tag_baseline: float
    tag_bottom_margin: float
    # None omits the hint.
    hint_baseline: float | None

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the bottom left corner of the label at `index`, counted along the rows from the top."""
        row, column = divmod(index, self.column_count)
        left = (A4[0] - (self.column_count - 1) * self.column_pitch - self.label_width) / 2
        top = (A4[1] + self.row_count * self.label_height) / 2
        return left + column * self.column_pitch, top - (row + 1) * self.label_height


LAYOUTS_BY_SIZE: dict[str, SheetLayout] = {
    # Avery L7160
    LabelSize.STANDARD: SheetLayout(
        column_count=3,
        row_count=7,
        column_pitch=66.04 * mm,
        label_width=63.5 * mm,
        label_height=38.1 * mm,
        code_size=34 * mm,
        text_width=27 * mm,
        min_tag_font_size=8,
        max_tag_font_size=16,
        name_font_size=9,
        line_height=3.8 * mm,
        tag_baseline=28.8 * mm,
        tag_bottom_margin=1.5 * mm,
        hint_baseline=5.2 * mm,
    ),
    # Avery L7651
    LabelSize.SMALL: SheetLayout(
        column_count=5,
        row_count=13,
        column_pitch=40.64 * mm,
        label_width=38.1 * mm,
        label_height=21.2 * mm,
        code_size=20.5 * mm,
        text_width=16 * mm,
        min_tag_font_size=5,
        max_tag_font_size=10,
        name_font_size=6,
        line_height=2.5 * mm,
        tag_baseline=15.5 * mm,
        tag_bottom_margin=0.8 * mm,
        hint_baseline=None,
    ),
}
