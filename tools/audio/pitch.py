"""Tracks pitch with WORLD's DIO, which is independent of the Praat tracker in correction.py."""

from dataclasses import dataclass

import numpy as np
import pyworld

from waveform import LEVEL_FRAME_SECONDS, SAMPLE_RATE, Samples, measure_frame_levels

VOICE_MID_PITCH_HZ = 250
VOICE_PITCH_RANGE_HZ = (110, 500)
PITCH_FRAME_SECONDS = 0.005
DECIMATION_FACTOR = 4
VOICED_THRESHOLD_DB = -30  # Relative to the loudest frame.
REGISTER_WINDOW_SECONDS = 0.4
REGISTER_RANGE_SEMITONES = (-4, 1)


@dataclass(frozen=True)
class PitchTrack:
    """The voiced frames of a waveform, in semitones from VOICE_MID_PITCH_HZ."""

    times: np.ndarray
    semitones: np.ndarray

    def get_contour(self, start: float, end: float) -> np.ndarray:
        return self.semitones[(self.times >= start) & (self.times < end)]

    def estimate_register(self, start: float, end: float) -> float:
        """Returns the local mid pitch, which declines over the course of a sentence."""
        window = self.get_contour(start - REGISTER_WINDOW_SECONDS, end + REGISTER_WINDOW_SECONDS)
        return float(np.clip(window.mean(), *REGISTER_RANGE_SEMITONES)) if len(window) else 0.0


def track_pitch(samples: Samples, range_hz: tuple[int, int] = VOICE_PITCH_RANGE_HZ) -> PitchTrack:
    frequencies, times = pyworld.dio(
        samples,
        SAMPLE_RATE,
        f0_floor=range_hz[0],
        f0_ceil=range_hz[1],
        frame_period=PITCH_FRAME_SECONDS * 1000,
        speed=DECIMATION_FACTOR,
    )
    levels = measure_frame_levels(samples)
    level_times = (np.arange(len(levels)) + 0.5) * LEVEL_FRAME_SECONDS
    is_audible = np.interp(times, level_times, levels) > levels.max() + VOICED_THRESHOLD_DB
    is_voiced = is_audible & (frequencies > 0)
    return PitchTrack(times[is_voiced], 12 * np.log2(frequencies[is_voiced] / VOICE_MID_PITCH_HZ))
