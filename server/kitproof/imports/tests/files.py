"""Builds import files and sends them."""

import io
from pathlib import Path

import xlwt
from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def read_sample(name):
    return (Path(__file__).parent / "samples" / f"{name}.csv").read_bytes()


def build_upload(content):
    return SimpleUploadedFile("upload", content.encode() if isinstance(content, str) else content)


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def build_xls_workbook(rows, number_formats=()):
    """`number_formats` has one entry for each of the first columns."""
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Register")
    styles = dict(enumerate(xlwt.easyxf(num_format_str=text) for text in number_formats))
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            sheet.write(row_index, column_index, value, styles.get(column_index, xlwt.Style.default_style))
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def send_file(tenant, kind, content, **options):
    body = {"file": build_upload(content), **options}
    return tenant.admin_client.post(f"/{kind}/import", body, format="multipart")


def get_errors(result):
    return [(error["row"], error["column"], error["code"]) for error in result["errors"]]


def get_skipped_rows(result):
    return [(item["row"], item["reason"]) for item in result["skippedRows"]]


def get_column_fields(result):
    return [column["field"] for column in result["columns"]]


def get_differences(result):
    return [
        (item["column"], item["oldValue"], item["newValue"], item["unappliedReason"])
        for row in result["preview"]
        for item in row["differences"]
    ]


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def list_values(tenant, kind, *keys):
    records = tenant.admin_client.get(f"/{kind}").json()["results"]
    return [tuple(record[key] for key in keys) for record in records]
