import csv
from io import BytesIO, StringIO

from openpyxl import load_workbook
from pypdf import PdfReader

ALL_DATES = {"startDate": "2000-01-01", "endDate": "2199-01-01"}


def download_report(client, file_name, **query):
    response = client.get(f"/reports/{file_name}", ALL_DATES | query)
    assert response.status_code == 200, response.content
    return response.getvalue()


def download_csv_rows(client, report_type, **query):
    content = download_report(client, f"{report_type}.csv", **query)
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def download_workbook_rows(client, report_type, **query):
    """Return openpyxl's cells by header."""
    content = download_report(client, f"{report_type}.xlsx", **query)
    headers, *rows = load_workbook(BytesIO(content)).active.rows
    return [{header.value: cell for header, cell in zip(headers, cells, strict=True)} for cells in rows]


def download_pdf(client, path, **query):
    response = client.get(path, ALL_DATES | query)
    assert response.status_code == 200, response.content
    return PdfReader(BytesIO(response.content))


def extract_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in pdf.pages]


def download_pdf_text(client, path, **query):
    return " ".join(extract_page_texts(download_pdf(client, path, **query)))
