from abc import ABC, abstractmethod
from collections.abc import Collection, Iterator, Mapping, Sequence
from typing import Any, ClassVar

from django.db.models import Count, Expression, Q, QuerySet

from kitproof.accounts.models import Site, User
from kitproof.analytics.scope import Scope
from kitproof.reports.pdf.tables import Column
from kitproof.reports.periods import ALL_TIME, Period
from kitproof.reports.tabular import csv_files
from kitproof.reports.tabular.columns import Cell, select_columns
from kitproof.verification.printed_records import verify_absent_records, verify_printed_rows
from kitproof.verification.records import Mismatch

# A record, and the cells that are printed for it. A record can have several rows.
PdfRow = tuple[Any, list[str]]


class Report(ABC):
    """The records of one type that `reader` may see in `period`, at `site` or at all sites."""

    report_type: ClassVar[str]
    title: ClassVar[str]
    ordering: ClassVar[tuple[str | Expression, ...]]
    has_period: ClassVar[bool] = True
    # None if the records belong to no site.
    site_lookup: ClassVar[str | None] = "site_id"
    pdf_columns: ClassVar[Sequence[Column]]
    # The rows that each tile of the PDF's summary counts, by label.
    summary_filters: ClassVar[Mapping[str, Q]] = {}
    # Printed above the records of the PDF.
    pdf_note: ClassVar[str] = ""

    def __init__(self, reader: User, period: Period = ALL_TIME, site: Site | None = None) -> None:
        self.reader = reader
        self.period = period
        self.site = site if self.site_lookup else None
        self.scope = Scope(reader.organisation_id, period.start_date, period.end_date)
        site_filter = Q((self.site_lookup, site.id)) if site and self.site_lookup else Q()
        self.rows = self.select_rows().filter(site_filter).order_by(*self.ordering)

    @abstractmethod
    def select_rows(self) -> QuerySet[Any]:
        """Select the records of the period, at every site."""

    @abstractmethod
    def list_headers(self) -> list[str]: ...

    @abstractmethod
    def generate_rows(self) -> Iterator[Sequence[Cell]]:
        """Yield the rows of the CSV file or workbook, without holding all of them in memory."""

    @abstractmethod
    def list_pdf_rows(self) -> list[PdfRow]: ...

    def generate_csv_rows(self) -> Iterator[bytes]:
        return csv_files.encode_rows(self.generate_rows())

    def count_rows(self, limit: int | None = None) -> int:
        """Counting may stop once it has reached `limit`."""
        return self.rows.order_by().values("id")[:limit].count()

    def freeze_rows(self) -> None:
        """Limit `rows` to those that exist now, so that later queries agree."""
        self.rows = self.rows.filter(pk__in=list(self.rows.values_list("id", flat=True)))

    def compute_summary(self) -> dict[str, int]:
        return count_matching_rows(self.rows, self.summary_filters)

    def verify_rows(self, rows: Collection[Any]) -> Mapping[Any, list[Mismatch]]:
        return verify_printed_rows(self.reader.organisation_id, rows)

    def find_absent_records(self) -> list[Mismatch]:
        entry_filter = self.scope.build_period_filter("at") & (Q(site_id=self.site.id) if self.site else Q())
        return verify_absent_records(self.reader.organisation_id, entry_filter, self.rows)


class QueryReport(Report):
    """A report whose cells PostgreSQL computes, so that no row of its CSV passes through Python."""

    # Lookups or ORM expressions, by header.
    data_columns: ClassVar[Mapping[str, Any]]

    def list_headers(self) -> list[str]:
        return list(self.data_columns)

    def list_selections(self) -> list[QuerySet[Any, Any]]:
        return [select_columns(self.rows, self.data_columns.values())]

    def generate_rows(self) -> Iterator[Sequence[Cell]]:
        for selection in self.list_selections():
            yield from selection.iterator()

    def generate_csv_rows(self) -> Iterator[bytes]:
        for selection in self.list_selections():
            yield from csv_files.copy_as_csv(csv_files.format_columns(selection))


class IntervalReport(QueryReport):
    """A report of records that last for a time, such as loans and certificates."""

    def find_absent_records(self) -> list[Mismatch]:
        """A record that overlaps the period may have been entered at any time before it."""
        stored_rows = self.rows.model.unscoped.all()
        deleted_records = verify_absent_records(self.reader.organisation_id, Q(), stored_rows)
        return sorted({*super().find_absent_records(), *deleted_records})


def count_matching_rows(rows: QuerySet[Any], filters_by_label: Mapping[str, Q]) -> dict[str, int]:
    conditions = enumerate(filters_by_label.values())
    counts = rows.aggregate(
        **{f"count_{index}": Count("id", filter=condition or None) for index, condition in conditions}
    )
    return dict(zip(filters_by_label, counts.values(), strict=True))
