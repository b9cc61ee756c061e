import asyncio
import json
from http import HTTPStatus

from cordata import limits

from .asgi_types import AsgiApplication, AsgiMessage, Headers, Receive, Scope, Send
from .errors import ErrorBody


class BodyTooLargeError(Exception):
    pass


class BufferedBodyMiddleware:
    """Reads the whole request body on the event loop, and enforces its size and time limits.

    Uploads from a weak signal can stall, and must not occupy the few HTTP threads while they do.
    """

    def __init__(self, application: AsgiApplication) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            async with asyncio.timeout(limits.BODY_TIMEOUT_SECONDS):
                body = await read_body(receive)
        except ConnectionResetError:
            return
        except BodyTooLargeError:
            detail = f"The request body exceeds {limits.MAX_BODY_BYTES} bytes."
            error = ErrorBody(code="body_too_large", detail=detail)
            await send_error(send, HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error)
            return
        except TimeoutError:
            detail = f"The request body took more than {limits.BODY_TIMEOUT_SECONDS} seconds."
            error = ErrorBody(code="request_timeout", detail=detail)
            await send_error(send, HTTPStatus.REQUEST_TIMEOUT, error)
            return

        async def receive_buffered_body() -> AsgiMessage:
            return {"type": "http.request", "body": body, "more_body": False}

        headers = normalize_body_headers(scope["headers"], len(body))
        await self.application({**scope, "headers": headers}, receive_buffered_body, send)


def normalize_body_headers(headers: Headers, body_length: int) -> Headers:
    content_type = dict(headers).get(b"content-type", b"")
    return [
        *(header for header in headers if header[0] not in (b"content-length", b"content-type")),
        # Django ignores the body of a chunked request, which has no Content-Length.
        (b"content-length", b"%d" % body_length),
        # JSON has no parameters, and Django raises on one that names an unusable charset.
        (b"content-type", content_type.partition(b";")[0]),
    ]


async def read_body(receive: Receive) -> bytes:
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] == "http.disconnect":
            raise ConnectionResetError
        body += message.get("body", b"")
        if len(body) > limits.MAX_BODY_BYTES:
            raise BodyTooLargeError
        if not message.get("more_body"):
            return bytes(body)


async def send_error(send: Send, status: HTTPStatus, error: ErrorBody) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status.value, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error).encode()})
