import time

from dev.illustrations import SUNSET, draw_landscape


class FakeImageGenerator:
    """Returns the same picture for every prompt, slowly enough to show the pending state."""

    def __init__(self, delay_seconds: float = 2) -> None:
        self._delay_seconds = delay_seconds

    def generate_image(self, prompt: str, *, timeout_seconds: float) -> bytes:
        time.sleep(self._delay_seconds)
        return draw_landscape(SUNSET, 1024, 1024)
