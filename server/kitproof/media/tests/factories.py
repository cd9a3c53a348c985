from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw
from reportlab.pdfgen.canvas import Canvas

from kitproof.media.services import upload_media


def build_image_file(size=(64, 48), colour="orange", image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, colour).save(buffer, image_format, **save_options)
    return SimpleUploadedFile(f"photo.{image_format.lower()}", buffer.getvalue())


def build_signature_file(size=(64, 48), colour="white", ink_colour="black"):
    image = Image.new("RGBA", size, colour)
    ImageDraw.Draw(image).line([(5, 25), (20, 5), (30, 25), (55, 10)], fill=ink_colour, width=2)
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return SimpleUploadedFile("signature.png", buffer.getvalue())


def create_media(author, kind="evidence", **image_options):
    build_file = build_signature_file if kind == "signature" else build_image_file
    media, _ = upload_media(actor=author, file=build_file(**image_options), kind=kind)
    return media


def build_pdf(page_count=1, password=None):
    canvas = Canvas(None, encrypt=password)
    for index in range(page_count):
        canvas.drawString(72, 720, f"Report of thorough examination, page {index + 1}")
        canvas.showPage()
    return canvas.getpdfdata()


def create_document(author, **pdf_options):
    file = SimpleUploadedFile("report.pdf", build_pdf(**pdf_options))
    media, _ = upload_media(actor=author, file=file, kind="document")
    return media
