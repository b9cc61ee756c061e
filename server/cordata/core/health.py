from typing import Any

from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from .schema import RETRY_AFTER_HEADER, describe_errors
from .views import AnonymousView

REDIS_TIMEOUT_SECONDS = 1


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(
        ["ok", "degraded"],
        help_text="`degraded`: Redis is down, so events from other processes are delayed.",
    )


class HealthView(AnonymousView):
    @extend_schema(
        operation_id="getHealth",
        parameters=[RETRY_AFTER_HEADER],
        responses={200: HealthSerializer, **describe_errors(429, 503)},
    )
    def get(self, request: Request) -> Response:
        """Readiness: 200 when this process reaches PostgreSQL."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        # A process without Redis still serves, so a load balancer must not take it out.
        is_degraded = bool(settings.REDIS_URL) and not is_redis_available(settings.REDIS_URL)
        return Response({"status": "degraded" if is_degraded else "ok"})


def is_redis_available(redis_url: str) -> bool:
    try:
        with Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False
