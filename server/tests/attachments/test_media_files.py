from io import BytesIO

import av
import filetype
import pytest
from av.stream import Disposition

from dev.sample_media import build_recording, build_video
from tests.support.attachments import download_file, encode_image, send_file, upload_file

LOCATION = "+45.7640+004.8357/"
TAGS = {"location": LOCATION, "comment": LOCATION}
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
    # FFmpeg writes this codec as AIFC.
    ("aiff", "pcm_mulaw"),
    ("caf", "pcm_s16le"),
    ("caf", "alac"),
    ("3gp", "aac"),
]


def build_tagged_audio(format_name, codec_name, cover_art=None):
    output = BytesIO()
    with av.open(output, "w", format_name) as container:
        container.metadata.update(TAGS)
        stream = container.add_stream(codec_name, 48_000, layout="stereo")
        if cover_art is not None:
            packet = av.Packet(cover_art)
            packet.stream = container.add_stream("mjpeg", width=40, height=20, pix_fmt="yuvj420p")
            packet.stream.disposition = Disposition.attached_pic
            container.mux(packet)
        for frame in av.open(BytesIO(build_recording())).decode(audio=0):
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def contains_location(content):
    return any(LOCATION.encode(encoding) in content for encoding in ("utf-8", "utf-16-le"))


def count_samples(content):
    return sum(frame.samples for frame in av.open(BytesIO(content)).decode(audio=0))


def get_format(content):
    return filetype.guess_mime(content), av.open(BytesIO(content)).format.name


def build_h263_video():
    output = BytesIO()
    with av.open(output, "w", "3gp") as container:
        container.metadata.update(TAGS)
        stream = container.add_stream("h263", 15, width=176, height=144)
        container.mux(stream.encode(av.VideoFrame(176, 144, "yuv420p")))
        container.mux(stream.encode(None))
    return output.getvalue()


@pytest.fixture
def send_and_download(chat, sam, noor):
    return lambda content: download_file(noor, send_file(chat, sam, content)).data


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

    assert get_format(send_and_download(content)) == get_format(content)


def test_mp3_file_loses_its_trailing_tag(send_and_download):
    id3v1_tag = f"TAG{LOCATION}".encode().ljust(128, b"\0")

    assert not contains_location(send_and_download(build_tagged_audio("mp3", "mp3") + id3v1_tag))


@pytest.mark.parametrize(("format_name", "codec_name"), [("mp3", "mp3"), ("mp4", "aac")])
def test_audio_file_loses_its_cover_art(send_and_download, format_name, codec_name):
    cover_art = encode_image()
    content = build_tagged_audio(format_name, codec_name, cover_art)
    assert cover_art in content

    assert cover_art not in send_and_download(content)


def test_h263_video_loses_its_location(send_and_download):
    content = build_h263_video()
    assert "location" in av.open(BytesIO(content)).metadata

    assert "location" not in av.open(BytesIO(send_and_download(content))).metadata


@pytest.mark.parametrize("format_name", ["flac", "mp3"])
def test_damaged_audio_file_is_refused(chat, sam, format_name):
    content = build_tagged_audio(format_name, format_name)[:100]

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"


def test_damaged_matroska_file_is_refused(chat, sam):
    content = build_video(format_name="matroska")[:100]

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"


@pytest.mark.parametrize(
    "content",
    [f"%PDF-1.7 {LOCATION}".encode(), b"\xff\xfb" + bytes(range(256))],
    ids=["pdf", "data that starts like an mp3 frame"],
)
def test_document_stays_byte_identical(send_and_download, content):
    assert send_and_download(content) == content


@pytest.mark.parametrize(
    "text",
    [
        "GIFT LIST\nSocks",
        "ID3",
        "ID3,name\n1,Sam\n",
        "M4A or MP3?",
        "FORMAT: AIFF, 44.1 kHz",
        "FORMAT: AIFC",
        "RIFF vs WAVE",
        "OggS\tPage marker",
        "fLaC\u2026",
    ],
)
def test_text_that_starts_like_a_media_file_stays_byte_identical(send_and_download, text):
    assert send_and_download(text.encode()) == text.encode()


def test_wav_file_of_unknown_length_loses_its_location(send_and_download):
    content = b"RIFF\xff\xff\xff\xff" + build_tagged_audio("wav", "pcm_s16le")[8:]

    assert not contains_location(send_and_download(content))


def test_audio_file_whose_codec_cannot_be_copied_is_refused(chat, sam):
    content = build_tagged_audio("caf", "pcm_s16le").replace(b"lpcm", b"zzzz")

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"
