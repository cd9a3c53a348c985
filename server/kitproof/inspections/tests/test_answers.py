from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_inspection_body

PHOTO_KEYS = [str(uuid4())]


def submit_answer(tenant, item_fields, answer):
    item = build_item(**item_fields)
    asset = create_asset(tenant, create_template(tenant, [item]))
    body = build_inspection_body(asset, answers=[{"itemId": item["id"]} | answer])
    return tenant.staff_client.post("/inspections", body)


@pytest.mark.parametrize(
    ("item_fields", "answer", "expected_code"),
    [
        ({}, {"value": "fail", "photoKeys": PHOTO_KEYS}, "answer_note_required"),
        ({}, {"value": "fail", "note": "Cracked"}, "answer_photo_required"),
        ({}, {"value": "na"}, "answer_note_required"),
        ({}, {"value": "FAIL"}, "answer_value_invalid"),
        ({}, {"itemId": str(uuid4()), "value": "pass"}, "answers_incomplete"),
        ({"type": "number", "max": 4}, {"value": 5}, "answer_note_required"),
        ({"type": "number"}, {"value": "5"}, "answer_value_invalid"),
        ({"type": "number"}, {"value": True}, "validation_error"),
        ({"type": "text"}, {"value": " "}, "answer_value_invalid"),
        ({"type": "photo"}, {"value": None}, "answer_photo_required"),
    ],
)
def test_invalid_answer_is_refused(tenant, item_fields, answer, expected_code):
    response = submit_answer(tenant, item_fields, answer)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize(
    ("item_type", "value"), [("pass_fail", "pass"), ("number", 2.5), ("text", "Bay 4"), ("photo", None)]
)
def test_answer_of_each_type_is_stored(tenant, item_type, value):
    response = submit_answer(tenant, {"type": item_type}, {"value": value, "photoKeys": PHOTO_KEYS})

    assert response.json()["answers"][0]["value"] == value
