import django_filters
from django.db.models import QuerySet

from spas.models import Spa
from spas.search import normalize_search_text

MAX_QUERY_LENGTH = 120


class SpaFilter(django_filters.FilterSet):
    q = django_filters.CharFilter(method="filter_by_words", max_length=MAX_QUERY_LENGTH)

    def filter_by_words(self, spas: QuerySet[Spa], name: str, query: str) -> QuerySet[Spa]:
        for word in normalize_search_text(query).split():
            spas = spas.filter(search_text__contains=word)
        return spas
