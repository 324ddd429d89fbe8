import struct

import pytest

from dev.sample_media import build_recording
from tests.attachments.tagged_audio import (
    LOCATION,
    build_tagged_audio,
    contains_location,
    decode_samples,
)
from tests.support.attachments import upload_file

# FFmpeg writes AIFC for every codec but big-endian integer PCM.
FORMATS = [
    ("caf", "pcm_s16le"),
    ("caf", "alac"),
    ("caf", "adpcm_ima_qt"),
    ("aiff", "pcm_s16le"),
    ("aiff", "pcm_mulaw"),
    ("aiff", "adpcm_ima_qt"),
    ("wav", "adpcm_ms"),
]
# A header of 44 bytes, then the samples.
PLAIN_WAV = build_recording()
SAMPLES = PLAIN_WAV[44:]


def build_wav_chunk(chunk_id, body):
    return struct.pack("<4sI", chunk_id, len(body)) + body


def build_wav_with_samples_size(size):
    return PLAIN_WAV[:40] + struct.pack("<I", size) + SAMPLES


@pytest.mark.parametrize(("format_name", "codec_name"), FORMATS)
def test_file_loses_its_location(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)
    assert contains_location(content)

    assert not contains_location(send_and_download(content))


@pytest.mark.parametrize(("format_name", "codec_name"), FORMATS)
def test_file_keeps_every_sample(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)

    assert decode_samples(send_and_download(content)) == decode_samples(content)


def test_file_with_an_unknown_codec_loses_only_its_metadata(send_and_download):
    content = PLAIN_WAV[:20] + b"\x34\x12" + PLAIN_WAV[22:]

    assert send_and_download(content + build_wav_chunk(b"iXML", LOCATION.encode())) == content


@pytest.mark.parametrize("padding", [b"\0", b""], ids=["padded", "unpadded"])
def test_chunk_of_odd_size_is_removed(send_and_download, padding):
    chunk = build_wav_chunk(b"bext", b"odd") + padding

    assert send_and_download(PLAIN_WAV[:36] + chunk + PLAIN_WAV[36:]) == PLAIN_WAV


def test_tag_after_the_last_chunk_is_removed(send_and_download):
    assert send_and_download(PLAIN_WAV + f"TAG{LOCATION}".encode().ljust(128, b"\0")) == PLAIN_WAV


@pytest.mark.parametrize("size", [0, 0xFFFFFFFF])
def test_unfinished_wav_file_keeps_its_samples(send_and_download, size):
    assert send_and_download(build_wav_with_samples_size(size)).endswith(SAMPLES)


def test_unfinished_caf_file_keeps_its_samples(send_and_download):
    content = build_tagged_audio("caf", "pcm_s16le")
    size_offset = content.index(b"data") + 4
    unfinished_content = content[:size_offset] + b"\xff" * 8 + content[size_offset + 8 :]

    assert decode_samples(send_and_download(unfinished_content)) == decode_samples(content)


@pytest.mark.parametrize(
    "content",
    [
        build_wav_with_samples_size(100),
        build_tagged_audio("caf", "alac")[:60],
        PLAIN_WAV + build_wav_chunk(b"JUNK", b"") * 1000,
    ],
    ids=["samples outside their chunk", "no samples", "too many chunks"],
)
def test_malformed_file_is_refused(chat, sam, content):
    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"
