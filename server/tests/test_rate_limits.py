from types import SimpleNamespace

import pytest

from cordata import limits
from cordata.core import throttling
from cordata.core.throttling import AddressThrottle, DeviceThrottle, RateLimiter, TokenBucket

from .builders import Identity, create_device, exchange_frame

ONE_REQUEST = limits.Rate(burst=1, per_second=0.1)
STATS_BATCH = {"events": [{"name": "app_opened"}]}


@pytest.fixture(autouse=True)
def clock(monkeypatch):
    clock = SimpleNamespace(seconds=0)
    monkeypatch.setattr(throttling, "time", SimpleNamespace(monotonic=lambda: clock.seconds))
    return clock


@pytest.fixture(autouse=True)
def allow_one_request(monkeypatch):
    monkeypatch.setattr(AddressThrottle, "limiter", RateLimiter(ONE_REQUEST))
    monkeypatch.setattr(DeviceThrottle, "limiter", RateLimiter(ONE_REQUEST))
    monkeypatch.setattr(limits, "SOCKET_FRAME_RATE", ONE_REQUEST)


def test_a_bucket_refills_no_further_than_its_burst(clock):
    bucket = TokenBucket(limits.Rate(burst=2, per_second=1))

    clock.seconds += 100

    assert [bucket.take_token() for _ in range(3)] == [0, 0, 1]


def test_the_limiter_evicts_the_least_recently_used_bucket(monkeypatch):
    monkeypatch.setattr(throttling, "MAX_BUCKET_COUNT", 2)
    limiter = RateLimiter(ONE_REQUEST)

    for key in ("a", "b", "a", "c"):
        limiter.take_token(key)

    assert list(limiter.buckets) == ["a", "c"]


def test_a_request_past_the_limit_gets_429_with_retry_after(member_client, group):
    member_client.get(group.events_path)

    response = member_client.get(group.events_path)

    assert (response.status_code, response["Retry-After"]) == (429, "10")


def test_a_request_succeeds_after_retry_after(member_client, group, clock):
    member_client.get(group.events_path)

    clock.seconds += int(member_client.get(group.events_path)["Retry-After"])

    assert member_client.get(group.events_path).status_code == 200


def test_devices_behind_one_address_have_separate_limits(member_client, group):
    member_client.get(group.events_path)

    other_device_headers = {"Authorization": create_device().authorization}
    response = member_client.get(group.events_path, headers=other_device_headers)

    assert response.status_code == 200


def test_statistics_do_not_use_the_limit_of_registration(anonymous_client):
    anonymous_client.post("/stats", STATS_BATCH)
    identity = Identity()

    response = anonymous_client.post(
        "/devices", {"deviceUserId": str(identity.device_id), "secret": identity.secret}
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_anonymous_requests_are_limited_by_subscriber_address(
    anonymous_client, first_address, second_address, expected_status
):
    anonymous_client.post("/stats", STATS_BATCH, REMOTE_ADDR=first_address)

    response = anonymous_client.post("/stats", STATS_BATCH, REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_a_frame_past_the_limit_gets_an_error_frame(open_socket):
    socket = open_socket()
    exchange_frame(socket, {"type": "ping"})

    assert exchange_frame(socket, {"type": "ping"})["code"] == "throttled"
