from io import BytesIO

import av
import pytest
from PIL import Image

from dev.sample_media import build_recording, build_video
from tests.support.attachments import download_file, encode_image, send_file, upload_file


def open_download(user, message):
    return av.open(BytesIO(download_file(user, message).data))


@pytest.mark.parametrize("format_name", ["mp4", "mov"])
def test_video_loses_its_location(chat, sam, noor, format_name):
    content = build_video(format_name=format_name, metadata={"location": "+45.7640+004.8357/"})
    assert "location" in av.open(BytesIO(content)).metadata

    message = send_file(chat, sam, content)

    assert "location" not in open_download(noor, message).metadata


def test_video_keeps_its_frames_and_sound(chat, sam, noor):
    container = open_download(noor, send_file(chat, sam, build_video(seconds=2)))

    assert len(container.streams.audio) == 1
    assert len(list(container.decode(video=0))) == 20


def test_portrait_video_keeps_its_rotation(chat, sam, noor):
    message = send_file(chat, sam, build_video(rotation=-90))

    thumbnail = Image.open(BytesIO(download_file(noor, message, "thumbnailUrl").data))
    assert thumbnail.size == (270, 480)
    assert next(open_download(noor, message).decode(video=0)).rotation == -90


def test_webm_video_has_its_size_and_duration(chat, sam):
    message = send_file(chat, sam, build_video(format_name="webm", codec_name="libvpx"))

    expected = {"contentType": "video/webm", "width": 480, "height": 270, "durationMs": 1000}
    assert message["attachment"].items() >= expected.items()


def test_truncated_video_is_refused(chat, sam):
    assert upload_file(chat, sam, build_video()[:500]).json["code"] == "media_unreadable"


def test_recording_becomes_aac(chat, sam, noor):
    message = send_file(chat, sam, build_recording(), isVoice=True)

    assert message["kind"] == "voice"
    assert open_download(noor, message).streams.audio[0].codec_context.name == "aac"


def test_recording_has_its_duration_and_waveform(chat, sam):
    attachment = send_file(chat, sam, build_recording(seconds=2), isVoice=True)["attachment"]

    assert attachment["durationMs"] == 2000
    assert attachment["waveform"][0] < 10
    assert max(attachment["waveform"]) == 100


def test_recording_over_the_limit_is_refused(chat, sam, monkeypatch):
    monkeypatch.setattr("emcee_server.attachments.voice.MAX_VOICE_SECONDS", 1)

    response = upload_file(chat, sam, build_recording(seconds=2), isVoice=True)

    assert response.json["code"] == "recording_too_long"


@pytest.mark.parametrize(
    "content",
    [b"not audio", encode_image(), b"ffconcat version 1.0\nfile upload\n"],
    ids=["text", "photo", "playlist"],
)
def test_voice_upload_that_is_not_audio_is_refused(chat, sam, content):
    assert upload_file(chat, sam, content, isVoice=True).json["code"] == "media_unreadable"
