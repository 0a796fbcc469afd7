"""Independent keys, derived from `SECRET_KEY`. Changing a `purpose` invalidates what it signed."""

import base64

import jwt
from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr


def derive_signing_key(secret_key: SecretStr, purpose: str) -> jwt.Key:
    return jwt.Key.load(_derive_key(secret_key, f"{purpose}-signing"), "HS256")


def derive_cipher(secret_key: SecretStr, purpose: str) -> Fernet:
    return Fernet(_derive_key(secret_key, f"{purpose}-encryption"))


def _derive_key(secret_key: SecretStr, label: str) -> bytes:
    hkdf = HKDF(algorithm=SHA256(), length=32, salt=None, info=f"safelight:{label}".encode())
    return base64.urlsafe_b64encode(hkdf.derive(secret_key.get_secret_value().encode()))
