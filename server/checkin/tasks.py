from celery import shared_task
from django.utils import timezone

from checkin.models import CheckInToken


@shared_task
def purge_expired_tokens() -> None:
    CheckInToken.objects.filter(expires_at__lte=timezone.now()).delete()
