import pytest

from tests.attachments.tagged_audio import build_tagged_audio, contains_location, decode_samples
from tests.support.attachments import upload_file


def build_audio_with_unknown_codec(format_name):
    return build_tagged_audio(format_name, "alac").replace(b"alac", b"zzzz")


@pytest.mark.parametrize("format_name", ["ipod", "mp4", "mov"])
def test_audio_with_an_unknown_codec_loses_its_location(send_and_download, format_name):
    content = build_audio_with_unknown_codec(format_name)
    assert contains_location(content)

    assert not contains_location(send_and_download(content))


@pytest.mark.parametrize("format_name", ["ipod", "mp4", "mov"])
def test_audio_with_an_unknown_codec_keeps_every_sample(send_and_download, format_name):
    stored_content = send_and_download(build_audio_with_unknown_codec(format_name))

    restored_content = stored_content.replace(b"zzzz", b"alac")
    expected_samples = decode_samples(build_tagged_audio(format_name, "alac"))
    assert decode_samples(restored_content) == expected_samples


def test_file_with_a_data_track_is_refused(chat, sam):
    content = build_audio_with_unknown_codec("ipod").replace(b"soun", b"meta")

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"


def test_truncated_file_is_refused(chat, sam):
    content = build_audio_with_unknown_codec("ipod")[:-10]

    assert upload_file(chat, sam, content).json["code"] == "media_unreadable"
