"""The default settings. A missing required environment variable raises ImproperlyConfigured."""

from .base import *
from .services import build_channel_layer_settings, build_database_settings

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL"), pool_size=HTTP_THREAD_COUNT + SOCKET_THREAD_COUNT
    )
}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {"relay": build_channel_layer_settings(REDIS_URL, DATABASES["default"]["NAME"])}

# uvicorn takes the scheme from X-Forwarded-Proto when the peer is in FORWARDED_ALLOW_IPS.
SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
