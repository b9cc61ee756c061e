"""Token-bucket rate limits, counted per process so that they need no round trip to Redis."""

import ipaddress
import threading
import time
from collections import OrderedDict
from typing import TYPE_CHECKING, ClassVar

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from cordata import limits

if TYPE_CHECKING:
    from rest_framework.views import APIView

MAX_BUCKET_COUNT = 100_000
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class TokenBucket:
    __slots__ = ("rate", "token_count", "updated_at")

    def __init__(self, rate: limits.Rate) -> None:
        self.rate = rate
        self.token_count = float(rate.burst)
        self.updated_at = time.monotonic()

    def take_token(self) -> float:
        """Returns 0 when a token was taken, otherwise the seconds until one is available."""
        now = time.monotonic()
        refill_count = (now - self.updated_at) * self.rate.per_second
        self.token_count = min(self.rate.burst, self.token_count + refill_count)
        self.updated_at = now
        if self.token_count < 1:
            return (1 - self.token_count) / self.rate.per_second
        self.token_count -= 1
        return 0


class RateLimiter:
    """One bucket per key. Thread-safe; evicts the least recently used bucket when full."""

    def __init__(self, rate: limits.Rate) -> None:
        self.rate = rate
        self.buckets: OrderedDict[str, TokenBucket] = OrderedDict()
        self.lock = threading.Lock()

    def take_token(self, key: str) -> float:
        with self.lock:
            bucket = self.buckets.pop(key, None) or TokenBucket(self.rate)
            self.buckets[key] = bucket
            if len(self.buckets) > MAX_BUCKET_COUNT:
                self.buckets.popitem(last=False)
            return bucket.take_token()


class TokenBucketThrottle(BaseThrottle):
    limiter: ClassVar[RateLimiter]

    def get_key(self, request: Request) -> str:
        raise NotImplementedError

    def allow_request(self, request: Request, view: "APIView") -> bool:
        self.wait_seconds = self.limiter.take_token(self.get_key(request))
        return self.wait_seconds == 0

    def wait(self) -> float:
        return self.wait_seconds


class DeviceThrottle(TokenBucketThrottle):
    limiter = RateLimiter(limits.DEVICE_REQUEST_RATE)

    def get_key(self, request: Request) -> str:
        return str(request.user.pk)


class AddressThrottle(TokenBucketThrottle):
    limiter = RateLimiter(limits.ADDRESS_REQUEST_RATE)

    def get_key(self, request: Request) -> str:
        # The path is part of the key so that statistics cannot exhaust the budget for registration.
        return f"{request.path} {get_subscriber_address(request.META.get('REMOTE_ADDR', ''))}"


def get_subscriber_address(remote_address: str) -> str:
    """Returns the /64 network of an IPv6 address, which one subscriber controls as a whole."""
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
