import factory

from spas.models import Membership, MembershipStatus, Spa, SpaManager
from therapists.tests.factories import TherapistFactory


class SpaManagerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SpaManager

    name = "Dana Cole"
    phone = factory.Sequence(lambda index: f"+1773{2_000_000 + index}")
    email = factory.Sequence(lambda index: f"manager{index}@spa.example")


class SpaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Spa
        skip_postgeneration_save = True

    name = "Lotus House Spa"
    city = "Chicago"
    country_code = "US"
    timezone = "America/Chicago"
    currency = "USD"
    emergency_phone_number = "911"
    manager = factory.RelatedFactory(SpaManagerFactory, factory_related_name="spa")


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    therapist = factory.SubFactory(TherapistFactory)
    spa = factory.SubFactory(SpaFactory)
    status = MembershipStatus.APPROVED
