from cordata.core.asgi_types import Receive, Scope, Send

from .consumers import RelayConsumer
from .fanout import fanout
from .receipt_batcher import ReceiptBatcher

relay_application = RelayConsumer.as_asgi(receipt_batcher=ReceiptBatcher())


async def websocket_application(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["path"] == "/ws":
        await relay_application(scope, receive, send)
    else:
        await send({"type": "websocket.close"})


async def handle_lifespan(scope: Scope, receive: Receive, send: Send) -> None:
    await receive()
    fanout.start()
    await send({"type": "lifespan.startup.complete"})
    await receive()
    await fanout.stop()
    await send({"type": "lifespan.shutdown.complete"})
