import re
from uuid import uuid4

import pytest
from django.contrib import admin
from django.contrib.auth.models import Group, Permission

from accounts.models import User
from bookings.tests.factories import create_booking
from core.tests.helpers import reload_record
from notifications.models import Delivery
from partners.models import ApiKey
from partners.tests.clients import create_key_client
from sos.services import raise_alert
from spas.models import Spa, SpaManager
from spas.tests.factories import MembershipFactory

SPA_FORM = {
    "name": "Cedar & Salt",
    "city": "Berkeley",
    "country_code": "us",
    "timezone": "America/Los_Angeles",
    "currency": "USD",
    "emergency_phone_number": "911",
    "managers-TOTAL_FORMS": 1,
    "managers-INITIAL_FORMS": 0,
    "managers-0-name": "Dana Cole",
    "managers-0-phone": "+1 (510) 555-0150",
    "managers-0-email": "dana@spa.example",
}


@pytest.fixture
def staff_user(db, clock):
    return User.objects.create_superuser("staff@operator.example")


@pytest.fixture
def staff_client(client, staff_user):
    client.force_login(staff_user)
    return client


@pytest.fixture
def alert(membership):
    return raise_alert(
        therapist_id=membership.therapist_id, alert_id=uuid4(), spa_id=membership.spa_id
    )


def get_list_path(model):
    return f"/admin/{model._meta.app_label}/{model._meta.model_name}/"


def run_action(client, action, record):
    form = {"action": action, "_selected_action": record.pk}
    return client.post(get_list_path(record), form, follow=True)


@pytest.mark.usefixtures("alert", "spa_client")
@pytest.mark.parametrize("model", admin.site._registry)
@pytest.mark.parametrize("page", ["", "?q=a", "{pk}/change/"])
def test_page_renders(staff_client, membership, model, page):
    create_booking(membership)
    Group.objects.create(name="Support")
    record = model.objects.order_by("email" if model is User else "pk").first()

    assert staff_client.get(get_list_path(model) + page.format(pk=record.pk)).status_code == 200


def test_new_spa_is_normalized_as_in_the_api(staff_client):
    staff_client.post("/admin/spas/spa/add/", SPA_FORM)

    assert SpaManager.objects.get(spa__country_code="US").phone == "+15105550150"


@pytest.mark.parametrize(
    "overrides", [{"timezone": "Pacific"}, {"managers-TOTAL_FORMS": 0}], ids=str
)
def test_invalid_spa_is_not_created(staff_client, overrides):
    staff_client.post("/admin/spas/spa/add/", SPA_FORM | overrides)

    assert not Spa.objects.exists()


def test_removal_cancels_bookings_as_in_the_api(staff_client, membership):
    booking = create_booking(membership)

    run_action(staff_client, "remove_memberships", membership)

    assert reload_record(booking).status == "cancelled"


def test_refused_action_is_reported(staff_client):
    response = run_action(
        staff_client, "approve_memberships", MembershipFactory(status="cancelled")
    )

    assert "cannot change from cancelled to approved" in response.text


def test_view_permission_allows_no_action(staff_client, staff_user, membership):
    User.objects.filter(id=staff_user.id).update(is_superuser=False)
    staff_user.user_permissions.add(Permission.objects.get(codename="view_membership"))

    run_action(staff_client, "remove_memberships", membership)

    assert reload_record(membership).status == "approved"


def test_record_cannot_be_edited_directly(staff_client, membership):
    path = f"{get_list_path(membership)}{membership.id}/change/"

    assert staff_client.post(path, {"status": "removed"}).status_code == 403


def test_booking_is_cancelled(staff_client, membership):
    booking = create_booking(membership, code="123456")

    run_action(staff_client, "cancel_bookings", booking)

    assert reload_record(booking).status == "cancelled"


def test_alert_is_acknowledged(staff_client, alert):
    run_action(staff_client, "acknowledge_alerts", alert)

    assert reload_record(alert).acknowledged_at is not None


def test_failed_delivery_is_retried(staff_client, alert):
    Delivery.objects.update(status="failed")
    delivery = Delivery.objects.first()

    run_action(staff_client, "retry_deliveries", delivery)

    assert reload_record(delivery).status == "pending"


def test_suspension_signs_the_therapist_out(staff_client, therapist, therapist_client):
    run_action(staff_client, "suspend_accounts", therapist)

    assert therapist_client.get("/therapists/me").status_code == 401


def test_displayed_api_key_works(staff_client, spa):
    response = staff_client.post("/admin/partners/apikey/add/", {"name": "Desk", "spa": spa.id})

    key_client = create_key_client(re.search(r"<code>(.+)</code>", response.text).group(1))
    assert key_client.get("/partner/memberships").status_code == 200


def test_omitted_spa_does_not_create_a_platform_key(staff_client):
    staff_client.post("/admin/partners/apikey/add/", {"name": "Desk"})

    assert not ApiKey.objects.exists()


def test_api_key_is_revoked(staff_client, spa_client):
    run_action(staff_client, "revoke_api_keys", ApiKey.objects.get())

    assert spa_client.get("/partner/memberships").status_code == 401


def test_staff_user_is_created(staff_client):
    password = "correct horse battery"
    form = {"email": "new@operator.example", "password1": password, "password2": password}

    staff_client.post("/admin/accounts/user/add/", form)

    assert User.objects.get(email=form["email"]).check_password(password)


def test_login_is_rate_limited(client, db, settings):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR = 1
    form = {"username": "staff@operator.example", "password": "wrong"}
    client.post("/admin/login/", form)

    assert "Too many attempts" in client.post("/admin/login/", form).text
