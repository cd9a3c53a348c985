import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_failed_answer, create_inspection
from kitproof.reports.tests.downloads import ALL_DATES, download_csv_rows, download_pdf_text


@pytest.fixture(autouse=True)
def inspection(tenant):
    guard = build_item()
    temperature = build_item(label="Temperature", type="number", critical=False, min=0, max=40, unit="°C")
    remarks = build_item(label="Remarks", type="text", critical=False)
    answers = [
        {"itemId": guard["id"], "value": "pass"},
        build_failed_answer(temperature, -2.5),
        {"itemId": remarks["id"], "value": "=Cold"},
    ]
    asset = create_asset(tenant, create_template(tenant, [guard, temperature, remarks]))
    return create_inspection(tenant, asset, answers=answers)


def test_each_answer_has_a_row(tenant):
    rows = download_csv_rows(tenant.admin_client, "answers")

    assert [(row["question"], row["answer"], row["reading"], row["failed"]) for row in rows] == [
        ("Guard closes", "pass", "", "false"),
        ("Temperature", "", "-2.5", "true"),
        ("Remarks", "'=Cold", "", "false"),
    ]


def test_question_is_that_of_the_version_used(tenant, inspection):
    items = [item | {"label": "Reworded"} for item in inspection.template.items]
    tenant.admin_client.patch(f"/templates/{inspection.template_id}", {"items": items})

    assert download_csv_rows(tenant.admin_client, "answers")[0]["question"] == "Guard closes"


def test_pdf_prints_a_reading_with_its_limits(tenant):
    text = download_pdf_text(tenant.admin_client, "/reports/answers.pdf")

    assert "Temperature (0 to 40 °C) -2.5 °C, out of range Sticks open" in text


def test_row_limit_counts_answers(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.reports.tabular.exports.MAX_XLSX_ROW_COUNT", 2)

    assert tenant.admin_client.get("/reports/answers.xlsx", ALL_DATES).json()["code"] == "report_too_large"
