"""One request that succeeds for each operation, and the records that those requests refer to."""

from dataclasses import dataclass, field
from datetime import date
from types import SimpleNamespace

from django.conf import settings
from PIL import Image

from accounts.services import send_sign_in_code
from accounts.tests.sign_in import PHONE, read_sent_code
from availability.tests.requests import build_week
from bookings.tests.factories import create_booking
from checkin.qr_payload import encode_qr_payload
from checkin.services import issue_check_in_token
from profiles.tests.requests import encode_image
from reports.models import CalendarFeed
from reviews.services import create_review
from spas.tests.factories import SpaFactory

CHECK_IN_CODE = "123456"
PERIOD = {"from": "2027-01-01", "to": "2027-01-31"}
TIME_OFF = {"startDate": "2027-01-08", "endDate": "2027-01-09", "ranges": []}
WEEK = {"days": build_week("09:00-17:00")}
NEW_SPA = {
    "name": "Cedar & Salt",
    "city": "Chicago",
    "countryCode": "US",
    "timezone": "America/Chicago",
    "currency": "USD",
    "emergencyPhoneNumber": "911",
    "managers": [{"name": "Dana Cole", "phone": "+13125550150", "email": "dana@spa.example"}],
}
NEW_BOOKING = {
    "clientId": "client-2",
    "clientDisplayName": "Tom Becker",
    "serviceName": "Reflexology",
    "startAt": "2027-01-11T10:00:00-06:00",
    "durationMin": 45,
    "priceAmount": "45.00",
    "currency": "USD",
    "status": "confirmed",
    "checkInRequired": True,
    "checkInCode": "654321",
}


@dataclass(frozen=True)
class Example:
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)


def create_example_records(membership, alert_id):
    """Give the member a record of each type, and return the identifiers as strings."""
    therapist = membership.therapist
    therapist.availability_days.create(weekday=0, day_off=False, ranges=WEEK["days"][0]["ranges"])
    review = create_review(booking=create_booking(membership, status="completed"), rating=5)
    time_off = {"start_date": date(2027, 2, 1), "end_date": date(2027, 2, 1)}
    token = issue_check_in_token(therapist_id=therapist.pk, spa_id=membership.spa_id)
    identifiers = {
        "activity_id": therapist.activities.get().id,
        "alert_id": alert_id,
        "booking_id": create_booking(membership, code=CHECK_IN_CODE).id,
        "calendar_token": CalendarFeed.objects.create(therapist=therapist, token="a" * 40).token,
        "completed_booking_id": create_booking(membership, status="completed").id,
        "membership_id": membership.id,
        "override_id": therapist.availability_overrides.create(**time_off).id,
        "qr_payload": encode_qr_payload(token),
        "review_id": review.id,
        "therapist_id": therapist.pk,
    }
    return SimpleNamespace(**{name: str(value) for name, value in identifiers.items()})


def clear_deletion_blockers(therapist):
    therapist.bookings.update(status="completed")
    therapist.sos_alerts.update(status="resolved")


def create_examples(records, spa):
    """Return the examples by operation id. An operation that needs no input has none."""
    send_sign_in_code(phone=PHONE)
    sign_up = {"displayName": "Lena", "ageConfirmed": True, "termsVersion": settings.TERMS_VERSION}
    booking = NEW_BOOKING | {"therapistId": records.therapist_id}
    return {
        "acknowledgeSosAlert": Example({"id": records.alert_id}),
        "checkInByCode": Example(body={"code": CHECK_IN_CODE}),
        "checkInByScan": Example(body={"qrPayload": records.qr_payload, "clientId": "client-1"}),
        "createOverride": Example(body=TIME_OFF),
        "createProfile": Example(body=sign_up),
        "createReview": Example(body={"bookingId": records.completed_booking_id, "rating": 4}),
        "createSpa": Example(body=NEW_SPA),
        "decideMembership": Example({"id": records.membership_id}, body={"status": "removed"}),
        "deleteOverride": Example({"id": records.override_id}),
        "endMembership": Example({"id": records.membership_id}),
        "exportWorkSummary": Example(query=PERIOD),
        "getBooking": Example({"id": records.booking_id}),
        "getSosAlert": Example({"id": records.alert_id}),
        "getWorkSummary": Example(query=PERIOD),
        "issueCheckInToken": Example(body={"spaId": str(spa.id)}),
        "listAvailableSlots": Example(query={"date": "2027-01-11", "durationMin": 60}),
        "listBookings": Example(query=PERIOD),
        "listOverrideConflicts": Example(body=TIME_OFF),
        "listWeekConflicts": Example(body=WEEK),
        "markActivityRead": Example(body={"newestEntryId": records.activity_id}),
        "raiseSosAlert": Example(body={"id": records.alert_id, "spaId": str(spa.id)}),
        "replaceAvailability": Example(body=WEEK),
        "replaceOverride": Example({"id": records.override_id}, body=TIME_OFF),
        "replacePhoto": Example(body={"photo": encode_image(Image.new("RGB", (8, 8)))}),
        "requestMembership": Example(body={"spaId": str(SpaFactory().id)}),
        "resendSignInCode": Example(body={"phone": PHONE}),
        "sendSignInCode": Example(body={"phone": PHONE}),
        "setPriorityStatus": Example({"id": records.therapist_id}, body={"priorityStatus": "none"}),
        "setWebhookEndpoint": Example(body={"url": "https://spa.example/webhook"}),
        "updateProfile": Example(body={"bio": "Sports recovery."}),
        "updateSosAlert": Example({"id": records.alert_id}, body={"status": "resolved"}),
        "upsertBooking": Example({"externalId": "booking-1"}, body=booking),
        "verifySignInCode": Example(body={"phone": PHONE, "code": read_sent_code()}),
    }
