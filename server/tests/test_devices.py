import hashlib

import pytest

from cordata.devices.models import Device
from cordata.relay.models import Message

from .builders import Identity, build_upload


def build_registration(identity):
    return {"deviceUserId": str(identity.device_id), "secret": identity.secret}


def test_only_the_hash_of_the_secret_is_stored(anonymous_client):
    identity = Identity()

    anonymous_client.post("/devices", build_registration(identity))

    expected_hash = hashlib.sha256(identity.secret.encode()).hexdigest()
    assert list(Device.objects.values_list()) == [(identity.device_id, expected_hash)]


def test_a_conflicting_registration_keeps_the_first_secret(anonymous_client, identity):
    anonymous_client.post("/devices", build_registration(Identity(identity.device_id)))

    assert Device.objects.get().has_secret(identity.secret)


@pytest.mark.parametrize("secret", ["short", "a" * 43 + "\n", "é" * 43, 10**42, None, ["a" * 43]])
def test_a_malformed_secret_is_refused_by_name(anonymous_client, secret):
    response = anonymous_client.post("/devices", build_registration(Identity(secret=secret)))

    assert (response.status_code, response.json()["field"]) == (400, "secret")


@pytest.mark.parametrize("header", ["", "Device", "Device a:b", "Bearer token", "Device \xe9:\x00"])
def test_a_malformed_authorization_header_gets_401(anonymous_client, header):
    response = anonymous_client.delete("/devices/me", headers={"Authorization": header})

    assert (response.status_code, response["WWW-Authenticate"]) == (401, "Device")


def test_deleting_a_device_keeps_its_messages(member_client, group):
    member_client.post(group.messages_path, build_upload())

    member_client.delete("/devices/me")

    assert (Device.objects.count(), Message.objects.count()) == (0, 1)
