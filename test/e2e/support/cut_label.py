"""Read a PDF of one label from standard input, and write that label to standard output as a PNG."""

import sys

import pypdfium2
from PIL import ImageOps

PIXELS_PER_POINT = 3
MARGIN_PX = 24

page = pypdfium2.PdfDocument(sys.stdin.buffer.read())[0].render(scale=PIXELS_PER_POINT).to_pil().convert("L")
label = page.crop(ImageOps.invert(page).getbbox())
ImageOps.expand(label, MARGIN_PX, fill="white").save(sys.stdout.buffer, "PNG")
