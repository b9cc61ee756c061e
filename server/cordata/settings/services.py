"""Builds the settings that connect to PostgreSQL and Redis."""

from typing import Any

import environ

# Well under the client's 10-second timeout, so that it gets a 503 instead of no response.
SERVICE_TIMEOUT_SECONDS = 5


def build_database_settings(database_url: str, pool_size: int) -> dict[str, Any]:
    database: dict[str, Any] = environ.Env.db_url_config(database_url)
    database["OPTIONS"] = {
        "connect_timeout": SERVICE_TIMEOUT_SECONDS,
        # Frees a thread whose database host has vanished without closing the connection.
        "tcp_user_timeout": 3 * SERVICE_TIMEOUT_SECONDS * 1000,
        "keepalives_idle": SERVICE_TIMEOUT_SECONDS,
        # Prepared statements spare PostgreSQL from planning the same few queries again.
        "server_side_binding": True,
        "prepare_threshold": 2,
        "pool": {
            "min_size": 1,
            "max_size": pool_size,
            "timeout": SERVICE_TIMEOUT_SECONDS,
            # The pool's reconnect delay doubles until this timeout. With the default of 300
            # seconds, an outage would go on for minutes after PostgreSQL is back.
            "reconnect_timeout": SERVICE_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return database


def build_channel_layer_settings(redis_url: str, database_name: str) -> dict[str, Any]:
    # Unlike pub/sub, RedisChannelLayer drops events at capacity and expires group memberships.
    return {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": redis_url, "socket_connect_timeout": SERVICE_TIMEOUT_SECONDS}],
            # Pub/sub ignores the Redis database number, so the prefix separates deployments.
            "prefix": f"cordata:{database_name}:",
        },
    }
