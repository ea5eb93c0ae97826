from celery import shared_task

from bookings import services


@shared_task
def complete_finished_bookings() -> None:
    services.complete_finished_bookings()
