"""Re-encodes pictures, which turns them upright and drops their metadata."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from emcee_server.attachments.limits import (
    MAX_PIXEL_COUNT,
    TooManyPixelsError,
    UnreadableMediaError,
)
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile

register_heif_opener()

MAX_IMAGE_SIDE = 4096
THUMBNAIL_SIDE = 720
THUMBNAIL_CONTENT_TYPE = "image/webp"

_DECODERS = ["JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF"]
_JPEG_QUALITY = 85


def process_image(source_path: Path) -> ProcessedFile:
    with _open_image(source_path) as source:
        source_format = source.format
        image = _decode_upright(source, MAX_IMAGE_SIDE)
    if source_format == "GIF":
        # A GIF has no EXIF block, and re-encoding would have to decode every frame.
        path, content_type, suffix = source_path, "image/gif", ".gif"
    elif source_format == "PNG" or image.mode == "RGBA":
        path, content_type, suffix = source_path.with_name("image.png"), "image/png", ".png"
        image.save(path, compress_level=3)
    else:
        path, content_type, suffix = source_path.with_name("image.jpg"), "image/jpeg", ".jpg"
        image.save(path, quality=_JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return ProcessedFile(
        AttachmentKind.IMAGE,
        path,
        content_type,
        suffix,
        thumbnail=render_thumbnail(image),
        width=image.width,
        height=image.height,
    )


def render_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return _encode_webp(thumbnail)


def render_square_thumbnail(source_path: Path, side: int) -> bytes:
    """Return the centre of the picture as `THUMBNAIL_CONTENT_TYPE`, `side` pixels square."""
    with _open_image(source_path) as source:
        image = _decode_upright(source, MAX_IMAGE_SIDE)
    return _encode_webp(ImageOps.fit(image, (side, side)))


@contextmanager
def _open_image(path: Path) -> Iterator[Image.Image]:
    """Check the size from the header, and convert the errors of decoding inside the block."""
    try:
        with Image.open(path, formats=_DECODERS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        raise UnreadableMediaError from error


def _decode_upright(source: Image.Image, max_side: int) -> Image.Image:
    """Return the pixels as RGB or RGBA, with no metadata but the colour profile."""
    ImageOps.exif_transpose(source, in_place=True)
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail((max_side, max_side))
    # A CMYK or greyscale profile does not describe the converted pixels.
    has_rgb_profile = source.mode in ("RGB", "RGBA")
    image.info = {"icc_profile": source.info.get("icc_profile") if has_rgb_profile else None}
    return image


def _encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=80, method=2, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
