"""Measures, trims and normalizes mono waveforms."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import label

Samples = NDArray[np.float64]

SAMPLE_RATE = 24_000
LEVEL_FRAME_SECONDS = 0.01
TARGET_SPEECH_LEVEL_DBFS = -18
MAX_PEAK = 0.9
MARGIN_SECONDS = 0.015
MAX_DECAY_FRAME_COUNT = 6

# Relative to the loudest frame.
SILENCE_THRESHOLD_DB = -45
NOISE_THRESHOLD_DB = -35
DECAY_THRESHOLD_DB = -30
SPEECH_THRESHOLD_DB = -20


def get_duration(samples: Samples) -> float:
    return len(samples) / SAMPLE_RATE


def get_sample_index(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def measure_frame_levels(samples: Samples) -> Samples:
    """Returns the RMS level in dBFS of each frame of LEVEL_FRAME_SECONDS."""
    frame_length = get_sample_index(LEVEL_FRAME_SECONDS)
    frames = np.pad(samples, (0, -len(samples) % frame_length)).reshape(-1, frame_length)
    return 10 * np.log10(frames.var(axis=1) + 1e-12)


def measure_speech_level(samples: Samples) -> float:
    """Returns the RMS level in dBFS of the frames above SPEECH_THRESHOLD_DB."""
    levels = measure_frame_levels(samples)
    speech_levels = levels[levels > levels.max() + SPEECH_THRESHOLD_DB]
    return float(10 * np.log10(np.mean(10 ** (speech_levels / 10))))


def find_audible_span(samples: Samples) -> tuple[float, float]:
    """Returns the start and end in seconds, without detached noise and with MARGIN_SECONDS."""
    levels = measure_frame_levels(samples)
    levels -= levels.max()
    run_ids, _ = label(levels > SILENCE_THRESHOLD_DB)
    indexes = np.flatnonzero(np.isin(run_ids, run_ids[levels > NOISE_THRESHOLD_DB]))
    decay_index = np.flatnonzero(levels > DECAY_THRESHOLD_DB)[-1]
    last_index = min(indexes[-1], decay_index + MAX_DECAY_FRAME_COUNT)
    start = indexes[0] * LEVEL_FRAME_SECONDS - MARGIN_SECONDS
    end = (last_index + 1) * LEVEL_FRAME_SECONDS + MARGIN_SECONDS
    return max(start, 0.0), min(end, get_duration(samples))


def fade_edges(samples: Samples) -> Samples:
    indexes = np.arange(len(samples))
    edge_distances = np.minimum(indexes, indexes[::-1])
    return samples * np.minimum(edge_distances / get_sample_index(MARGIN_SECONDS / 2), 1)


def normalize_level(samples: Samples) -> Samples:
    gain = 10 ** ((TARGET_SPEECH_LEVEL_DBFS - measure_speech_level(samples)) / 20)
    return samples * min(gain, MAX_PEAK / np.abs(samples).max())
