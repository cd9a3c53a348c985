from uuid import uuid4

from kitproof.assessment.tests.factories import (
    add_rust,
    build_upload,
    change_view,
    draw_item,
    draw_unrelated_photo,
)
from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import build_condition, create_loan
from kitproof.media.services import upload_media


def create_photographed_loan(tenant, asset, photo, condition=None, **overrides):
    media, _ = upload_media(actor=tenant.supervisor, file=build_upload(photo), kind="evidence")
    out_condition = (condition or build_condition()) | {"photoKeys": [str(media.id)]}
    return create_loan(tenant, asset, out_condition=out_condition, **overrides)


def test_rust_in_handover_photo_is_not_new(post_photos, tenant, asset):
    photo = add_rust(draw_item())
    loan = create_photographed_loan(tenant, asset, photo)

    assert post_photos(change_view(photo), asset=asset, loanId=loan.id).json()["score"] == 4


def test_rust_since_handover_is_reported(post_photos, tenant, asset):
    loan = create_photographed_loan(tenant, asset, draw_item())

    assert post_photos(add_rust(draw_item()), asset=asset, loanId=loan.id).json()["notes"] == (
        "A patch of possible rust in the centre of the photo. "
        "The photo from the last handover was compared. The last confirmed score was 4."
    )


def test_other_item_is_refused_by_handover_photo_alone(post_photos, tenant):
    loan = create_photographed_loan(tenant, create_asset(tenant), draw_item())

    response = post_photos(draw_unrelated_photo(), asset=loan.asset, loanId=loan.id)

    assert response.json()["code"] == "photo_unrelated"


def test_refused_handover_photo_is_not_a_reference(post_photos, tenant, asset):
    condition = build_condition() | {"aiScore": None, "refusalReason": "photo_unrelated"}
    loan = create_photographed_loan(tenant, asset, draw_unrelated_photo(), condition)

    response = post_photos(draw_unrelated_photo(), asset=asset, loanId=loan.id)

    assert response.json()["code"] == "photo_unrelated"


def test_loan_of_another_borrower_is_ignored_for_staff(post_photos, tenant, asset):
    loan = create_photographed_loan(tenant, asset, draw_item(), borrower_user=tenant.create_user())

    assert "handover" not in post_photos(draw_item(), asset=asset, loanId=loan.id).json()["notes"]


def test_unsent_loan_is_ignored(post_photos, asset):
    assert post_photos(draw_item(), asset=asset, loanId=uuid4()).status_code == 200
