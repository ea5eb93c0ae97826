from datetime import timedelta

import pytest

from core.pagination import DEFAULT_PAGE_SIZE
from core.tests.helpers import count_queries, get_refusal, get_result_values
from reviews.tests.factories import create_review
from spas.tests.factories import MembershipFactory


@pytest.fixture
def create_reviews(membership, clock):
    def create_one_per_minute(ratings):
        for rating in ratings:
            clock.shift(timedelta(minutes=1))
            create_review(membership, rating=rating)

    return create_one_per_minute


def get_summary(response):
    return {
        name: response.json()[name] for name in ("averageRating", "reviewCount", "ratingCounts")
    }


def get_next_page(client, page):
    return client.get("/reviews", {"cursor": page.json()["nextCursor"]})


def test_average_of_no_reviews_is_null(therapist_client):
    assert therapist_client.get("/reviews").json()["averageRating"] is None


def test_summary_counts_each_rating(therapist_client, create_reviews):
    create_reviews([5, 5, 4, 1])

    assert get_summary(therapist_client.get("/reviews")) == {
        "averageRating": 3.75,
        "reviewCount": 4,
        "ratingCounts": {"1": 1, "2": 0, "3": 0, "4": 1, "5": 2},
    }


def test_newest_review_is_first(therapist_client, create_reviews):
    create_reviews([2, 5, 3])

    assert get_result_values(therapist_client.get("/reviews"), "rating") == [3, 5, 2]


def test_filter_selects_one_rating(therapist_client, create_reviews):
    create_reviews([5, 4, 5])

    assert get_result_values(therapist_client.get("/reviews?rating=4"), "rating") == [4]


def test_filter_does_not_change_the_summary(therapist_client, create_reviews):
    create_reviews([5, 4, 5])
    expected_summary = get_summary(therapist_client.get("/reviews"))

    assert get_summary(therapist_client.get("/reviews?rating=4")) == expected_summary


def test_review_of_another_therapist_changes_nothing(therapist_client):
    expected_body = therapist_client.get("/reviews").json()

    create_review(MembershipFactory())

    assert therapist_client.get("/reviews").json() == expected_body


def test_full_last_page_has_no_cursor(therapist_client, create_reviews):
    create_reviews([5] * DEFAULT_PAGE_SIZE)

    assert therapist_client.get("/reviews").json()["nextCursor"] is None


def test_new_review_does_not_shift_the_next_page(therapist_client, create_reviews):
    create_reviews([1] + [5] * DEFAULT_PAGE_SIZE)
    first_page = therapist_client.get("/reviews")

    create_reviews([3])

    assert get_result_values(get_next_page(therapist_client, first_page), "rating") == [1]


def test_reviews_of_one_instant_are_each_listed_once(therapist_client, membership):
    expected_ids = [str(create_review(membership).id) for _ in range(DEFAULT_PAGE_SIZE + 2)]

    first_page = therapist_client.get("/reviews")
    second_page = get_next_page(therapist_client, first_page)

    listed_ids = get_result_values(first_page, "id") + get_result_values(second_page, "id")
    assert sorted(listed_ids) == sorted(expected_ids)


@pytest.mark.parametrize("query", ["rating=0", "rating=6", "rating=a", "cursor=a", "cursor=cD1h"])
def test_invalid_query_is_refused(therapist_client, query):
    assert get_refusal(therapist_client.get(f"/reviews?{query}")) == (400, "invalid_input")


def test_query_count_is_independent_of_the_row_count(therapist_client, create_reviews):
    expected_count = count_queries(lambda: therapist_client.get("/reviews"))
    create_reviews([1, 2, 3, 4, 5])

    assert count_queries(lambda: therapist_client.get("/reviews")) == expected_count
