from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from channels.db import database_sync_to_async
from django.conf import settings

from cordata.core.database import DATABASE_CONNECTION_ERRORS, recover_from_database_error

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket-database")


async def run_in_database_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Channels' default is one thread for all sockets, where a slow query delays every group."""

    def call_function() -> Result:
        try:
            return function(*args, **kwargs)
        except DATABASE_CONNECTION_ERRORS as error:
            recover_from_database_error(error)
            raise

    async_call = database_sync_to_async(call_function, thread_sensitive=False, executor=executor)
    result: Result = await async_call()
    return result
