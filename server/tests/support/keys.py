"""Throwaway credentials in the formats that Apple and Google issue."""

import json

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

GOOGLE_PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def write_google_key_file(directory, base_url):
    """Write a service account whose tokens come from `base_url`/token, and return its path."""
    account = {
        "project_id": "emcee-test",
        "client_email": "server@emcee-test.example",
        "token_uri": f"{base_url}/token",
        "private_key": encode_private_key(GOOGLE_PRIVATE_KEY),
    }
    path = directory / "service-account.json"
    path.write_text(json.dumps(account))
    return path
