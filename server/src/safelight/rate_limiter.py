"""Request rates per client address, counted in each worker's memory."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from safelight.errors import ApiError, ErrorCode


def get_client_key(host: str) -> str:
    """Return `host`, or its /64 network for IPv6, where one subscriber holds the whole range."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


class RateLimiter:
    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, route: str, host: str, requests_per_minute: int) -> None:
        """Count one request, and raise `rate_limited` if it exceeds `requests_per_minute`."""
        limit = RateLimitItemPerMinute(requests_per_minute)
        client_key = get_client_key(host)
        if self._limiter.hit(limit, route, client_key):
            return
        reset_time = self._limiter.get_window_stats(limit, route, client_key).reset_time
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"This route accepts {requests_per_minute} requests a minute from one address.",
            headers={"Retry-After": str(math.ceil(reset_time - time.time()))},
        )
