from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from activity.models import Activity

ACTIVITY_RETENTION = timedelta(days=90)


@shared_task
def purge_old_activity() -> None:
    Activity.objects.filter(created_at__lt=timezone.now() - ACTIVITY_RETENTION).delete()
