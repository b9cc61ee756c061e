from typing import Any

from cordata import limits

# The uvicorn options that belong to the API's behaviour rather than to a deployment.
UVICORN_OPTIONS: dict[str, Any] = {
    "lifespan": "on",
    # An access log would record which address talks to which group.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    # Longer than the 60 seconds for which a proxy reuses an idle connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
    "backlog": 8192,
    "ws_max_size": limits.MAX_FRAME_BYTES,
    # Ciphertext does not compress, and compression state more than doubles a socket's memory.
    "ws_per_message_deflate": False,
    # Protocol pings only reap dead sockets; each one wakes the phone's modem.
    "ws_ping_interval": 300,
    "ws_ping_timeout": 60,
}
