import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import download_file, encode_image, send_file, upload_file

GPS_TAGS = {ExifTags.GPS.GPSLatitude: (45.0, 45.0, 50.0), ExifTags.GPS.GPSMapDatum: "SecretDatum"}
XMP_PACKET = b'<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>'


def encode_tiff(**options):
    tags = {ExifTags.IFD.GPSInfo: GPS_TAGS, ExifTags.Base.XMLPacket: XMP_PACKET}
    output = BytesIO()
    Image.linear_gradient("L").save(output, "TIFF", tiffinfo=tags, **options)
    return output.getvalue()


def build_raf_with_preview():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = GPS_TAGS
    return b"FUJIFILMCCD-RAW 0201" + encode_image(exif=exif.tobytes())


def build_cr3_with_gps_box():
    exif = Image.Exif()
    exif[ExifTags.GPS.GPSMapDatum] = "SecretDatum"
    return b"\0\0\0\x18ftypcrx " + bytes(16) + b"CMT4" + exif.tobytes().removeprefix(b"Exif\0\0")


@pytest.mark.parametrize(
    "content",
    [
        encode_tiff(),
        encode_tiff(big_tiff=True),
        b"IIRO" + encode_tiff()[4:],
        build_raf_with_preview(),
        build_cr3_with_gps_box(),
    ],
    ids=["TIFF", "BigTIFF", "ORF", "RAF", "CR3"],
)
def test_camera_file_loses_its_location(chat, sam, noor, content):
    assert b"Secret" in content

    stored_content = download_file(noor, send_file(chat, sam, content)).data

    assert len(stored_content) == len(content)
    assert b"Secret" not in stored_content


def test_tiff_keeps_its_pixels_and_has_an_empty_gps_directory(chat, sam, noor):
    image = Image.open(BytesIO(download_file(noor, send_file(chat, sam, encode_tiff())).data))

    assert image.getexif().get_ifd(ExifTags.IFD.GPSInfo) == {}
    assert image.tobytes() == Image.linear_gradient("L").tobytes()


@pytest.mark.parametrize(
    "content",
    [encode_tiff()[:20], b"II*\0" + struct.pack("<IHI", 8, 0, 8)],
    ids=["truncated", "cyclic directories"],
)
def test_malformed_tiff_is_refused(chat, sam, content):
    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"
