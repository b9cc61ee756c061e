import logging
import re

# Matches an install secret, an access token, a secret's hash, and any ciphertext of a payload.
LONG_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43,}")


class RedactingFormatter(logging.Formatter):
    """Removes credentials and ciphertext that a library quotes in an exception message."""

    def format(self, record: logging.LogRecord) -> str:
        return LONG_TOKEN_PATTERN.sub("[redacted]", super().format(record))
