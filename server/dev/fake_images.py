import time

from dev.illustrations import SUNSET, draw_landscape


class FakeImageGenerator:
    """Returns the same picture for every prompt, slowly enough to show the pending state."""

    def generate_image(self, prompt: str, *, timeout_seconds: float) -> bytes:
        time.sleep(2)
        return draw_landscape(SUNSET, 1024, 1024)
