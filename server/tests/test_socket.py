"""The server's own socket behaviour. test/contract/ covers what it shares with the fake server."""

import json
import time
from uuid import uuid4

import pytest
import requests
from django.db import transaction
from websockets.exceptions import ConnectionClosed, InvalidStatus

from cordata import limits
from cordata.relay import receipt_batcher
from cordata.relay.fanout import fanout
from cordata.relay.log_writer import lock_log

from .builders import Group, Identity, build_upload, exchange_frame, join_group, receive_frame


def build_receipt_frame(group):
    receipts = [{"messageId": str(uuid4()), "memberId": "0a0b0c0d", "via": "radio"}]
    return {"type": "receipt", "groupId": str(group.id), "receipts": receipts}


def wait_until(is_satisfied):
    deadline = time.monotonic() + 30
    while not is_satisfied() and time.monotonic() < deadline:
        time.sleep(0.01)


@pytest.mark.parametrize("authorization", ["", "Device \xe9", Identity().authorization])
def test_bad_credentials_close_with_4401(open_socket, authorization):
    with pytest.raises(ConnectionClosed) as error:
        receive_frame(open_socket(authorization))

    assert error.value.rcvd.code == 4401


def test_another_path_refuses_the_handshake(open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        open_socket(path="/other")


def test_compression_is_not_negotiated(open_socket):
    assert open_socket().protocol.extensions == []


def test_a_binary_frame_gets_an_error_frame(open_socket):
    socket = open_socket()

    socket.send(b"")

    assert receive_frame(socket)["code"] == "parse_error"


def test_a_closed_socket_leaves_no_subscription(open_socket, group):
    socket = open_socket()
    join_group(socket, group)

    socket.close()

    wait_until(lambda: group.id not in fanout.subscribers_by_group)
    assert group.id not in fanout.subscribers_by_group


def test_receipts_within_the_batch_delay_form_one_event(open_socket, group, monkeypatch):
    monkeypatch.setattr(receipt_batcher, "BATCH_DELAY_SECONDS", 1)
    socket = open_socket()
    join_group(socket, group)

    socket.send(json.dumps(build_receipt_frame(group)))
    event = exchange_frame(socket, build_receipt_frame(group))

    assert len(event["receipts"]) == 2


def test_receipts_past_the_pending_limit_are_refused(open_socket, group, monkeypatch):
    monkeypatch.setattr(receipt_batcher, "BATCH_DELAY_SECONDS", 1)
    monkeypatch.setattr(limits, "MAX_PENDING_RECEIPTS_PER_GROUP", 1)
    socket = open_socket()
    join_group(socket, group)

    socket.send(json.dumps(build_receipt_frame(group)))

    assert exchange_frame(socket, build_receipt_frame(group))["code"] == "throttled"
    assert receive_frame(socket)["type"] == "receipt"


def test_a_blocked_query_does_not_delay_another_group(origin, open_socket, member_headers, group):
    blocked_group = Group()
    blocked_socket, socket = open_socket(), open_socket()
    join_group(blocked_socket, blocked_group)
    join_group(socket, group)

    with transaction.atomic():
        lock_log(blocked_group.id)
        blocked_socket.send(json.dumps(build_receipt_frame(blocked_group)))
        receipt_event = exchange_frame(socket, build_receipt_frame(group))
        requests.post(origin + group.messages_path, json=build_upload(), headers=member_headers)
        message_event = receive_frame(socket)

    assert (receipt_event["type"], message_event["type"]) == ("receipt", "message")
    assert receive_frame(blocked_socket)["type"] == "receipt"
