import hashlib
import hmac

from django.db import models


def hash_secret(secret: str) -> str:
    # A secret is 32 random bytes, so a slow password hash would add no protection.
    return hashlib.sha256(secret.encode()).hexdigest()


class Device(models.Model):
    """One installation of the app. It is not linked to any group."""

    id = models.UUIDField(primary_key=True)
    secret_hash = models.CharField(max_length=64)

    # DRF's IsAuthenticated permission reads this attribute of request.user.
    is_authenticated = True

    def __str__(self) -> str:
        return str(self.id)

    def has_secret(self, secret: str) -> bool:
        return hmac.compare_digest(self.secret_hash, hash_secret(secret))
