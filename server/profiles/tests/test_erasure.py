"""Searches every table and stored file for personal values, before and after a deletion."""

from pathlib import PurePosixPath

import pytest
from django.conf import settings
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import connection
from PIL import Image

from accounts.models import AuthSession, User
from accounts.tests.sign_in import request_code
from availability.tests.requests import build_week, post_override, put_week
from checkin.tests.requests import issue_token
from core.tests.helpers import reload_record
from notifications.tasks import enqueue_due_deliveries
from partners.tests.requests import put_booking, set_priority_status
from profiles.tests.requests import delete_account, encode_image, update_profile, upload_photo
from sos.tests.requests import raise_alert, update_alert
from spas.services import set_webhook_endpoint
from spas.tests.factories import SpaFactory


@pytest.fixture
def personal_values(therapist_client, spa_client, platform_client, therapist, spa, membership):
    """Stores every kind of personal data. A feature that stores another kind adds its line."""
    client = therapist_client
    # Each key is a text to search for, in the JSON form of a row; its function stores that text.
    writers = {
        "Лена Ким": lambda: store_name(client, "Лена Ким"),
        "Lena Kim": lambda: store_admin_log_entry(client, therapist, "Lena Kim"),
        "Trained in Kerala": lambda: update_profile(client, bio="Trained in Kerala"),
        "Lomilomi": lambda: update_profile(client, specialties=["Lomilomi"]),
        '"experience_years": 37': lambda: update_profile(client, experienceYears=37),
        '"priority_status": "active"': lambda: set_priority_status(
            platform_client, therapist, "active"
        ),
        '"05:45"': lambda: put_week(client, build_week("05:45-09:00")),
        "2027-06-14": lambda: post_override(client, "2027-06-14", "2027-06-20"),
        '"04:15"': lambda: post_override(client, "2027-07-01", hours="04:15-09:00"),
        '"language": "es"': lambda: update_profile(client, language="es"),
        '"late_change_sms": true': lambda: update_profile(client, lateChangeSms=True),
        '"type": "booking_assigned"': lambda: put_booking(spa_client, membership),
        "Reserva cancelada": lambda: put_booking(spa_client, membership, status="cancelled"),
        therapist.user.phone: lambda: request_code(client, therapist.user.phone),
        "41.87811": lambda: store_alert(client, spa, lat=41.87811, lng=0),
        "-87.62979": lambda: store_alert(client, spa, lat=0, lng=-87.62979),
    }
    for write_value in writers.values():
        write_value()
    session_id = str(AuthSession.objects.get().id)
    return {
        *writers,
        session_id,
        store_photo(client),
        store_check_in_token(client, spa),
        store_calendar_feed(client),
    }


def store_name(client, name):
    """Store `name` in the profile and in a sent join-request e-mail."""
    update_profile(client, displayName=name)
    client.post("/memberships", {"spaId": str(SpaFactory().id)})
    enqueue_due_deliveries()


def store_admin_log_entry(client, therapist, name):
    update_profile(client, displayName=name)
    staff_user = User.objects.create_superuser("staff@operator.example")
    LogEntry.objects.log_actions(staff_user.id, [reload_record(therapist)], CHANGE)


def store_alert(client, spa, **location):
    """Store a closed alert, with a pending delivery on every channel."""
    set_webhook_endpoint(spa=spa, url="https://spa.example/webhook")
    alert_id = raise_alert(client, spa, **location).json()["id"]
    update_alert(client, alert_id, status="resolved")


def store_photo(client):
    """Return the id of a new photo."""
    response = upload_photo(client, encode_image(Image.new("RGB", (8, 8))))
    return PurePosixPath(response.json()["photoUrl"]).stem


def store_check_in_token(client, spa):
    """Return the nonce of a new token."""
    return issue_token(client, spa).json()["qrPayload"].split(":")[1]


def store_calendar_feed(client):
    """Return the token of a new feed."""
    return PurePosixPath(client.put("/calendar-feed").json()["url"]).stem


def list_stored_files():
    return [str(path) for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def find_stored_values(values):
    texts = list_stored_files()
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT to_jsonb(record)::text FROM "{table_name}" AS record')
            texts += [text for (text,) in cursor.fetchall()]
    return {value for value in values if any(value in text for text in texts)}


def test_search_finds_every_personal_value_before_deletion(personal_values):
    assert find_stored_values(personal_values) == personal_values


def test_search_finds_no_personal_value_after_deletion(therapist_client, personal_values):
    delete_account(therapist_client)

    assert find_stored_values(personal_values) == set()


def test_deletion_empties_the_file_storage(therapist_client, personal_values):
    assert list_stored_files() != []

    delete_account(therapist_client)

    assert list_stored_files() == []
