"""Serializer fields that accept exactly the wire format, without DRF's type coercion."""

import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

UUID_PATTERN = "^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"
SECRET_PATTERN = "^[A-Za-z0-9_-]{43}$"  # noqa: S105
SECRET_SCHEMA = {"type": "string", "pattern": SECRET_PATTERN, "minLength": 43, "maxLength": 43}


class PatternField(serializers.Field[Any, Any, str, Any]):
    """A JSON string that matches `pattern`. The error message never repeats the value."""

    pattern: re.Pattern[str]
    expected_format: str

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, str) or not self.pattern.fullmatch(data):
            raise serializers.ValidationError(f"Expected {self.expected_format}.")
        return data

    def to_representation(self, value: Any) -> str:
        return str(value)


@extend_schema_field({"type": "string", "format": "uuid", "pattern": UUID_PATTERN})
class UuidField(PatternField):
    pattern = re.compile(UUID_PATTERN)
    expected_format = "a lower-case UUID"

    def to_internal_value(self, data: Any) -> UUID:
        return UUID(super().to_internal_value(data))


@extend_schema_field(SECRET_SCHEMA)
class SecretField(PatternField):
    pattern = re.compile(SECRET_PATTERN)
    expected_format = "32 bytes as 43 base64url characters"


@extend_schema_field(OpenApiTypes.DATETIME)
class TimestampField(serializers.Field[datetime, Any, str, Any]):
    """Output in the format of JavaScript's `Date.prototype.toISOString`."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class BoundedListField(serializers.ListField):
    """Checks `max_length` before the items, so that an oversized list is refused cheaply."""

    def run_child_validation(self, data: Any) -> Any:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().run_child_validation(data)
