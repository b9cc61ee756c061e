"""The production settings, on the PostgreSQL and Redis that DATABASE_URL and REDIS_URL name."""

import os
import secrets

os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/cordata")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    SECRET_KEY=secrets.token_urlsafe(48), ALLOWED_HOSTS="127.0.0.1", REQUIRE_HTTPS="false"
)

from cordata.settings.production import *

# A name per process lets several test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"cordata_test_{os.getpid()}"}
