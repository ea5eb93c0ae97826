"""Renews `Therapist.schedule_version` in the transaction of every write that affects a schedule.

The models do this instead of the services, so that no new write can omit it.
"""

from collections.abc import Iterable
from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.db import models, transaction

from core.models import BaseModel
from therapists.models import Therapist

ModelT = TypeVar("ModelT", bound=models.Model)


class ScheduleQuerySet(models.QuerySet[ModelT]):
    @transaction.atomic(savepoint=False)
    def bulk_create(self, *args: Any, **kwargs: Any) -> list[ModelT]:
        records = super().bulk_create(*args, **kwargs)
        _renew_versions(self.model, [record.pk for record in records])
        return records

    @transaction.atomic(savepoint=False)
    def update(self, **fields: Any) -> int:
        record_ids = list(self.values_list("pk", flat=True))
        # Before and after, because the write can assign the records to another therapist.
        _renew_versions(self.model, record_ids)
        row_count = super().update(**fields)
        _renew_versions(self.model, record_ids)
        return row_count

    @transaction.atomic(savepoint=False)
    def delete(self) -> tuple[int, dict[str, int]]:
        _renew_versions(self.model, self.values_list("pk", flat=True))
        return super().delete()

    # As in the base class, so that `objects.delete()` cannot empty the table.
    delete.queryset_only = True  # type: ignore[attr-defined]


class ScheduleRecord(BaseModel):
    """Base of the models that a schedule is read from. Each has a `therapist` field."""

    objects = ScheduleQuerySet.as_manager()

    class Meta:
        abstract = True

    @transaction.atomic(savepoint=False)
    def save(self, **kwargs: Any) -> None:
        _renew_versions(type(self), [self.pk])
        super().save(**kwargs)
        _renew_versions(type(self), [self.pk])

    @transaction.atomic(savepoint=False)
    def delete(self, *args: Any, **kwargs: Any) -> tuple[int, dict[str, int]]:
        _renew_versions(type(self), [self.pk])
        return super().delete(*args, **kwargs)


def _renew_versions(model: type[models.Model], record_ids: Iterable[UUID]) -> None:
    therapist_ids = model._default_manager.filter(pk__in=record_ids).values("therapist_id")
    # Random, because a counter would repeat its values after a database restore.
    Therapist.objects.filter(pk__in=therapist_ids).update(schedule_version=uuid4())
