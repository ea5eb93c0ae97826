import pytest
from django.conf import settings

from accounts.tests.factories import UserFactory
from accounts.tests.sign_in import read_sent_code, request_code, verify_code
from bookings.tests.factories import create_booking
from core.errors import ApiError
from core.tests.helpers import get_refusal, reload_record, run_concurrently
from partners.tests.requests import put_booking
from profiles import services
from profiles.tests.requests import delete_account
from reviews.models import Review
from reviews.tests.factories import create_review
from spas.tests.factories import MembershipFactory
from therapists.services import create_therapist


def test_blocked_deletion_is_refused(therapist_client, membership):
    create_booking(membership)

    assert get_refusal(delete_account(therapist_client)) == (409, "deletion_blocked")


def test_blocked_deletion_keeps_the_profile(therapist_client, membership):
    create_booking(membership)
    expected_profile = therapist_client.get("/therapists/me").json()

    delete_account(therapist_client)

    assert therapist_client.get("/therapists/me").json() == expected_profile


def test_deletion_revokes_the_token(therapist_client):
    delete_account(therapist_client)

    assert get_refusal(therapist_client.get("/therapists/me")) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("status", "expected_status"), [("pending", "cancelled"), ("approved", "removed")]
)
def test_deletion_ends_memberships(therapist_client, therapist, status, expected_status):
    membership = MembershipFactory(therapist=therapist, status=status)

    delete_account(therapist_client)

    assert reload_record(membership).status == expected_status


def test_reviews_are_kept_anonymised(therapist_client, membership):
    create_review(membership, rating=4, comment="Lovely")

    delete_account(therapist_client)

    review = Review.objects.values("rating", "comment", "therapist", "booking").get()
    assert review == {"rating": 4, "comment": "Lovely", "therapist": None, "booking": None}


def test_number_signs_up_again_as_a_new_account(therapist_client, anonymous_client, therapist):
    phone = therapist.user.phone
    delete_account(therapist_client)
    request_code(anonymous_client, phone)

    response = verify_code(anonymous_client, read_sent_code(phone), phone)

    assert response.json()["therapistId"] != str(therapist.pk)


def test_sign_up_that_began_before_the_deletion_stores_no_profile(db):
    user = UserFactory()
    services.delete_account(user=user)

    with pytest.raises(ApiError, match="not active"):
        create_therapist(user=user, display_name="Asha Nair", terms_version=settings.TERMS_VERSION)


def test_deleted_therapist_cannot_be_assigned(therapist_client, spa_client, membership):
    delete_account(therapist_client)

    assert get_refusal(put_booking(spa_client, membership)) == (409, "therapist_not_approved")


@pytest.mark.django_db(transaction=True)
def test_deletion_and_concurrent_assignment_do_not_both_succeed(
    therapist_client, spa_client, membership
):
    responses = run_concurrently(
        [lambda: delete_account(therapist_client), lambda: put_booking(spa_client, membership)]
    )

    assert [response.status_code for response in responses] in ([204, 409], [409, 200])
