"""Pictures for the fake image generator and the demo data, drawn with Pillow."""

import math
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps


@dataclass(frozen=True)
class Palette:
    sky_top: str
    sky_bottom: str
    sun: str
    # From the farthest hill to the nearest.
    hills: tuple[str, ...]


SUNSET = Palette("#8F7BC8", "#FBD9A8", "#FFF4DC", ("#E39A86", "#B56F86", "#6F4C7A", "#382B52"))
MORNING = Palette("#8FC1E8", "#FDF1E1", "#F2A04B", ("#CFDDBB", "#A5BD8C", "#6F915A", "#3F5E3A"))

# Pillow draws without antialiasing, so the picture is drawn larger and reduced.
_SUPERSAMPLING = 2


def draw_landscape(palette: Palette, width: int, height: int) -> bytes:
    """Return a JPEG of hills under a low sun."""
    width, height = width * _SUPERSAMPLING, height * _SUPERSAMPLING
    gradient = Image.linear_gradient("L").resize((width, height))
    image = ImageOps.colorize(gradient, palette.sky_top, palette.sky_bottom, whitepoint=150)
    canvas = ImageDraw.Draw(image)
    canvas.circle((0.64 * width, 0.44 * height), 0.13 * height, palette.sun)
    for index, color in enumerate(palette.hills):
        ridge = [(x, height * _get_ridge_level(x / width, index)) for x in range(0, width + 8, 8)]
        canvas.polygon([*ridge, (width, height), (0, height)], color)
    output = BytesIO()
    image.reduce(_SUPERSAMPLING).save(output, "JPEG", quality=90)
    return output.getvalue()


def _get_ridge_level(position: float, hill_index: int) -> float:
    slope = math.sin(position * (7 - hill_index) + hill_index * 2.1)
    ripple = math.sin(position * 17 + hill_index)
    return 0.54 + 0.11 * hill_index + 0.05 * slope + 0.008 * ripple
