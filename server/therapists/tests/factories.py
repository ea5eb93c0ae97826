import factory
from django.conf import settings
from django.utils import timezone

from accounts.tests.factories import UserFactory
from therapists.models import Therapist


class TherapistFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Therapist

    user = factory.SubFactory(UserFactory)
    display_name = "Asha Nair"
    age_confirmed_at = factory.LazyFunction(timezone.now)
    terms_version = settings.TERMS_VERSION
