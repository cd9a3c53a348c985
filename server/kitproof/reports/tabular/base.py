from abc import ABC, abstractmethod
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, ClassVar

from django.db.models import Count, Q, QuerySet

from kitproof.accounts.models import Site, User
from kitproof.accounts.site_calendar import SiteCalendar
from kitproof.reports.pdf.tables import Column
from kitproof.reports.periods import Period
from kitproof.reports.streaming import copy_as_csv
from kitproof.verification.printed_records import verify_absent_records, verify_printed_rows
from kitproof.verification.records import Mismatch


@dataclass
class Report(ABC):
    """The records of one type that `reader` may see in `period`, at `site` or at all sites."""

    reader: User
    period: Period
    site: Site | None = None

    report_type: ClassVar[str]
    title: ClassVar[str]
    ordering: ClassVar[tuple[str, str]]
    # ORM expressions by column name.
    csv_columns: ClassVar[Mapping[str, Any]]
    pdf_columns: ClassVar[Sequence[Column]]
    # The rows that each tile of the PDF's summary counts, by label.
    summary_filters: ClassVar[Mapping[str, Q]]

    # Printed above the records of the PDF.
    pdf_note: ClassVar[str] = ""

    @abstractmethod
    def get_visible_rows(self) -> QuerySet[Any]: ...

    @abstractmethod
    def list_pdf_rows(self) -> Mapping[Any, list[str]]:
        """Return the cells by record, in order."""

    def verify_rows(self, rows: Collection[Any]) -> Mapping[Any, list[Mismatch]]:
        return verify_printed_rows(self.reader.organisation_id, rows)

    def find_absent_records(self) -> list[Mismatch]:
        return verify_absent_records(self.reader.organisation_id, self.build_scope_filter("at"), self.rows)

    @cached_property
    def rows(self) -> QuerySet[Any]:
        return self.get_visible_rows().filter(self.build_row_filter()).order_by(*self.ordering)

    def build_row_filter(self) -> Q:
        """By default, the first field of `ordering` decides whether a row is in the period."""
        return self.build_scope_filter(self.ordering[0])

    def build_scope_filter(self, time_field_name: str) -> Q:
        calendar = SiteCalendar(self.reader.organisation_id)
        period_filter = calendar.build_period_filter(
            time_field_name, self.period.start_date, self.period.end_date
        )
        return period_filter & Q(site_id=self.site.id) if self.site else period_filter

    def count_rows(self) -> int:
        return self.rows.count()

    def restrict_rows(self, max_row_count: int) -> int:
        """Limit `rows` to those that exist now, so that later queries agree. Return their count."""
        row_ids = list(self.rows.values_list("id", flat=True)[:max_row_count])
        self.rows = self.rows.filter(pk__in=row_ids)
        return len(row_ids)

    def compute_summary(self) -> dict[str, int]:
        conditions = enumerate(self.summary_filters.values())
        counts = self.rows.aggregate(
            **{f"count_{index}": Count("id", filter=condition or None) for index, condition in conditions}
        )
        return dict(zip(self.summary_filters, counts.values(), strict=True))

    def generate_csv(self, rows: QuerySet[Any]) -> Iterator[bytes]:
        yield encode_header(self.csv_columns)
        yield from copy_as_csv(rows.values_list(*self.csv_columns.values()))


class DocumentedRecordReport(Report):
    def find_absent_records(self) -> list[Mismatch]:
        """A record that was valid in the period may have been entered at any time before it."""
        stored_rows = self.rows.model.unscoped.all()
        deleted_records = verify_absent_records(self.reader.organisation_id, Q(), stored_rows)
        return sorted({*super().find_absent_records(), *deleted_records})


def encode_header(column_names: Iterable[str]) -> bytes:
    """Excel reads the file as UTF-8 only if it starts with a byte order mark."""
    return f"{','.join(column_names)}\n".encode("utf-8-sig")
