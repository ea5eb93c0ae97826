"""Compares `validate_ranges` with an oracle that lists every minute of every range."""

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from availability.ranges import validate_ranges
from core.errors import ApiError

SEED = 20270108
VALID_MINUTES = range(0, 24 * 60 + 1, 15)

valid_minutes = st.sampled_from(VALID_MINUTES)
any_minutes = valid_minutes | st.integers(0, 26 * 60)
valid_intervals = st.sets(valid_minutes, min_size=2, max_size=2).map(sorted)
any_intervals = valid_intervals | st.tuples(any_minutes, any_minutes)


@st.composite
def draw_disjoint_intervals(draw):
    boundaries = sorted(draw(st.sets(valid_minutes, max_size=24)))
    return draw(st.permutations(list(zip(boundaries[::2], boundaries[1::2], strict=False))))


def format_time(minutes):
    return f"{minutes // 60:02d}:{minutes % 60:02d}"


def format_ranges(intervals):
    return [{"start": format_time(start), "end": format_time(end)} for start, end in intervals]


def get_expected_reason(intervals):
    for start, end in intervals:
        if start not in VALID_MINUTES or end not in VALID_MINUTES or start >= end:
            return "invalid_range"
    minutes = [minute for start, end in intervals for minute in range(start, end)]
    return "overlapping_ranges" if len(minutes) != len(set(minutes)) else None


def get_actual_reason(intervals):
    try:
        validate_ranges(format_ranges(intervals), field_path="ranges")
    except ApiError as error:
        return error.reason
    return None


@seed(SEED)
@settings(deadline=None)
@given(st.lists(any_intervals, max_size=4))
def test_arbitrary_ranges_are_judged_as_by_the_oracle(intervals):
    assert get_actual_reason(intervals) == get_expected_reason(intervals)


@seed(SEED)
@settings(deadline=None)
@given(st.lists(valid_intervals, min_size=2, max_size=4))
def test_valid_ranges_overlap_exactly_when_they_share_a_minute(intervals):
    assert get_actual_reason(intervals) == get_expected_reason(intervals)


@seed(SEED)
@settings(deadline=None)
@given(draw_disjoint_intervals())
def test_disjoint_ranges_are_returned_in_order(intervals):
    ranges = validate_ranges(format_ranges(intervals), field_path="ranges")

    assert ranges == format_ranges(sorted(intervals))
