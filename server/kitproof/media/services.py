import secrets
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from hashlib import sha256
from typing import TypedDict
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError, NotFoundError, RequestError
from kitproof.core.models import Entity, FieldRecord
from kitproof.media.flags import update_flags_of_linked_records, update_media_flags
from kitproof.media.models import Media, MediaKind, MediaLink, get_thumbnail_name
from kitproof.media.preparation import prepare_upload
from kitproof.media.storage import convert_storage_errors, get_media_storage
from kitproof.writes.transaction import Write, begin_write


class StoredFileValues(TypedDict):
    storage_name: str
    sha256: str
    thumbnail_sha256: str
    is_blank_signature: bool
    page_count: int


def upload_media(
    *, actor: User, file: UploadedFile, kind: str, client_id: UUID | None = None
) -> tuple[Media, bool]:
    """Return the media and whether this call stored it. Stored bytes are never replaced."""
    key = client_id or uuid4()
    media = find_own_media(actor, key, kind)
    if media and media.uploaded_at:
        return media, False

    upload = prepare_upload(file, kind)
    # The random suffix keeps simultaneous uploads of one key from overwriting each other.
    storage_name = f"{actor.organisation_id}/{key.hex[:2]}/{key}-{secrets.token_hex(4)}.{upload.extension}"
    stored_values = StoredFileValues(
        storage_name=storage_name,
        sha256=sha256(upload.content).hexdigest(),
        thumbnail_sha256=sha256(upload.thumbnail_content).hexdigest(),
        is_blank_signature=upload.is_blank_signature,
        page_count=upload.page_count,
    )
    with convert_storage_errors(), delete_files_on_error(storage_name):
        get_media_storage().save(storage_name, ContentFile(upload.content))
        get_media_storage().save(get_thumbnail_name(storage_name), ContentFile(upload.thumbnail_content))
    # An error during the commit keeps the files, because the commit may have succeeded.
    with transaction.atomic(), delete_files_on_error(storage_name), begin_write(actor) as write:
        media = record_upload(write, actor=actor, key=key, kind=kind, stored_values=stored_values)
    is_stored = media.storage_name == storage_name
    if not is_stored:
        delete_stored_files(storage_name)
    return media, is_stored


def record_upload(
    write: Write, *, actor: User, key: UUID, kind: str, stored_values: StoredFileValues
) -> Media:
    """Return the row unchanged if a simultaneous upload has completed it."""
    media = find_own_media(actor, key, kind)
    if media is None:
        media = Media(
            id=key,
            organisation_id=actor.organisation_id,
            author=actor,
            kind=kind,
            uploaded_at=write.now,
            **stored_values,
        )
        return write.create_row(media, action="uploaded")
    if media.uploaded_at is None:
        was_missing = media.is_missing
        write.update_row(media, action="uploaded", uploaded_at=write.now, is_missing=False, **stored_values)
        if was_missing or media.is_blank_signature:
            update_flags_of_linked_records(write, media)
    return media


@contextmanager
def delete_files_on_error(storage_name: str) -> Iterator[None]:
    try:
        yield
    except BaseException:
        delete_stored_files(storage_name)
        raise


def delete_stored_files(storage_name: str) -> None:
    get_media_storage().delete(storage_name)
    get_media_storage().delete(get_thumbnail_name(storage_name))


def find_own_media(actor: User, key: UUID, kind: str) -> Media | None:
    media = Media.unscoped.filter(pk=key).first()
    if media and (media.author_id != actor.id or media.kind != kind):
        raise ConflictError("client_id_conflict", f"clientId {key} belongs to another author or kind.")
    return media


def link_media(
    write: Write,
    row: Entity,
    keys: Iterable[UUID | str],
    *,
    author: User,
    kind: MediaKind,
    field_name: str,
    signer: User | None = None,
) -> None:
    """Record that `row` names `keys`, and reserve for `author` those that are not uploaded yet."""
    unique_keys = {UUID(str(key)) for key in keys}
    if not unique_keys:
        return
    known_media = Media.unscoped.in_bulk(unique_keys)
    for media in known_media.values():
        validate_link(media, author=author, kind=kind, field_name=field_name, signer=signer)
        write.update_row(media, action="signed", signer=signer)
    reserved_media = [
        Media(id=key, organisation_id=write.organisation_id, author=author, kind=kind, signer=signer)
        for key in unique_keys - known_media.keys()
    ]
    # The audit entry of `row` lists the keys, and each upload gets its own entry.
    write.create_unaudited_rows(reserved_media)
    links = [MediaLink(media_id=key, model_label=row._meta.label_lower, row_id=row.pk) for key in unique_keys]
    MediaLink.objects.bulk_create(links, ignore_conflicts=True)
    if isinstance(row, FieldRecord) and any(media.is_blank_signature for media in known_media.values()):
        update_media_flags(write, row)


def validate_signature_has_ink(key: UUID, *, field_name: str) -> None:
    """A signature that is not uploaded yet passes. If it arrives blank, its record is flagged."""
    if Media.unscoped.filter(pk=key, is_blank_signature=True).exists():
        raise RequestError(
            "signature_blank", f"The image of signature {key} is blank.", field_name=field_name
        )


def validate_link(
    media: Media, *, author: User, kind: MediaKind, field_name: str, signer: User | None
) -> None:
    if media.organisation_id != author.organisation_id:
        raise NotFoundError("not_found", f"No media has the key {media.id}.", field_name=field_name)
    if media.kind != kind:
        message = f"Media {media.id} has the kind {media.kind}; expected {kind}."
        raise RequestError("media_key_invalid", message, field_name=field_name)
    # Reference photos are shared between the Supervisors who edit an asset. Evidence is not.
    is_foreign_evidence = kind != MediaKind.REFERENCE and media.author_id != author.id
    is_foreign_signature = signer is not None and media.signer_id not in (None, signer.id)
    if is_foreign_evidence or is_foreign_signature:
        raise RequestError(
            "media_key_invalid", f"Media {media.id} belongs to another user.", field_name=field_name
        )
