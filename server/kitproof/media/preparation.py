"""Validates an upload, and builds the files that are stored for it."""

from dataclasses import dataclass
from io import BytesIO

from django.core.files.uploadedfile import UploadedFile
from PIL import Image

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.core.limits import MEGABYTE
from kitproof.media import images, pdfs
from kitproof.media.models import MediaKind

MAX_DOCUMENT_BYTES = 25 * MEGABYTE
PDF_VALIDATION_TIMEOUT_SECONDS = 20


@dataclass(frozen=True, kw_only=True)
class PreparedUpload:
    content: bytes
    thumbnail_content: bytes
    extension: str
    page_count: int = 1
    is_blank_signature: bool = False


def prepare_upload(file: UploadedFile, kind: str) -> PreparedUpload:
    if kind == MediaKind.DOCUMENT:
        return prepare_document(file)
    image = images.decode_upload(file, max_edge_px=images.STORED_MAX_EDGE_PX, field_name="file")
    return prepare_image(image, is_signature=kind == MediaKind.SIGNATURE)


def prepare_image(image: Image.Image, *, is_signature: bool) -> PreparedUpload:
    return PreparedUpload(
        content=images.encode_jpeg(image),
        thumbnail_content=images.encode_jpeg(images.create_thumbnail(image)),
        extension="jpg",
        is_blank_signature=is_signature and not images.has_ink(image),
    )


def prepare_document(file: UploadedFile) -> PreparedUpload:
    if file.size and file.size > MAX_DOCUMENT_BYTES:
        message = f"file has {file.size} bytes; the limit is {MAX_DOCUMENT_BYTES}."
        raise TooLargeError("document_too_large", message, field_name="file")
    content = file.read()
    if pdfs.is_pdf(content):
        return prepare_pdf(content)
    try:
        image = images.decode_image(
            BytesIO(content), max_edge_px=images.STORED_MAX_EDGE_PX, field_name="file"
        )
    except TooLargeError:
        raise
    except RequestError as error:
        raise pdfs.build_invalid_document_error() from error
    return prepare_image(image, is_signature=False)


def prepare_pdf(content: bytes) -> PreparedUpload:
    """The PDF is stored unchanged, because it may carry its author's digital signature."""
    page_count, [thumbnail_content] = pdfs.render_pdf(
        content,
        max_edge_px=images.THUMBNAIL_MAX_EDGE_PX,
        timeout_seconds=PDF_VALIDATION_TIMEOUT_SECONDS,
        max_rendered_count=1,
    )
    return PreparedUpload(
        content=content, thumbnail_content=thumbnail_content, extension="pdf", page_count=page_count
    )
