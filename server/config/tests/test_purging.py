from datetime import timedelta

import pytest

from accounts.models import AuthSession, SignInCode, User
from accounts.services import create_session
from accounts.tasks import purge_expired_credentials
from accounts.tests.sign_in import PHONE, request_code
from activity.models import Activity
from activity.tasks import purge_old_activity
from checkin.models import CheckInToken
from checkin.tasks import purge_expired_tokens
from checkin.tests.requests import issue_token
from core.models import AttemptLog
from core.tasks import purge_attempt_logs
from memberships.services import request_membership
from notifications.models import Delivery
from notifications.tasks import purge_old_deliveries
from partners.tests.requests import put_booking
from spas.tests.factories import SpaFactory

for_each_purged_model = pytest.mark.parametrize(
    ("model", "purge_records", "lifetime"),
    [
        (SignInCode, purge_expired_credentials, timedelta(minutes=10)),
        (AuthSession, purge_expired_credentials, timedelta(days=30)),
        (CheckInToken, purge_expired_tokens, timedelta(minutes=15)),
        (AttemptLog, purge_attempt_logs, timedelta(days=1)),
        (Delivery, purge_old_deliveries, timedelta(days=30)),
        (Activity, purge_old_activity, timedelta(days=90)),
    ],
)


@pytest.fixture(autouse=True)
def _create_records(therapist_client, spa_client, membership):
    put_booking(spa_client, membership)
    request_code(therapist_client)
    issue_token(therapist_client, membership.spa)
    request_membership(therapist_id=membership.therapist_id, spa=SpaFactory())


@for_each_purged_model
def test_unexpired_record_is_kept(clock, model, purge_records, lifetime):
    clock.shift(lifetime - timedelta(seconds=1))

    purge_records()

    assert model.objects.exists()


@for_each_purged_model
def test_expired_record_is_deleted(clock, model, purge_records, lifetime):
    clock.shift(lifetime + timedelta(seconds=1))

    purge_records()

    assert not model.objects.exists()


def test_only_the_user_who_never_signed_up_is_deleted(clock, therapist):
    staff_user = User.objects.create_superuser("staff@operator.example")
    create_session(phone=PHONE)
    clock.shift(timedelta(days=31))

    purge_expired_credentials()

    assert set(User.objects.all()) == {therapist.user, staff_user}
