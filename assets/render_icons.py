"""Draws the app icons and splash images. Run: server/.venv/bin/python assets/render_icons.py"""

from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

OUTPUT_DIRECTORY = Path(__file__).parent
FONT_PATH = (
    OUTPUT_DIRECTORY.parent / "node_modules/@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf"
)
CANVAS_SIZE = 2048
BLACK, WHITE, OFF_WHITE, ACCENT = "#111110", "#FFFFFF", "#EDECE8", "#F2A04B"


def draw_logo(
    text: str, font_size: int, color: str, dot_color: str = ACCENT, background: str | None = None
) -> Image.Image:
    """Return a square image with `text` and a trailing dot, centred together."""
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE), background or f"{color}00")
    canvas = ImageDraw.Draw(image)
    font = ImageFont.truetype(FONT_PATH, font_size)
    left, top, right, _ = font.getbbox(text, anchor="ls")
    dot_size = font_size * 0.2
    x = (CANVAS_SIZE - (right - left + dot_size)) / 2 - left
    baseline = (CANVAS_SIZE - top) / 2
    canvas.text((x, baseline), text, font=font, fill=color, anchor="ls")
    canvas.ellipse((x + right, baseline - dot_size, x + right + dot_size, baseline), dot_color)
    return image


def save_image(image: Image.Image, file_name: str, size: int = 1024) -> None:
    resized_image = image.resize((size, size), Image.Resampling.LANCZOS)
    resized_image.save(OUTPUT_DIRECTORY / file_name, optimize=True)


if __name__ == "__main__":
    icon = draw_logo("e", 1700, WHITE, background=BLACK).convert("RGB")
    save_image(icon, "icon.png")
    save_image(icon, "favicon.png", 64)
    save_image(draw_logo("e", 1100, WHITE), "adaptive-icon.png")
    save_image(draw_logo("e", 1100, WHITE, WHITE), "monochrome-icon.png")
    save_image(draw_logo("e", 2200, WHITE, WHITE), "notification-icon.png", 96)
    save_image(draw_logo("emcee", 520, BLACK), "splash-light.png")
    save_image(draw_logo("emcee", 520, OFF_WHITE), "splash-dark.png")
