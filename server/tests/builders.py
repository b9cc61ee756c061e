import json
import secrets
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from cordata.devices.models import Device, hash_secret
from cordata.relay.access import derive_group_id
from cordata.relay.events import MemberReceipt
from cordata.relay.log_writer import append_message


@dataclass(frozen=True)
class Group:
    access_token: str = field(default_factory=secrets.token_urlsafe)

    @property
    def id(self) -> UUID:
        return derive_group_id(self.access_token)

    @property
    def messages_path(self) -> str:
        return f"/groups/{self.id}/messages"

    @property
    def events_path(self) -> str:
        return f"/groups/{self.id}/events"


@dataclass(frozen=True)
class Identity:
    device_id: UUID = field(default_factory=uuid4)
    secret: str = field(default_factory=secrets.token_urlsafe)

    @property
    def authorization(self) -> str:
        return f"Device {self.device_id}:{self.secret}"


def create_device() -> Identity:
    identity = Identity()
    Device.objects.create(id=identity.device_id, secret_hash=hash_secret(identity.secret))
    return identity


def build_upload(**overrides):
    return {"id": str(uuid4()), "ciphertext": secrets.token_urlsafe(64), **overrides}


def build_receipts(receipt_count):
    return [MemberReceipt(uuid4(), secrets.token_hex(4), "internet") for _ in range(receipt_count)]


def create_message(group, ciphertext="AAAA"):
    message, _ = append_message(group.id, uuid4(), uuid4(), ciphertext)
    return message


def receive_frame(socket):
    return json.loads(socket.recv(timeout=30))


def exchange_frame(socket, frame):
    socket.send(json.dumps(frame))
    return receive_frame(socket)


def join_group(socket, group):
    groups = [{"groupId": str(group.id), "accessToken": group.access_token}]
    return exchange_frame(socket, {"type": "join", "groups": groups})
