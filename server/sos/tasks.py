from celery import shared_task

from sos import services


@shared_task
def repeat_unacknowledged_alerts() -> None:
    services.repeat_unacknowledged_alerts()
