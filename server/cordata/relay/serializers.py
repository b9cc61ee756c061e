import re
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from cordata import limits
from cordata.core.fields import PatternField, TimestampField, UuidField

from .events import Event
from .models import Message, Route

CIPHERTEXT_PATTERN = "^[A-Za-z0-9_-]+$"
MEMBER_ID_PATTERN = "^[0-9a-f]{8}$"
MAX_SEQUENCE = 2**53 - 1  # JavaScript's Number.MAX_SAFE_INTEGER


@extend_schema_field(
    {"type": "string", "pattern": CIPHERTEXT_PATTERN, "maxLength": limits.MAX_CIPHERTEXT_LENGTH}
)
class CiphertextField(PatternField):
    pattern = re.compile(f"[A-Za-z0-9_-]{{1,{limits.MAX_CIPHERTEXT_LENGTH}}}")
    expected_format = f"1 to {limits.MAX_CIPHERTEXT_LENGTH} base64url characters"


@extend_schema_field({"type": "string", "pattern": MEMBER_ID_PATTERN})
class MemberIdField(PatternField):
    pattern = re.compile(MEMBER_ID_PATTERN)
    expected_format = "8 lower-case hex digits"


@extend_schema_field({"type": "string", "enum": Route.values})
class RouteField(PatternField):
    pattern = re.compile("|".join(Route.values))
    expected_format = " or ".join(Route.values)


class TypeField(serializers.ChoiceField):
    """The constant `type` that identifies an event."""

    def __init__(self, type_name: str) -> None:
        super().__init__([type_name])
        self.type_name = type_name

    def get_attribute(self, instance: Any) -> str:
        return self.type_name


class MessageUploadSerializer(serializers.Serializer[Any]):
    id = UuidField()
    ciphertext = CiphertextField()


class StoredMessageSerializer(serializers.Serializer[Any]):
    id = UuidField(source="message_id")
    sequence = serializers.IntegerField()
    storedAt = TimestampField(source="stored_at")


class MessageEventSerializer(StoredMessageSerializer):
    type = TypeField("message")
    groupId = UuidField(source="group_id")
    senderId = UuidField(source="sender_id", help_text="The deviceUserId of the first uploader.")
    ciphertext = CiphertextField()


class ReceiptSerializer(serializers.Serializer[Any]):
    messageId = UuidField(source="message_id")
    memberId = MemberIdField(source="member_id")
    via = RouteField()


class ReceiptEventSerializer(serializers.Serializer[Any]):
    type = TypeField("receipt")
    groupId = UuidField(source="group_id")
    sequence = serializers.IntegerField()
    storedAt = TimestampField(source="stored_at")
    receipts = ReceiptSerializer(many=True)


# Constructing a serializer copies its fields, which costs more than using it. `run_validation` and
# `to_representation` keep no state, so the hot paths share these instances.
message_upload_serializer = MessageUploadSerializer()
stored_message_serializer = StoredMessageSerializer()
message_event_serializer = MessageEventSerializer()
receipt_event_serializer = ReceiptEventSerializer()


def serialize_event(event: Event) -> dict[str, Any]:
    if isinstance(event, Message):
        return message_event_serializer.to_representation(event)
    return receipt_event_serializer.to_representation(event)


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Event",
        serializers={"message": MessageEventSerializer, "receipt": ReceiptEventSerializer},
        resource_type_field_name="type",
    )
)
class EventField(serializers.Field[Event, Any, dict[str, Any], Any]):
    def to_representation(self, value: Event) -> dict[str, Any]:
        return serialize_event(value)


class EventQuerySerializer(serializers.Serializer[Any]):
    afterSequence = serializers.IntegerField(
        source="after_sequence", min_value=0, max_value=MAX_SEQUENCE, default=0
    )


class EventPageSerializer(serializers.Serializer[Any]):
    events = serializers.ListField(child=EventField())
    logEpoch = serializers.CharField(
        source="log.epoch", help_text="Changes after a database restore; read again from 0."
    )
    lastSequence = serializers.IntegerField(
        source="last_sequence", help_text="The afterSequence of the next page."
    )
    headSequence = serializers.IntegerField(source="log.head_sequence")
