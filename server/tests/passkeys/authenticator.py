"""A software WebAuthn authenticator with one P-256 credential."""

import json
import os
from hashlib import sha256

import cbor2
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL = 0x01, 0x04, 0x40


class Authenticator:
    def __init__(self):
        self.origin = "http://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self._credential_id = os.urandom(16)

    def create_credential(self, challenge):
        """Return the request body that answers a registration challenge."""
        options = challenge["options"]
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        data = (
            self._build_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL)
            + aaguid
            + len(self._credential_id).to_bytes(2)
            + self._credential_id
            + cbor2.dumps(cose_key)
        )
        return self._build_answer(
            challenge,
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def sign_challenge(self, challenge):
        """Return the request body that answers a sign-in challenge."""
        options = challenge["options"]
        data = self._build_data(options["rpId"], self.flags)
        client_data = self._build_client_data("webauthn.get", options)
        signature = self.private_key.sign(data + sha256(client_data).digest(), ec.ECDSA(SHA256()))
        answer = self._build_answer(
            challenge, clientDataJSON=client_data, authenticatorData=data, signature=signature
        )
        answer["credential"]["response"]["userHandle"] = self.user_handle
        return answer

    def _build_data(self, relying_party_id, flags):
        digest = sha256(relying_party_id.encode()).digest()
        return digest + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony_type, options):
        values = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(values).encode()

    def _build_answer(self, challenge, **response):
        encoded_id = bytes_to_base64url(self._credential_id)
        credential = {
            "id": encoded_id,
            "rawId": encoded_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
        return {"challengeId": challenge["challengeId"], "credential": credential}
