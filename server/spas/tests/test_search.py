import pytest

from core.pagination import DEFAULT_PAGE_SIZE
from core.tests.helpers import count_queries, get_refusal, get_result_values
from spas.tests.factories import SpaFactory


def search_names(client, **query):
    return get_result_values(client.get("/spas", query), "name")


@pytest.mark.parametrize("query", ["SERENITE", "séré", "zurich", " zürich,  l’ete ", "lete"])
def test_search_ignores_case_accents_punctuation_and_word_order(therapist_client, query):
    SpaFactory(name="L'Été Sérénité", city="Zürich")
    SpaFactory(name="Oak & Ember")

    assert search_names(therapist_client, q=query) == ["L'Été Sérénité"]


def test_search_finds_a_non_latin_name(therapist_client):
    SpaFactory(name="Лотос")
    SpaFactory(name="Oak & Ember")

    assert search_names(therapist_client, q="лото") == ["Лотос"]


def test_two_letters_match_only_the_start_of_a_word(therapist_client):
    for name in ("Emerald", "Oak & Ember", "Temple"):
        SpaFactory(name=name)

    assert search_names(therapist_client, q="em") == ["Emerald", "Oak & Ember"]


def test_one_ideograph_matches_inside_a_name(therapist_client):
    SpaFactory(name="清雅")

    assert search_names(therapist_client, q="雅") == ["清雅"]


def test_word_and_matches_an_ampersand(therapist_client):
    SpaFactory(name="Oak & Ember")

    assert search_names(therapist_client, q="oak and ember") == ["Oak & Ember"]


def test_word_and_is_searched_at_the_start_of_a_query(therapist_client):
    SpaFactory(name="Andante")
    SpaFactory(name="Cedar")

    assert search_names(therapist_client, q="and") == ["Andante"]


def test_inactive_spa_is_not_listed(therapist_client):
    SpaFactory(active=False)

    assert search_names(therapist_client) == []


def test_empty_query_lists_spas_by_name(therapist_client):
    SpaFactory(name="Stillwater")
    SpaFactory(name="Cedar")

    assert search_names(therapist_client, q="") == ["Cedar", "Stillwater"]


def test_cursor_selects_the_next_page(therapist_client):
    SpaFactory.create_batch(DEFAULT_PAGE_SIZE, name="Cedar")
    SpaFactory(name="Stillwater")

    cursor = therapist_client.get("/spas").json()["nextCursor"]

    assert search_names(therapist_client, cursor=cursor) == ["Stillwater"]


@pytest.mark.parametrize("query", [{"q": "a" * 121}, {"q": "a\x00"}, {"cursor": "x"}])
def test_invalid_query_is_refused(therapist_client, query):
    assert get_refusal(therapist_client.get("/spas", query)) == (400, "invalid_input")


def test_query_count_is_independent_of_the_row_count(therapist_client):
    expected_count = count_queries(lambda: therapist_client.get("/spas"))
    SpaFactory.create_batch(5)

    assert count_queries(lambda: therapist_client.get("/spas")) == expected_count
