"""Builds import files and sends them."""

import io

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def build_upload(content):
    return SimpleUploadedFile("upload", content.encode() if isinstance(content, str) else content)


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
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


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def list_values(tenant, kind, *keys):
    records = tenant.admin_client.get(f"/{kind}").json()["results"]
    return [tuple(record[key] for key in keys) for record in records]
