import django_filters

from reviews.models import RATINGS


class ReviewFilter(django_filters.FilterSet):
    rating = django_filters.ChoiceFilter(choices=[(rating, rating) for rating in RATINGS])
