import base64
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from django.db import OperationalError

from cordata.relay.access import derive_group_id
from cordata.relay.models import GroupLog, Message

from .builders import Group, build_upload


def test_group_id_matches_the_test_vector():
    access_token = base64.urlsafe_b64encode(bytes(32)).decode().rstrip("=")

    # The SHA-256 of 32 zero bytes starts with 66687aadf862bd776c8fc18b8e9f8e20.
    assert str(derive_group_id(access_token)) == "66687aad-f862-8d77-ac8f-c18b8e9f8e20"


@pytest.mark.parametrize("access_token", ["", "short", "é" * 43, Group().access_token])
def test_an_invalid_token_stores_nothing(member_client, group, access_token):
    response = member_client.post(
        group.messages_path, build_upload(), headers={"X-Group-Token": access_token}
    )

    assert response.status_code == 403
    assert not GroupLog.objects.exists()


def test_a_repeat_keeps_the_first_ciphertext(member_client, group):
    upload = build_upload()
    member_client.post(group.messages_path, upload)

    member_client.post(group.messages_path, build_upload(id=upload["id"]))

    assert Message.objects.get().ciphertext == upload["ciphertext"]


def test_an_id_in_another_group_is_not_a_repeat(member_client, group):
    upload = build_upload()
    other_group = Group()
    member_client.post(group.messages_path, upload)

    response = member_client.post(
        other_group.messages_path, upload, headers={"X-Group-Token": other_group.access_token}
    )

    assert response.status_code == 201


def test_concurrent_repeated_uploads_get_gap_free_sequences(origin, member_headers, group):
    uploads = [build_upload() for _ in range(30)]

    def post_upload(upload):
        return requests.post(origin + group.messages_path, json=upload, headers=member_headers)

    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(post_upload, [upload for upload in uploads for _ in range(2)])

    assert sorted(response.status_code for response in responses) == [200] * 30 + [201] * 30
    assert sorted(Message.objects.values_list("sequence", flat=True)) == list(range(1, 31))


def test_a_failed_insert_does_not_consume_a_sequence(member_client, group, monkeypatch):
    member_client.post(group.messages_path, build_upload())
    monkeypatch.setattr(Message, "save", raise_operational_error)

    member_client.post(group.messages_path, build_upload())

    assert GroupLog.objects.get().head_sequence == 1


def test_a_database_failure_returns_503_with_retry_after(member_client, group, monkeypatch):
    monkeypatch.setattr(Message, "save", raise_operational_error)

    response = member_client.post(group.messages_path, build_upload())

    assert (response.status_code, response["Retry-After"]) == (503, "1")


def raise_operational_error(*args, **kwargs):
    raise OperationalError("the connection is closed")
