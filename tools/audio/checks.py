"""The checks that a decoded clip must pass before it is written."""

import numpy as np

from tones import find_tone_mismatches
from utterance import Utterance
from waveform import (
    LEVEL_FRAME_SECONDS,
    TARGET_SPEECH_LEVEL_DBFS,
    get_duration,
    measure_frame_levels,
    measure_speech_level,
)

AUDIBLE_LEVEL_DBFS = -42
MIN_AUDIBLE_SYLLABLE_SECONDS = 0.03
MAX_PAUSE_SECONDS = 0.7
MIN_VOICED_FRAMES_PER_SYLLABLE = 12
WORD_SECONDS_PER_SYLLABLE = (0.19, 0.85)
SENTENCE_SECONDS_PER_SYLLABLE = (0.16, 0.45)
EDGE_FRAME_COUNT = 2
MAX_START_LEVEL_DBFS = -35
MAX_END_LEVEL_DBFS = -32
LEVEL_TOLERANCE_DB = 2


def has_silence(utterance: Utterance) -> bool:
    """Detects an inaudible syllable, a long pause, or a signal without voicing."""
    levels = measure_frame_levels(utterance.samples)
    audible_times = np.flatnonzero(levels > AUDIBLE_LEVEL_DBFS) * LEVEL_FRAME_SECONDS
    for segment in utterance.segments:
        frame_count = np.sum((audible_times >= segment.start) & (audible_times < segment.end))
        if frame_count * LEVEL_FRAME_SECONDS < MIN_AUDIBLE_SYLLABLE_SECONDS:
            return True
    if np.diff(audible_times).max() > MAX_PAUSE_SECONDS:
        return True
    voiced_frame_count = len(utterance.pitch_track.times)
    return voiced_frame_count < MIN_VOICED_FRAMES_PER_SYLLABLE * len(utterance.segments)


def has_wrong_length(utterance: Utterance, is_word: bool) -> bool:
    minimum, maximum = WORD_SECONDS_PER_SYLLABLE if is_word else SENTENCE_SECONDS_PER_SYLLABLE
    return not minimum <= get_duration(utterance.samples) / len(utterance.segments) <= maximum


def is_truncated(utterance: Utterance) -> bool:
    levels = measure_frame_levels(utterance.samples)
    end_level = levels[-EDGE_FRAME_COUNT:].max()
    return bool(levels[0] > MAX_START_LEVEL_DBFS or end_level > MAX_END_LEVEL_DBFS)


def has_wrong_level(utterance: Utterance) -> bool:
    level_error = measure_speech_level(utterance.samples) - TARGET_SPEECH_LEVEL_DBFS
    return abs(level_error) > LEVEL_TOLERANCE_DB


def find_failed_checks(utterance: Utterance, is_word: bool) -> list[str]:
    """The tone check applies to words only: it rejects the reduced contours of fluent speech."""
    failures = {
        "silence": has_silence(utterance),
        "length": has_wrong_length(utterance, is_word),
        "truncation": is_truncated(utterance),
        "level": has_wrong_level(utterance),
        "tone": is_word and bool(find_tone_mismatches(utterance, is_word)),
    }
    return [name for name, has_failed in failures.items() if has_failed]
