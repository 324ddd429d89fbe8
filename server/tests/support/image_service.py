"""A loopback OpenAI-compatible image service, for pytest and for the end-to-end server."""

import base64
import time

from dev.illustrations import SUNSET, draw_landscape


def build_image_response(content):
    return 200, {"created": 0, "data": [{"b64_json": base64.b64encode(content).decode()}]}


def respond_to_image_request(request):
    """For `serve_http`. A prompt with "forbidden" is refused, "broken" fails, "slow" waits."""
    prompt = request.json["prompt"]
    if "forbidden" in prompt:
        return 400, {"error": {"code": "moderation_blocked", "message": "Blocked."}}
    if "slow" in prompt:
        time.sleep(15)
    if "broken" in prompt:
        return 500, {"error": {"message": "The model is unavailable."}}
    return build_image_response(draw_landscape(SUNSET, 512, 512))
