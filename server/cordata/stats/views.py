from collections import Counter
from typing import Any

from django.db.models import F
from django.utils import timezone
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cordata import limits
from cordata.core.fields import BoundedListField
from cordata.core.schema import BODY_ERROR_STATUSES, RETRY_AFTER_HEADER, describe_errors
from cordata.core.views import AnonymousView

from .models import DailyCount, EventName


class StatsEventSerializer(serializers.Serializer[Any]):
    name = serializers.ChoiceField(EventName.values)


class StatsBatchSerializer(serializers.Serializer[Any]):
    events = BoundedListField(
        child=StatsEventSerializer(), min_length=1, max_length=limits.MAX_STATS_EVENTS
    )


class StatsView(AnonymousView):
    @extend_schema(
        operation_id="recordStats",
        parameters=[RETRY_AFTER_HEADER],
        request=StatsBatchSerializer,
        responses={
            204: OpenApiResponse(description="Counted."),
            **describe_errors(*BODY_ERROR_STATUSES, 429, 503),
        },
    )
    def post(self, request: Request) -> Response:
        """Adds usage events to today's counts. No identity is read or stored."""
        serializer = StatsBatchSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        counts = Counter(event["name"] for event in serializer.validated_data["events"])

        today = timezone.now().date()
        DailyCount.objects.bulk_create(
            [DailyCount(date=today, name=name) for name in sorted(counts)], ignore_conflicts=True
        )
        for name, count in counts.items():
            DailyCount.objects.filter(date=today, name=name).update(count=F("count") + count)
        return Response(status=status.HTTP_204_NO_CONTENT)
