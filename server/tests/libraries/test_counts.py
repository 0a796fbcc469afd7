from collections import Counter

from hypothesis import given
from hypothesis import strategies as st

from safelight.libraries.counts import count_periods, split_count

years = st.integers(1900, 2099)


class RangeCounter:
    def __init__(self, item_periods):
        self.item_periods = item_periods
        self.query_count = 0

    async def __call__(self, periods):
        self.query_count += 1
        return sum(period in periods for period in self.item_periods)


@given(item_years=st.lists(years), likely_years=st.sets(years | st.integers()))
async def test_counts_are_exact_whatever_years_plex_suggests(item_years, likely_years):
    counts = await count_periods(range(1900, 2100), likely_years, RangeCounter(item_years))

    assert counts == Counter(item_years)


async def test_20_consecutive_years_take_22_queries():
    counter = RangeCounter(range(2000, 2020))

    await count_periods(range(1900, 2100), range(2000, 2020), counter)

    assert counter.query_count == 22


async def test_12_months_take_11_queries():
    counter = RangeCounter(range(1, 13))

    await split_count(range(1, 13), 12, counter)

    assert counter.query_count == 11
