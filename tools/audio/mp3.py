"""Encodes and decodes audio files with FFmpeg's libraries."""

from io import BytesIO

import av
import numpy as np

from waveform import SAMPLE_RATE, Samples

# LAME's default at 24 kbit/s is 6 kHz, below most of the energy of this voice's s, z and c.
LOW_PASS_HZ = 9500
CODEC_DELAY_SAMPLES = 1105


def encode_mp3(samples: Samples, bit_rate: int) -> bytes:
    """Returns mono CBR frames without tags. Players derive the duration from the file size."""
    encoder = av.CodecContext.create("libmp3lame", "w")
    encoder.sample_rate = SAMPLE_RATE
    encoder.layout = "mono"
    encoder.format = "fltp"
    encoder.bit_rate = bit_rate
    encoder.options = {"cutoff": str(LOW_PASS_HZ)}
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis].astype(np.float32), "fltp", "mono")
    frame.sample_rate = SAMPLE_RATE
    return b"".join(bytes(packet) for packet in encoder.encode(frame) + encoder.encode(None))


def decode_audio(data: bytes, container_format: str) -> Samples:
    resampler = av.AudioResampler("dbl", "mono", SAMPLE_RATE)
    with av.open(BytesIO(data), format=container_format) as container:
        frames = [
            resampled
            for frame in (*container.decode(audio=0), None)
            for resampled in resampler.resample(frame)
        ]
    return np.concatenate([frame.to_ndarray()[0] for frame in frames])


def decode_mp3(data: bytes) -> Samples:
    """Returns samples that are aligned with the input of encode_mp3."""
    return decode_audio(data, "mp3")[CODEC_DELAY_SAMPLES:]
