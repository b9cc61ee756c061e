import base64
import hashlib
import hmac
from typing import TYPE_CHECKING
from uuid import UUID

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from cordata.core.fields import SecretField

if TYPE_CHECKING:
    from rest_framework.views import APIView


def derive_group_id(access_token: str) -> UUID:
    """Returns the first 16 bytes of the token's SHA-256 as a version 8 UUID."""
    digest = bytearray(hashlib.sha256(base64.urlsafe_b64decode(access_token + "=")).digest()[:16])
    digest[6] = digest[6] & 0x0F | 0x80
    digest[8] = digest[8] & 0x3F | 0x80
    return UUID(bytes=bytes(digest))


def is_valid_group_token(group_id: UUID, access_token: str) -> bool:
    if not SecretField.pattern.fullmatch(access_token):
        return False
    return hmac.compare_digest(derive_group_id(access_token).bytes, group_id.bytes)


class HasGroupToken(BasePermission):
    code = "invalid_group_token"
    message = "X-Group-Token does not match groupId."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        access_token = request.META.get("HTTP_X_GROUP_TOKEN", "")
        return is_valid_group_token(view.kwargs["groupId"], access_token)
