"""Converts a recording to AAC, the one codec that every phone and browser plays."""

from collections.abc import Iterator
from pathlib import Path

import av
from av.container import InputContainer

from emcee_server.attachments.containers import MP4_OUTPUT_OPTIONS, open_container
from emcee_server.attachments.limits import (
    MAX_VOICE_SECONDS,
    RecordingTooLongError,
    UnreadableMediaError,
)
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile

WAVEFORM_LENGTH = 32

_SAMPLE_RATE = 24_000
_BIT_RATE = 48_000
_SAMPLES_PER_FRAME = 1024
_PEAK_SAMPLING_STEP = 8


def process_voice(source_path: Path) -> ProcessedFile:
    path = source_path.with_name("voice.m4a")
    peaks: list[float] = []
    sample_count = 0
    with (
        open_container(source_path) as source,
        av.open(str(path), "w", options=MP4_OUTPUT_OPTIONS) as output,
    ):
        stream = output.add_stream("aac", rate=_SAMPLE_RATE, layout="mono", bit_rate=_BIT_RATE)
        for frame in _decode_mono_frames(source):
            frame.pts = sample_count
            sample_count += frame.samples
            if sample_count > MAX_VOICE_SECONDS * _SAMPLE_RATE:
                raise RecordingTooLongError
            peaks.append(_measure_peak(frame))
            output.mux(stream.encode(frame))
        if not peaks:
            raise UnreadableMediaError
        output.mux(stream.encode(None))
    return ProcessedFile(
        AttachmentKind.VOICE,
        path,
        "audio/mp4",
        path.suffix,
        duration_ms=sample_count * 1000 // _SAMPLE_RATE,
        waveform=_build_waveform(peaks),
    )


def _decode_mono_frames(source: InputContainer) -> Iterator[av.AudioFrame]:
    if not source.streams.audio:
        raise UnreadableMediaError
    resampler = av.AudioResampler("s16", "mono", _SAMPLE_RATE, _SAMPLES_PER_FRAME)
    for frame in source.decode(audio=0):
        yield from resampler.resample(frame)
    yield from resampler.resample(None)


def _measure_peak(frame: av.AudioFrame) -> float:
    samples = memoryview(frame.planes[0]).cast("h")[: frame.samples : _PEAK_SAMPLING_STEP]
    return max(map(abs, samples))


def _build_waveform(peaks: list[float]) -> list[int]:
    """Return the mean of each of `WAVEFORM_LENGTH` slices, with the loudest scaled to 100."""
    levels = []
    for index in range(WAVEFORM_LENGTH):
        start = index * len(peaks) // WAVEFORM_LENGTH
        end = max(start + 1, (index + 1) * len(peaks) // WAVEFORM_LENGTH)
        levels.append(sum(peaks[start:end]) / (end - start))
    max_level = max(levels) or 1
    return [round(100 * level / max_level) for level in levels]
