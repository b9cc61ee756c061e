"""Settings that every environment shares. docs/deployment.md lists the environment variables."""

from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.FileAwareEnv()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "cordata.core",
    "cordata.devices",
    "cordata.relay",
    "cordata.stats",
    "cordata.invites",
]

MIDDLEWARE = [
    "cordata.core.caching.forbid_caching",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "cordata.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
SECURE_REFERRER_POLICY = "no-referrer"
TIME_ZONE = "UTC"

LANGUAGE_CODE = "en"
LANGUAGES = [
    ("en", "English"),
    ("it", "Italiano"),
    ("de", "Deutsch"),
    ("fr", "Français"),
    ("es", "Español"),
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# Each thread holds at most one database connection, so no thread waits for the pool.
HTTP_THREAD_COUNT = env.int("HTTP_THREAD_COUNT", default=4)
SOCKET_THREAD_COUNT = env.int("SOCKET_THREAD_COUNT", default=4)

SOCKET_HEARTBEAT_SECONDS = env.float("SOCKET_HEARTBEAT_SECONDS", default=120)

ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", default="app.cordata")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
IOS_APP_IDS = env.list("IOS_APP_IDS", default=[])
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")
APP_STORE_URL = env.str("APP_STORE_URL", default="")

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": env.str("STORAGE_DIRECTORY", default=str(BASE_DIR / "storage"))},
    }
}
if env.str("S3_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET_NAME"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
        },
    }

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["cordata.devices.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["cordata.core.throttling.DeviceThrottle"],
    "DEFAULT_PARSER_CLASSES": ["cordata.core.parsing.StrictJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "cordata.core.errors.handle_exception",
    # An error message can quote input with a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Cordata API",
    "DESCRIPTION": (
        "Relay for end-to-end encrypted group messages. "
        "docs/server-api.md describes the WebSocket at /ws and the limits."
    ),
    "VERSION": "1.0.0",
    "LICENSE": {"name": "GPL-3.0-only"},
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "expire-events": {
        "task": "cordata.relay.tasks.expire_events",
        "schedule": crontab(minute=17),
    },
    "export-daily-counts": {
        "task": "cordata.stats.tasks.export_daily_counts",
        "schedule": crontab(hour=0, minute=30),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "cordata.core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "cordata": {"level": "INFO"},
        "django": {"handlers": [], "level": "WARNING"},
        # A 4xx response is the client's fault, and its log record would name the group.
        "django.request": {"level": "ERROR"},
    },
}
