"""Classifies the tone of a syllable from its pitch contour."""

import numpy as np

from pronunciation import NEUTRAL_TONE
from utterance import Segment, Utterance

CONTOUR_POINT_COUNT = 6
MIN_VOICED_FRAME_COUNT = 8

# In semitones.
MIN_MOVEMENT = 1.5
LOW_PITCH = -2


def classify_tone(contour: np.ndarray) -> int | None:
    """Returns 1 to 4, or None if no tone fits. `contour` is in semitones from the mid pitch."""
    if len(contour) < MIN_VOICED_FRAME_COUNT:
        return None
    points = np.array([np.median(part) for part in np.array_split(contour, CONTOUR_POINT_COUNT)])
    # points[0] is mostly the transition from the previous syllable.
    early, middle, late = points[1], points[2:4].mean(), points[4:].max()
    rise = late - points[1:4].min()
    fall = points[:2].max() - points[4:].min()
    # Tones 3 and 4 both fall, but tone 3 has most of its fall in the first half.
    falls_early = points[:2].max() - middle > 0.6 * fall
    if rise >= MIN_MOVEMENT and late > early + MIN_MOVEMENT / 2 and late > LOW_PITCH:
        return 2
    if points[2:5].min() < LOW_PITCH and (falls_early or early < LOW_PITCH / 2):
        return 3
    if fall >= MIN_MOVEMENT and points[:2].max() > 0:
        return 4
    if np.ptp(points[1:5]) < MIN_MOVEMENT and middle > 0:
        return 1
    return None


def find_tone_mismatches(utterance: Utterance, is_word: bool) -> list[Segment]:
    """Returns the segments whose pitch does not fit their tone. Neutral tones are not checked."""
    track = utterance.pitch_track
    mismatches = []
    for segment in utterance.segments:
        register = 0.0 if is_word else track.estimate_register(segment.start, segment.end)
        measured_tone = classify_tone(track.get_contour(segment.start, segment.end) - register)
        if segment.syllable.tone not in (measured_tone, NEUTRAL_TONE):
            mismatches.append(segment)
    return mismatches
