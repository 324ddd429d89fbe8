"""A throwaway certificate chain that signs data in the App Store's format."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from emcee_server.clock import get_current_time

SIGNER_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"


def get_milliseconds(**offset):
    return int((get_current_time() + timedelta(**offset)).timestamp() * 1000)


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid, is_ca):
    marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
    return (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=365))
        .not_valid_after(get_current_time() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(marker, critical=False)
        .sign(issuer_key, SHA256())
    )


class SigningChain:
    def __init__(self, signer_oid=SIGNER_OID, intermediate_oid=INTERMEDIATE_OID, is_ca=True):
        root_key, ca_key, self.key = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
        self.certificates = [
            issue_certificate("Signer", self.key, "CA", ca_key, signer_oid, is_ca=False),
            issue_certificate("CA", ca_key, "Root", root_key, intermediate_oid, is_ca),
            issue_certificate("Root", root_key, "Root", root_key, UNRELATED_OID, is_ca=True),
        ]

    @property
    def root_bytes(self):
        return self.certificates[-1].public_bytes(Encoding.DER)

    def sign_claims(self, claims):
        chain = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates]
        claims = {"signedDate": get_milliseconds()} | claims
        return jwt.encode(claims, jwt.Key.load(self.key, "ES256"), "ES256", headers={"x5c": chain})
