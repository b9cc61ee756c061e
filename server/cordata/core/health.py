from typing import Any

from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from .errors import ServiceUnavailable
from .schema import RETRY_AFTER_HEADER, describe_errors
from .views import AnonymousView

REDIS_TIMEOUT_SECONDS = 1


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])


class HealthView(AnonymousView):
    @extend_schema(
        operation_id="getHealth",
        parameters=[RETRY_AFTER_HEADER],
        responses={200: HealthSerializer, **describe_errors(429, 503)},
    )
    def get(self, request: Request) -> Response:
        """Reports whether this process reaches PostgreSQL and Redis."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        if settings.REDIS_URL:
            ping_redis(settings.REDIS_URL)
        return Response({"status": "ok"})


def ping_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except RedisError as error:
        raise ServiceUnavailable("Redis is unavailable.") from error
