"""Derivation of independent keys from `SECRET_KEY`."""

from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

SIGNING_ALGORITHM = "HS256"


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Return a 256-bit key. Changing `purpose` invalidates everything made with the key."""
    hkdf = HKDF(algorithm=SHA256(), length=32, salt=None, info=f"safelight:{purpose}".encode())
    return hkdf.derive(secret_key.get_secret_value().encode())
