from collections.abc import Awaitable, Callable
from typing import Any

Scope = dict[str, Any]
Headers = list[tuple[bytes, bytes]]
AsgiMessage = dict[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[AsgiMessage], Awaitable[None]]
AsgiApplication = Callable[..., Awaitable[None]]
