import csv
from io import BytesIO, StringIO

from pypdf import PdfReader

ALL_DATES = {"startDate": "2000-01-01", "endDate": "2199-01-01"}


def download_csv_rows(client, report_type, **query):
    response = client.get(f"/reports/{report_type}.csv", ALL_DATES | query)
    assert response.status_code == 200, response.content
    return list(csv.DictReader(StringIO(response.getvalue().decode("utf-8-sig"), newline="")))


def download_pdf(client, path, **query):
    response = client.get(path, ALL_DATES | query)
    assert response.status_code == 200, response.content
    return PdfReader(BytesIO(response.content))


def extract_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in pdf.pages]


def download_pdf_text(client, path, **query):
    return " ".join(extract_page_texts(download_pdf(client, path, **query)))
