from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import download_file, encode_image, send_file, upload_file


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "SecretCamera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 45.0, 50.0)}
    return exif.tobytes()


def download_image(user, message, link_name="url"):
    return Image.open(BytesIO(download_file(user, message, link_name).data))


@pytest.mark.parametrize("link_name", ["url", "thumbnailUrl"])
def test_rotated_jpeg_with_gps_becomes_upright_without_gps(chat, sam, noor, link_name):
    message = send_file(chat, sam, encode_image(size=(40, 20), exif=build_exif(orientation=6)))

    image = download_image(noor, message, link_name)

    assert image.size == (20, 40)
    assert dict(image.getexif()) == {}


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
def test_no_metadata_reaches_the_stored_photo(chat, sam, noor, format_name):
    content = encode_image(format_name, exif=build_exif(), xmp=b"<x>SecretPlace</x>")
    assert b"Secret" in content

    message = send_file(chat, sam, content)

    assert message["kind"] == "image"
    assert b"Secret" not in download_file(noor, message).data


def test_heic_becomes_jpeg(chat, sam, noor):
    message = send_file(chat, sam, encode_image("HEIF"), "IMG_0001.HEIC")

    assert message["attachment"]["fileName"] == "IMG_0001.jpg"
    assert download_image(noor, message).format == "JPEG"


def test_transparency_is_kept(chat, sam, noor):
    message = send_file(chat, sam, encode_image("WEBP", mode="RGBA"))

    assert download_image(noor, message).getpixel((0, 0))[3] == 0


def test_gif_keeps_its_frames(chat, sam, noor):
    frames = [Image.new("RGB", (40, 20), "red")]
    message = send_file(chat, sam, encode_image("GIF", save_all=True, append_images=frames))

    assert download_image(noor, message).n_frames == 2


def test_thumbnail_is_reduced(chat, sam, noor):
    message = send_file(chat, sam, encode_image(size=(1440, 960)))

    assert download_image(noor, message, "thumbnailUrl").size == (720, 480)


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 10_000)])
def test_photo_over_50_megapixels_is_refused(chat, sam, size):
    response = upload_file(chat, sam, encode_image("PNG", size, mode="1"))

    assert (response.status_code, response.json["code"]) == (413, "too_many_pixels")


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "HEIF"])
def test_truncated_photo_is_refused(chat, sam, format_name):
    content = encode_image(format_name, size=(400, 400))

    response = upload_file(chat, sam, content[: len(content) * 2 // 3])

    assert response.json["code"] == "media_unreadable"
