"""Each certificate type has a field for the expiry date and one for the examination date."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date
from typing import NamedTuple
from uuid import UUID

from kitproof.assets.models import Category
from kitproof.certificates.models import CertificateType
from kitproof.imports.assets.fields import LAST_INSPECTION, NON_DATE_WORDS
from kitproof.imports.fields import Field
from kitproof.imports.headers import HeaderMatcher
from kitproof.imports.rows import Row
from kitproof.imports.tables import Table

# A register has one LOLER column for both of these.
LOLER_STARTER_KEYS = ("lifting_people", "lifting_other")
SHORT_NAMES_BY_STARTER_KEY = {
    "lifting_other": ["LOLER", "Thorough Examination"],
    "electrical": ["PAT", "Electrical Test"],
    "ventilation": ["LEV"],
    "pressure": ["PSSR"],
    "calibration": ["Cal", "Calibrated"],
}
EXPIRY_WORDS = ("Expiry", "Due", "Next", "Until", "Renewal")
EXAMINATION_WORDS = ("Last", "Date", "Done", "Issued", "On")


@dataclass(frozen=True, eq=False, kw_only=True)
class ExpiryField(Field):
    certificate_type: CertificateType
    examination_field: Field


class CertificateDates(NamedTuple):
    field: ExpiryField
    certificate_type: CertificateType
    examined_on: date | None
    expires_on: date


def list_certificate_fields(organisation_id: UUID) -> list[Field]:
    """The earliest field that matches a header is used, so the most specific names come first."""
    certificate_types = sorted(
        CertificateType.get_organisation_rows(organisation_id).filter(is_archived=False),
        key=lambda row: (row.starter_key in SHORT_NAMES_BY_STARTER_KEY, -len(row.name), row.name),
    )
    expiry_fields = map(build_expiry_field, certificate_types)
    return [
        field for expiry_field in expiry_fields for field in (expiry_field, expiry_field.examination_field)
    ]


def build_expiry_field(certificate_type: CertificateType) -> ExpiryField:
    names = [certificate_type.name, *SHORT_NAMES_BY_STARTER_KEY.get(certificate_type.starter_key, [])]
    examination_field = Field(
        f"examinedOn:{certificate_type.id}",
        (f"{certificate_type.name} date",),
        keywords=tuple(f"{name} {word}" for name in names for word in EXAMINATION_WORDS),
        excluded_words=NON_DATE_WORDS,
        is_date=True,
        label=certificate_type.name,
    )
    return ExpiryField(
        f"expiresOn:{certificate_type.id}",
        (f"{certificate_type.name} expiry",),
        keywords=tuple(f"{name} {word}" for name in names for word in EXPIRY_WORDS),
        excluded_words=NON_DATE_WORDS,
        is_date=True,
        label=certificate_type.name,
        certificate_type=certificate_type,
        examination_field=examination_field,
    )


def list_expiry_fields(table: Table) -> list[ExpiryField]:
    return [field for field in table.fields if isinstance(field, ExpiryField)]


def release_unpaired_columns(table: Table) -> Table:
    """An expiry is never guessed, so an examination date alone is a last inspection or a custom field."""
    mapping = dict(table.column_mapping)
    matcher = HeaderMatcher([LAST_INSPECTION])
    for field in list_expiry_fields(table):
        if field.name not in mapping:
            for index in mapping.pop(field.examination_field.name, []):
                if matcher.match_columns([table.header.cells[index]]):
                    mapping.setdefault(LAST_INSPECTION.name, [index])
    return replace(table, column_mapping=mapping)


class CertificateReader:
    def __init__(self, table: Table, parse_date: Callable[[str], date]) -> None:
        self.parse_date = parse_date
        self.fields = [field for field in list_expiry_fields(table) if field.name in table.column_mapping]
        certificate_types = [field.certificate_type for field in list_expiry_fields(table)]
        self.loler_types = [row for row in certificate_types if row.starter_key in LOLER_STARTER_KEYS]

    def read_certificates(self, row: Row, category: Category | None) -> list[CertificateDates]:
        certificates = []
        for field in self.fields:
            examined_on = row.parse_optional(field.examination_field, self.parse_date)
            if examined_on:
                row.require_text(field)
            if expires_on := row.parse_optional(field, self.parse_date):
                certificate_type = self._choose_type(field.certificate_type, category)
                certificates.append(CertificateDates(field, certificate_type, examined_on, expires_on))
        return certificates

    def _choose_type(self, column_type: CertificateType, category: Category | None) -> CertificateType:
        """A file's only LOLER column holds whichever of the two types `category` requires."""
        loler_column_types = [
            field.certificate_type for field in self.fields if field.certificate_type in self.loler_types
        ]
        required_types = [row for row in self.loler_types if is_type_required(row, category)]
        return (
            required_types[0]
            if loler_column_types == [column_type] and len(required_types) == 1
            else column_type
        )


def get_required_type_ids(category: Category) -> set[str]:
    return {requirement["certificateTypeId"] for requirement in category.certificate_requirements}


def is_type_required(certificate_type: CertificateType, category: Category | None) -> bool:
    return category is not None and str(certificate_type.id) in get_required_type_ids(category)
