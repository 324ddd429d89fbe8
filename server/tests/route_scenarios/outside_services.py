"""The loopback services that the scenarios need."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from dev.fake_outputs import OUTPUT_BUILDERS
from tests.billing.signing import SigningChain
from tests.model_server import ModelServer, Rule, get_prompt_data
from tests.support.smtp import run_smtp_server


@dataclass(frozen=True)
class OutsideServices:
    mail_directory: Path
    app_store_chain: SigningChain
    # The variables that make the production entry use these services.
    environment: dict[str, str]


class StructuredOutputServer(ModelServer):
    """Answers at once with the development stand-in's output of the requested type."""

    def record_request(self, request_body: dict[str, Any]) -> Rule:
        builders = {output_type.__name__: build for output_type, build in OUTPUT_BUILDERS.items()}
        build_output = builders[request_body["response_format"]["json_schema"]["name"]]
        return Rule(reply=build_output(get_prompt_data(request_body)))


@contextmanager
def run_outside_services() -> Iterator[OutsideServices]:
    with TemporaryDirectory() as directory:
        mail_directory, app_store_chain = Path(directory, "mail"), SigningChain()
        root_certificate_path = Path(directory, "root.cer")
        root_certificate_path.write_bytes(app_store_chain.root_bytes)
        with (
            run_smtp_server(mail_directory) as mail_environment,
            StructuredOutputServer() as model_server,
        ):
            environment = mail_environment | {
                "MODEL_BASE_URL": model_server.base_url,
                "MODEL_NAME": "test",
                "MODEL_API_KEY": "",
                # No request reaches it, because only a worker generates images.
                "IMAGE_BASE_URL": model_server.base_url,
                "IMAGE_MODEL_NAME": "test",
                "APP_STORE_ROOT_CERTIFICATE_FILE": str(root_certificate_path),
                "APPLE_TEAM_ID": "TEAM123456",
                "ANDROID_CERTIFICATE_FINGERPRINTS": ":".join(["AB"] * 32),
            }
            yield OutsideServices(mail_directory, app_store_chain, environment)
