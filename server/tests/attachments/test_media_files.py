from io import BytesIO

import av
import filetype
import pytest

from dev.sample_media import build_video
from tests.attachments.tagged_audio import LOCATION, TAGS, build_tagged_audio, contains_location
from tests.support.attachments import encode_image, upload_file

VIDEO_FORMATS = [("avi", "mpeg4"), ("matroska", "libx264"), ("flv", "libx264"), ("asf", "wmv2")]
AUDIO_FORMATS = [
    ("mp3", "mp3"),
    ("ipod", "aac"),
    ("mp4", "aac"),
    ("mov", "pcm_mulaw"),
    ("ogg", "libopus"),
    ("webm", "libopus"),
    ("flac", "flac"),
    ("wav", "pcm_s16le"),
    ("aiff", "pcm_s16be"),
    ("au", "pcm_s16be"),
]


def count_samples(content):
    return sum(frame.samples for frame in av.open(BytesIO(content)).decode(audio=0))


@pytest.mark.parametrize(("format_name", "codec_name"), VIDEO_FORMATS)
def test_video_file_loses_its_location(send_and_download, format_name, codec_name):
    content = build_video(format_name=format_name, codec_name=codec_name, metadata=TAGS)
    assert contains_location(content)

    assert not contains_location(send_and_download(content))


@pytest.mark.parametrize(("format_name", "codec_name"), VIDEO_FORMATS)
def test_video_file_keeps_its_frames(send_and_download, format_name, codec_name):
    content = send_and_download(build_video(format_name=format_name, codec_name=codec_name))

    assert len(list(av.open(BytesIO(content)).decode(video=0))) == 10


@pytest.mark.parametrize(("format_name", "codec_name"), AUDIO_FORMATS)
def test_audio_file_loses_its_location(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)
    assert contains_location(content)

    assert not contains_location(send_and_download(content))


@pytest.mark.parametrize(("format_name", "codec_name"), AUDIO_FORMATS)
def test_audio_file_keeps_its_samples(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)

    assert count_samples(send_and_download(content)) == count_samples(content)


@pytest.mark.parametrize(("format_name", "codec_name"), AUDIO_FORMATS)
def test_audio_file_keeps_its_format(send_and_download, format_name, codec_name):
    content = build_tagged_audio(format_name, codec_name)

    assert filetype.guess_mime(send_and_download(content)) == filetype.guess_mime(content)


def test_mp3_file_loses_its_trailing_tag(send_and_download):
    id3v1_tag = f"TAG{LOCATION}".encode().ljust(128, b"\0")

    assert not contains_location(send_and_download(build_tagged_audio("mp3", "mp3") + id3v1_tag))


@pytest.mark.parametrize(("format_name", "codec_name"), [("mp3", "mp3"), ("mp4", "aac")])
def test_audio_file_loses_its_cover_art(send_and_download, format_name, codec_name):
    cover_art = encode_image()
    content = build_tagged_audio(format_name, codec_name, cover_art)
    assert cover_art in content

    assert cover_art not in send_and_download(content)


def test_flac_file_behind_an_id3_tag_loses_its_location(send_and_download):
    content = b"ID3\x04\0\0\0\0\0\x10" + bytes(16) + build_tagged_audio("flac", "flac")

    assert not contains_location(send_and_download(content))


def test_rf64_file_loses_its_location(send_and_download):
    content = build_tagged_audio("wav", "pcm_s16le", options={"rf64": "always"})
    assert content.startswith(b"RF64")

    assert not contains_location(send_and_download(content))


def test_w64_file_loses_an_appended_chunk(send_and_download):
    chunk = b"list".ljust(16, b"\0") + (48).to_bytes(8, "little") + LOCATION.encode().ljust(24)

    assert not contains_location(send_and_download(build_tagged_audio("w64", "pcm_s16le") + chunk))


def test_3gp_file_without_an_mp4_brand_loses_its_location(send_and_download):
    content = build_tagged_audio("3gp", "aac").replace(b"isom", b"3gp4", 1)
    assert contains_location(content)

    assert not contains_location(send_and_download(content))


@pytest.mark.parametrize(
    "content",
    [build_tagged_audio("flac", "flac")[:100], build_tagged_audio("asf", "flac")],
    ids=["damaged", "unsupported codec"],
)
def test_audio_file_that_would_keep_its_tags_is_refused(chat, sam, content):
    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"


def test_damaged_matroska_file_is_refused(chat, sam):
    content = build_video(format_name="matroska")[:100]

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"


@pytest.mark.parametrize(
    "content",
    [
        f"%PDF-1.7 {LOCATION}".encode(),
        b"ID3,name\n1,Sam\n",
        b"\xff\xfb" + bytes(range(256)),
        b"M4A files to convert",
        b"OggS is a signature",
        b"fLaC is another",
        b"caffeine,mg\n",
        "\ufeffNotes".encode("utf-16-le"),
    ],
    ids=[
        "pdf",
        "text that starts like an mp3 tag",
        "data that starts like an mp3 frame",
        "text that starts like m4a",
        "text that starts like ogg",
        "text that starts like flac",
        "text that starts like caf",
        "utf-16 text",
    ],
)
def test_document_stays_byte_identical(send_and_download, content):
    assert send_and_download(content) == content
