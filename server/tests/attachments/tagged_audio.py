"""Audio files whose tags hold a location."""

from io import BytesIO

import av
from av.stream import Disposition

from dev.sample_media import build_recording

LOCATION = "+45.7640+004.8357/"
TAGS = {"location": LOCATION, "comment": LOCATION, "title": LOCATION}


def build_tagged_audio(format_name, codec_name, cover_art=None, options=None):
    output = BytesIO()
    with av.open(output, "w", format_name, options=options) as container:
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


def decode_samples(content):
    frames = av.open(BytesIO(content)).decode(audio=0)
    resampler = av.AudioResampler("s32", "stereo")
    return b"".join(
        bytes(packed_frame.planes[0])[: packed_frame.samples * 8]
        for frame in frames
        for packed_frame in resampler.resample(frame)
    )
