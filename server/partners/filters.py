import django_filters

from sos.models import SosStatus
from spas.models import MembershipStatus


class MembershipFilter(django_filters.FilterSet):
    status = django_filters.ChoiceFilter(choices=MembershipStatus.choices)


class SosAlertFilter(django_filters.FilterSet):
    status = django_filters.ChoiceFilter(choices=SosStatus.choices)
