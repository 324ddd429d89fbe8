"""Synthetic video and audio for the demo data and the tests."""

import math
import wave
from array import array
from io import BytesIO

import av
from PIL import Image

from dev.illustrations import MORNING, draw_landscape

_FRAME_RATE = 10
_SAMPLE_RATE = 8000


def build_video(
    seconds: int = 1,
    *,
    format_name: str = "mp4",
    codec_name: str = "libx264",
    metadata: dict[str, str] | None = None,
    rotation: int = 0,
) -> bytes:
    """Return a 480 by 270 pan across a landscape, with a silent track if it is not WebM."""
    landscape = Image.open(BytesIO(draw_landscape(MORNING, 640, 270)))
    output = BytesIO()
    with av.open(output, "w", format_name) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec_name, _FRAME_RATE, width=480, height=270)
        assert isinstance(stream, av.VideoStream)
        stream.set_display_rotation(rotation)
        if format_name != "webm":
            audio_stream = container.add_stream("aac", _SAMPLE_RATE, layout="mono")
            silence = av.AudioFrame("s16", "mono", seconds * _SAMPLE_RATE)
            silence.planes[0].update(bytes(silence.planes[0].buffer_size))
            silence.sample_rate, silence.pts = _SAMPLE_RATE, 0
            container.mux([*audio_stream.encode(silence), *audio_stream.encode(None)])
        for index in range(seconds * _FRAME_RATE):
            picture = landscape.crop((index * 2, 0, index * 2 + 480, 270))
            container.mux(stream.encode(av.VideoFrame.from_image(picture)))
        container.mux(stream.encode(None))
    return output.getvalue()


def build_recording(seconds: int = 1) -> bytes:
    """Return a WAV file of a tone whose loudness rises and falls."""
    times = (index / _SAMPLE_RATE for index in range(seconds * _SAMPLE_RATE))
    samples = array(
        "h",
        (round(8000 * math.sin(t * 2.3) * math.sin(t * 3.7) * math.sin(t * 2070)) for t in times),
    )
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, _SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(samples.tobytes())
    return output.getvalue()
