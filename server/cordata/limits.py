"""The limits that the API enforces. docs/server-api.md lists them for client authors."""

from datetime import timedelta
from typing import NamedTuple

MAX_BODY_BYTES = 32 * 1024
BODY_TIMEOUT_SECONDS = 60
MAX_CIPHERTEXT_LENGTH = 21_846  # 16 KiB as unpadded base64url
MAX_STATS_EVENTS = 100

MAX_FRAME_BYTES = 64 * 1024
MAX_GROUPS_PER_SOCKET = 100
MAX_RECEIPTS_PER_FRAME = 200
MAX_PENDING_RECEIPTS_PER_GROUP = 50_000
MAX_QUEUED_FRAMES_PER_SOCKET = 1000

# A page must download within the client's 10-second timeout on a weak signal.
MAX_EVENTS_PER_PAGE = 200
MAX_PAGE_BYTES = 128 * 1024

EVENT_RETENTION = timedelta(days=30)


class Rate(NamedTuple):
    burst: int
    per_second: float


# A phone that was offline for a day uploads and fetches its whole backlog in one burst.
DEVICE_REQUEST_RATE = Rate(burst=2000, per_second=20)
# Requests without a device identity. Many phones share one carrier NAT address.
ADDRESS_REQUEST_RATE = Rate(burst=1000, per_second=10)
SOCKET_FRAME_RATE = Rate(burst=1000, per_second=20)
