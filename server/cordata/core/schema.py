"""OpenAPI descriptions of the error responses."""

from typing import Any

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse
from rest_framework import serializers

from cordata import limits

ERROR_DESCRIPTIONS = {
    400: "`invalid` or `parse_error`: the input does not match the schema.",
    401: "`not_authenticated`: the device is not registered with this secret.",
    403: "`invalid_group_token`: X-Group-Token does not match groupId.",
    404: "`not_found`: no resource has this path.",
    408: f"`request_timeout`: the body took more than {limits.BODY_TIMEOUT_SECONDS} seconds.",
    409: "`device_conflict`: deviceUserId is registered with another secret.",
    413: f"`body_too_large`: the body exceeds {limits.MAX_BODY_BYTES} bytes.",
    415: "`unsupported_media_type`: the body is not application/json.",
    429: "`throttled`: the rate limit is exceeded.",
    503: "`service_unavailable`: the database is unavailable. Repeat the request.",
}
BODY_ERROR_STATUSES = (400, 408, 413, 415)

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    type=int,
    location=OpenApiParameter.HEADER,
    required=True,
    response=[429, 503],
    description="Seconds to wait before the next request.",
)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    field = serializers.CharField(required=False, help_text="Dotted path of the invalid field.")


def describe_errors(*statuses: int) -> dict[int, OpenApiResponse]:
    return {
        status: OpenApiResponse(ErrorSerializer, description=ERROR_DESCRIPTIONS[status])
        for status in sorted(statuses)
    }
