from celery import shared_task
from django.utils import timezone

from core.models import AttemptLog
from core.rate_limits import ATTEMPT_RETENTION


@shared_task
def purge_attempt_logs() -> None:
    AttemptLog.objects.filter(updated_at__lt=timezone.now() - ATTEMPT_RETENTION).delete()
