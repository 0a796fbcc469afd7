"""Exact item counts per period, from as few range counts as possible."""

from collections.abc import Awaitable, Callable, Iterable
from itertools import pairwise

from safelight.concurrency import run_concurrently

CountRange = Callable[[range], Awaitable[int]]
"""Counts the items in a range of consecutive periods (years, or the months of one year)."""


async def split_count(periods: range, total: int, count_range: CountRange) -> dict[int, int]:
    """Distribute `total` over `periods` by bisection, omitting the periods that have no items.

    Only one half is counted; the other is the difference, and an empty half is not divided.
    """
    if total <= 0:
        return {}
    if len(periods) == 1:
        return {periods.start: total}
    middle = len(periods) // 2
    earlier_total = await count_range(periods[:middle])
    earlier_counts, later_counts = await run_concurrently(
        [
            split_count(periods[:middle], earlier_total, count_range),
            split_count(periods[middle:], total - earlier_total, count_range),
        ]
    )
    return earlier_counts | later_counts


async def count_periods(
    periods: range, likely_periods: Iterable[int], count_range: CountRange
) -> dict[int, int]:
    """Count each of `likely_periods` and each gap between them, then divide non-empty gaps."""
    boundaries = {periods.start, periods.stop}
    for period in likely_periods:
        if period in periods:
            boundaries |= {period, period + 1}

    async def count_span(span: range) -> dict[int, int]:
        return await split_count(span, await count_range(span), count_range)

    span_counts = await run_concurrently(
        count_span(range(start, stop)) for start, stop in pairwise(sorted(boundaries))
    )
    return {period: count for counts in span_counts for period, count in counts.items()}
