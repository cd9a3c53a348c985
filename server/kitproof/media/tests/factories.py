from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from kitproof.media.services import upload_media


def build_image_file(size=(64, 48), colour="orange", image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, colour).save(buffer, image_format, **save_options)
    return SimpleUploadedFile(f"photo.{image_format.lower()}", buffer.getvalue())


def create_media(author, kind="evidence", **image_options):
    media, _ = upload_media(actor=author, file=build_image_file(**image_options), kind=kind)
    return media
