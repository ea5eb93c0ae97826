from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.models import AuthSession, SignInCode, User


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    AuthSession.objects.filter(expires_at__lte=now).delete()
    # Numbers that were verified but never completed sign-up.
    User.objects.filter(email=None, therapist=None, auth_session=None).delete()
    call_command("clearsessions")
