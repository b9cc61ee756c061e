from typing import Any

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import serializers, status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordata.core.fields import SecretField, UuidField
from cordata.core.schema import BODY_ERROR_STATUSES, RETRY_AFTER_HEADER, describe_errors
from cordata.core.views import AnonymousView

from .authentication import get_device_id
from .models import Device, hash_secret


class DeviceRegistrationSerializer(serializers.Serializer[Any]):
    deviceUserId = UuidField(source="id")
    secret = SecretField()


class DeviceSerializer(serializers.Serializer[Any]):
    deviceUserId = UuidField(source="id")


class DeviceConflict(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "device_conflict"
    default_detail = "deviceUserId is registered with another secret."


class DeviceListView(AnonymousView):
    @extend_schema(
        operation_id="registerDevice",
        parameters=[RETRY_AFTER_HEADER],
        request=DeviceRegistrationSerializer,
        responses={
            200: OpenApiResponse(DeviceSerializer, "Already registered with this secret."),
            201: OpenApiResponse(DeviceSerializer, "Registered."),
            **describe_errors(*BODY_ERROR_STATUSES, 409, 429, 503),
        },
    )
    def post(self, request: Request) -> Response:
        """Registers the identity that an installation generated. Idempotent."""
        serializer = DeviceRegistrationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        secret = serializer.validated_data["secret"]

        device, is_new = Device.objects.get_or_create(
            id=serializer.validated_data["id"], defaults={"secret_hash": hash_secret(secret)}
        )
        if not device.has_secret(secret):
            raise DeviceConflict
        response_status = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(DeviceSerializer(device).data, status=response_status)


class CurrentDeviceView(APIView):
    @extend_schema(
        operation_id="deleteDevice",
        parameters=[RETRY_AFTER_HEADER],
        responses={204: OpenApiResponse(description="Deleted."), **describe_errors(401, 429, 503)},
    )
    def delete(self, request: Request) -> Response:
        """Deletes the device's credentials. Messages that it uploaded stay until they expire."""
        Device.objects.filter(id=get_device_id(request)).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
