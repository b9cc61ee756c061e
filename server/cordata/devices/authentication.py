import re
from typing import Any, cast
from uuid import UUID

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from .models import Device

AUTHORIZATION_PATTERN = re.compile(
    r"Device (?P<device_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}):(?P<secret>[A-Za-z0-9_-]{43})"
)


def authenticate_device(authorization_header: str) -> Device | None:
    """Returns the device that `Device <deviceUserId>:<secret>` proves, or None."""
    match = AUTHORIZATION_PATTERN.fullmatch(authorization_header)
    if match is None:
        return None
    try:
        device = Device.objects.get(id=match["device_id"])
    except Device.DoesNotExist:
        return None
    return device if device.has_secret(match["secret"]) else None


class DeviceAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Any, None]:
        device = authenticate_device(request.META.get("HTTP_AUTHORIZATION", ""))
        if device is None:
            raise NotAuthenticated("The device is not registered with this secret.")
        return device, None

    def authenticate_header(self, request: Request) -> str:
        return "Device"


def get_device_id(request: Request) -> UUID:
    """Returns the deviceUserId of a request that DeviceAuthentication accepted."""
    return cast(Device, request.user).id
