import pytest

from emcee_server.generated_images.generator import (
    ImageSettings,
    OpenAICompatibleImageGenerator,
    create_image_generator,
)
from emcee_server.model_client.interface import ModelError, ModelRefusalError, ModelTimeoutError
from tests.support.image_service import build_image_response
from tests.support.loopback import serve_http, serve_nothing


def generate_image(base_url, timeout_seconds=30):
    generator = OpenAICompatibleImageGenerator(
        base_url=f"{base_url}/v1", model_name="painter", api_key="secret"
    )
    return generator.generate_image("a fox", timeout_seconds=timeout_seconds)


def test_request_follows_the_images_api():
    requests = []

    def respond(request):
        requests.append(request)
        return build_image_response(b"pixels")

    with serve_http(respond) as base_url:
        assert generate_image(base_url) == b"pixels"

    [request] = requests
    assert request.path == "/v1/images/generations"
    assert request.headers["authorization"] == "Bearer secret"
    assert request.json == {"model": "painter", "prompt": "a fox", "size": "1024x1024"}


@pytest.mark.parametrize(
    "response",
    [
        (500, {"error": {"message": "Overloaded"}}),
        (200, {"data": []}),
        (200, {"data": [{"url": "/image.png"}]}),
        (200, {"data": [{"b64_json": "x"}]}),
    ],
)
def test_unusable_response_raises_model_error(response):
    with serve_http(lambda _request: response) as base_url, pytest.raises(ModelError):
        generate_image(base_url)


def test_blocked_prompt_raises_refusal():
    response = (400, {"error": {"code": "content_policy_violation", "message": "Blocked"}})

    with serve_http(lambda _request: response) as base_url, pytest.raises(ModelRefusalError):
        generate_image(base_url)


def test_silent_service_raises_timeout():
    with serve_nothing() as base_url, pytest.raises(ModelTimeoutError):
        generate_image(base_url, timeout_seconds=0.1)


def test_address_without_a_model_name_stops_startup():
    with pytest.raises(SystemExit, match="IMAGE_MODEL_NAME"):
        create_image_generator(ImageSettings(image_base_url="http://127.0.0.1/v1"))
