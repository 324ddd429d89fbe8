import pytest

from tests.attachments.tagged_audio import (
    LOCATION,
    build_tagged_audio,
    contains_location,
    decode_samples,
)
from tests.support.attachments import send_file, upload_file

ID3V1_TAG = f"TAG{LOCATION}".encode().ljust(128, b"\0")
# The size, 130, is written with 7 bits in each byte.
ID3V2_TAG = b"ID3\x04\0\0\0\0\x01\x02" + LOCATION.encode().ljust(130, b"\0")
UNREADABLE_MP3_STREAM = b"\xff\xfb" + bytes(range(256))


@pytest.mark.parametrize(("format_name", "codec_name"), [("wv", "wavpack"), ("tta", "tta")])
def test_stream_loses_its_ape_tag(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)
    assert contains_location(content)

    assert not contains_location(send_and_download(content + ID3V1_TAG))


@pytest.mark.parametrize(("format_name", "codec_name"), [("wv", "wavpack"), ("tta", "tta")])
def test_stream_keeps_every_sample(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)

    assert decode_samples(send_and_download(content)) == decode_samples(content)


@pytest.mark.parametrize("format_name", ["mp2", "ac3"])
def test_stream_loses_only_its_trailing_tag(send_and_download, format_name):
    content = build_tagged_audio(format_name, format_name)

    assert send_and_download(content + ID3V1_TAG) == content


def test_stream_that_ffmpeg_cannot_copy_loses_only_its_tags(send_and_download):
    content = ID3V2_TAG * 2 + UNREADABLE_MP3_STREAM + ID3V1_TAG

    assert send_and_download(content) == UNREADABLE_MP3_STREAM


def test_mp3_file_with_padding_after_its_tag_keeps_its_content_type(chat, sam):
    stream = build_tagged_audio("mp3", "mp3", options={"id3v2_version": "0"})

    message = send_file(chat, sam, ID3V2_TAG + bytes(64) + stream)

    assert message["attachment"]["contentType"] == "audio/mpeg"


def test_file_that_ends_inside_its_tag_is_refused(chat, sam):
    assert upload_file(chat, sam, ID3V2_TAG[:60]).json["code"] == "media_unreadable"
