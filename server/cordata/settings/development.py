"""Settings for `npm run dev` and for tools that run without a deployment's environment."""

from django.core.management.utils import get_random_secret_key

from .base import *
from .services import build_channel_layer_settings, build_database_settings

# The server signs nothing that must outlive the process.
SECRET_KEY = get_random_secret_key()
# 10.0.2.2 is the host's address inside the Android emulator.
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1", "10.0.2.2", ".local"])

DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL", default="postgres://localhost:5432/cordata"),
        pool_size=HTTP_THREAD_COUNT + SOCKET_THREAD_COUNT,
    )
}

REDIS_URL = env.str("REDIS_URL", default="")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {"relay": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
if REDIS_URL:
    CHANNEL_LAYERS = {
        "relay": build_channel_layer_settings(REDIS_URL, DATABASES["default"]["NAME"])
    }
