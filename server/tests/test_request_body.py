import json
import socket
from contextlib import ExitStack, closing
from http.client import HTTPConnection

import pytest
import requests

from cordata import limits

JSON_HEADERS = {"Content-Type": "application/json"}
STATS_BODY = b'{"events": [{"name": "app_opened"}]}'


def start_stalled_upload(server_address):
    connection = HTTPConnection(*server_address, timeout=30)
    connection.request("POST", "/stats", b"{", {**JSON_HEADERS, "Content-Length": "100"})
    return closing(connection)


def test_a_chunked_body_is_read(origin):
    chunks = iter([STATS_BODY[:10], STATS_BODY[10:]])

    assert requests.post(f"{origin}/stats", data=chunks, headers=JSON_HEADERS).status_code == 204


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_the_size_limit_is_exact(origin, excess_bytes, expected_status):
    body = STATS_BODY.ljust(limits.MAX_BODY_BYTES + excess_bytes)

    response = requests.post(f"{origin}/stats", data=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_stalled_uploads_do_not_block_other_requests(origin, server_address, settings):
    with ExitStack() as uploads:
        for _ in range(settings.HTTP_THREAD_COUNT * 2):
            uploads.enter_context(start_stalled_upload(server_address))

        assert requests.get(f"{origin}/health", timeout=30).status_code == 200


def test_a_stalled_upload_gets_408(server_address, monkeypatch):
    monkeypatch.setattr(limits, "BODY_TIMEOUT_SECONDS", 0.01)

    with start_stalled_upload(server_address) as connection:
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (408, "request_timeout")


@pytest.mark.parametrize(
    "body",
    [b"[" * 30_000, b"9" * 30_000, b"\xff\xfe\xfd", b"null", b"[]", b""],
    ids=["deep nesting", "long integer", "invalid UTF-8", "null", "array", "empty"],
)
def test_a_malformed_body_gets_400(origin, member_headers, group, body):
    headers = {**JSON_HEADERS, **member_headers}

    response = requests.post(origin + group.messages_path, data=body, headers=headers)

    assert (response.status_code, response.json()["code"]) in {
        (400, "parse_error"),
        (400, "invalid"),
    }


def test_a_lone_surrogate_in_a_refused_value_gets_400(origin):
    body = rb'{"events": [{"name": "\ud800"}]}'

    assert requests.post(f"{origin}/stats", data=body, headers=JSON_HEADERS).status_code == 400


def test_a_form_body_gets_415(origin):
    assert requests.post(f"{origin}/stats", data={"events": "1"}).status_code == 415


@pytest.mark.parametrize(
    "request_head",
    [
        b"GET /join?\xe9 HTTP/1.1\r\nHost: 127.0.0.1",
        b"GET /\xe9%ff%00 HTTP/1.1\r\nHost: 127.0.0.1",
        b"GET /health HTTP/1.1\r\nHost: other.example",
        b"POST /stats HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Type: a/b; c*=unknown''%41",
        b"POST /stats HTTP/1.1\r\nHost: 127.0.0.1\r\nAccept: a/b; c*=unknown''%41",
        b"POST /stats?a=%ff HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Type: a/b; charset=hex",
    ],
    ids=["query", "path", "host", "content type", "accept", "charset"],
)
def test_a_malformed_request_head_gets_a_4xx(origin, server_address, request_head):
    with socket.create_connection(server_address, timeout=30) as connection:
        connection.sendall(request_head + b"\r\n\r\n")

        assert connection.recv(10) == b"HTTP/1.1 4"
