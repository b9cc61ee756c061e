import socket
import threading
import time
from contextlib import ExitStack

import pytest
import uvicorn
from rest_framework.test import APIClient
from websockets.sync.client import connect

from cordata.core.server import UVICORN_OPTIONS
from cordata.core.throttling import AddressThrottle, DeviceThrottle

from .builders import Group, create_device


@pytest.fixture(scope="session")
def server_address(django_db_setup):
    """Serves the ASGI application from a thread of the test process."""
    server = uvicorn.Server(uvicorn.Config("cordata.asgi:application", **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        while thread.is_alive() and not server.started:
            time.sleep(0.01)
        yield listener.getsockname()
        server.should_exit = True
        thread.join()


@pytest.fixture
def origin(server_address, transactional_db):
    """The running server. Its threads see only committed rows, hence transactional_db."""
    host, port = server_address
    return f"http://{host}:{port}"


@pytest.fixture(autouse=True)
def reset_rate_limits():
    AddressThrottle.limiter.buckets.clear()
    DeviceThrottle.limiter.buckets.clear()


@pytest.fixture
def group():
    return Group()


@pytest.fixture
def identity(db):
    return create_device()


@pytest.fixture
def member_headers(identity, group):
    return {"Authorization": identity.authorization, "X-Group-Token": group.access_token}


@pytest.fixture
def anonymous_client(db):
    client = APIClient()
    client.default_format = "json"
    return client


@pytest.fixture
def member_client(server_address, member_headers):
    """An in-process client. Uploads publish on the running server's event loop."""
    client = APIClient(headers=member_headers)
    client.default_format = "json"
    return client


@pytest.fixture
def open_socket(origin, identity):
    with ExitStack() as sockets:

        def open_socket(authorization=identity.authorization, path="/ws"):
            url = origin.replace("http", "ws") + path
            headers = {"Authorization": authorization}
            return sockets.enter_context(connect(url, additional_headers=headers, proxy=None))

        yield open_socket
