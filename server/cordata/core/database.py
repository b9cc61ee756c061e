import logging

from django.db import InterfaceError, OperationalError, connection

logger = logging.getLogger(__name__)

DATABASE_CONNECTION_ERRORS = (OperationalError, InterfaceError)


def recover_from_database_error(error: Exception) -> None:
    """Replaces the pooled connections. After a PostgreSQL restart, each would fail one request."""
    logger.warning("The database is unavailable: %s", error)
    pool = getattr(connection, "pool", None)
    if pool is not None:
        pool.drain()
