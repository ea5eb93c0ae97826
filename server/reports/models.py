from django.db import models

from core.models import BaseModel
from therapists.models import Therapist


class CalendarFeed(BaseModel):
    therapist = models.OneToOneField(Therapist, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=64, unique=True)
