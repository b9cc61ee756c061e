"""Parses the frames that clients send, and encodes those that the server sends."""

import json
from collections.abc import Iterable, Mapping
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import APIException, ParseError, ValidationError

from cordata import limits
from cordata.core.errors import build_error_body
from cordata.core.fields import BoundedListField, SecretField, UuidField
from cordata.core.parsing import parse_json

from .models import GroupLog, Message
from .serializers import ReceiptSerializer


class GroupCredentialSerializer(serializers.Serializer[Any]):
    groupId = UuidField(source="group_id")
    accessToken = SecretField(source="access_token")


class JoinFrameSerializer(serializers.Serializer[Any]):
    groups = BoundedListField(
        child=GroupCredentialSerializer(), max_length=limits.MAX_GROUPS_PER_SOCKET
    )


class LeaveFrameSerializer(serializers.Serializer[Any]):
    groupIds = BoundedListField(
        source="group_ids", child=UuidField(), max_length=limits.MAX_GROUPS_PER_SOCKET
    )


class ReceiptFrameSerializer(serializers.Serializer[Any]):
    groupId = UuidField(source="group_id")
    receipts = BoundedListField(
        child=ReceiptSerializer(), allow_empty=False, max_length=limits.MAX_RECEIPTS_PER_FRAME
    )


SERIALIZERS_BY_FRAME_TYPE: dict[str, serializers.Serializer[Any]] = {
    "join": JoinFrameSerializer(),
    "leave": LeaveFrameSerializer(),
    "receipt": ReceiptFrameSerializer(),
    "ping": serializers.Serializer(),
    "pong": serializers.Serializer(),
}


def parse_frame(text: str | None) -> tuple[str, dict[str, Any]]:
    """Returns the frame's type and validated fields. `text` is None for a binary frame."""
    if text is None:
        raise ParseError("Expected a text frame.")
    frame = parse_json(text)
    if not isinstance(frame, dict):
        raise ValidationError("Expected a JSON object.")
    frame_type = frame.get("type")
    if not isinstance(frame_type, str) or frame_type not in SERIALIZERS_BY_FRAME_TYPE:
        raise ValidationError({"type": f"Expected one of {', '.join(SERIALIZERS_BY_FRAME_TYPE)}."})
    return frame_type, SERIALIZERS_BY_FRAME_TYPE[frame_type].run_validation(frame)


def encode_frame(frame: Mapping[str, Any]) -> str:
    return json.dumps(frame, separators=(",", ":"))


def encode_heads_frame(frame_type: str, logs: Iterable[GroupLog]) -> str:
    groups = [
        {"groupId": str(log.id), "logEpoch": log.epoch, "headSequence": log.head_sequence}
        for log in logs
    ]
    return encode_frame({"type": frame_type, "groups": groups})


def encode_ack_frame(message: Message) -> str:
    return encode_frame(
        {
            "type": "message:ack",
            "groupId": str(message.group_id),
            "id": str(message.message_id),
            "sequence": message.sequence,
        }
    )


def encode_error_frame(exception: APIException) -> str:
    return encode_frame({"type": "error", **build_error_body(exception)})
