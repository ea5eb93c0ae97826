import django_filters
from django.db.models import Q, QuerySet

from spas.models import Spa
from spas.search import split_query

MAX_QUERY_LENGTH = 120
TRIGRAM_LENGTH = 3


class SpaFilter(django_filters.FilterSet):
    q = django_filters.CharFilter(method="filter_by_words", max_length=MAX_QUERY_LENGTH)

    def filter_by_words(self, spas: QuerySet[Spa], name: str, query: str) -> QuerySet[Spa]:
        for word in split_query(query):
            # The trigram index finds a shorter text only at the start of a word. Other scripts
            # are exempt, because some of them have no spaces between words.
            if len(word) < TRIGRAM_LENGTH and query.isascii():
                spas = spas.filter(
                    Q(search_text__startswith=word) | Q(search_text__contains=f" {word}")
                )
            else:
                spas = spas.filter(search_text__contains=word)
        return spas
