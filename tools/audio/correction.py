"""Replaces the pitch contours of selected syllables, with Praat's PSOLA resynthesis."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
import parselmouth
from parselmouth.praat import call

from pitch import PITCH_FRAME_SECONDS, VOICE_MID_PITCH_HZ, VOICE_PITCH_RANGE_HZ
from pronunciation import NEUTRAL_TONE, Boundary
from tones import find_tone_mismatches
from utterance import Segment, Utterance
from waveform import SAMPLE_RATE, get_duration

# Points of (fraction of the voiced span, semitones from the mid pitch).
Contour = Sequence[tuple[float, float]]

ISOLATED_CONTOURS: dict[int, Contour] = {
    1: [(0, 4.5), (1, 4.5)],
    2: [(0, -1.5), (0.3, -2), (0.95, 5)],
    3: [(0, -3), (0.35, -7.5), (0.55, -8), (1, -1.5)],
    4: [(0, 6.5), (0.2, 6.5), (1, -6)],
    NEUTRAL_TONE: [(0, 0.5), (1, -2)],
}
# These leave both ends of the span free for the transitions to the adjacent syllables.
CONNECTED_CONTOURS: dict[int, Contour] = {
    1: [(0.1, 4.5), (0.95, 4.5)],
    2: [(0.15, -1.5), (0.4, -2), (0.9, 3.5)],
    3: [(0.2, -3), (0.5, -6), (0.9, -6)],
    4: [(0.1, 5.5), (0.3, 5), (0.9, -2)],
}
NEUTRAL_CONTOURS_BY_PREVIOUS_TONE: dict[int, Contour] = {
    1: [(0.15, 0), (1, -4.5)],
    2: [(0.15, 1.5), (1, -2.5)],
    3: [(0.2, 0), (0.6, 1), (1, 0.5)],
    4: [(0.15, -4), (1, -7)],
    NEUTRAL_TONE: [(0.15, -3), (1, -6)],
}

ISOLATED_THIRD_TONE_SECONDS = 0.45
FINAL_NEUTRAL_TONE_SECONDS = 0.17
MIN_FOURTH_TONE_PEAK_SEMITONES = 2.5
MAX_CLAUSE_FINAL_REGISTER_SEMITONES = -1


@dataclass(frozen=True)
class Correction:
    segment: Segment
    contour: Contour
    register: float = 0.0
    # The new length of the voiced span. Valid on the last segment only, as it shifts later times.
    voiced_seconds: float | None = None


def is_low_fourth_tone(utterance: Utterance, segment: Segment) -> bool:
    contour = utterance.pitch_track.get_contour(segment.start, segment.end)
    return segment.syllable.tone == 4 and all(contour < MIN_FOURTH_TONE_PEAK_SEMITONES)


def plan_word_corrections(utterance: Utterance) -> list[Correction]:
    *preceding, last = utterance.segments
    last_tone = last.syllable.tone
    if not preceding:
        lengths = {3: ISOLATED_THIRD_TONE_SECONDS, NEUTRAL_TONE: FINAL_NEUTRAL_TONE_SECONDS}
        contour = ISOLATED_CONTOURS[last_tone]
        return [Correction(last, contour, voiced_seconds=lengths.get(last_tone))]
    mismatches = find_tone_mismatches(utterance, is_word=True)
    corrections = [
        Correction(segment, CONNECTED_CONTOURS[segment.syllable.tone])
        for segment in utterance.segments
        if segment in mismatches or is_low_fourth_tone(utterance, segment)
    ]
    # Before a pause, the model gives a neutral tone the length and movement of a full tone.
    if last_tone == NEUTRAL_TONE:
        contour = NEUTRAL_CONTOURS_BY_PREVIOUS_TONE[preceding[-1].syllable.tone]
        corrections.append(Correction(last, contour, voiced_seconds=FINAL_NEUTRAL_TONE_SECONDS))
    return corrections


def plan_sentence_corrections(utterance: Utterance) -> list[Correction]:
    """Covers clause-final syllables only. Inside a clause, reduced contours are normal speech."""
    corrections = []
    for segment in find_tone_mismatches(utterance, is_word=False):
        if segment.syllable.boundary >= Boundary.CLAUSE:
            contour = CONNECTED_CONTOURS[segment.syllable.tone]
            register = utterance.pitch_track.estimate_register(segment.start, segment.end)
            register = min(register, MAX_CLAUSE_FINAL_REGISTER_SEMITONES)
            corrections.append(Correction(segment, contour, register))
    return corrections


def get_span_with_initials(utterance: Utterance, segment: Segment) -> tuple[float, float]:
    """Returns the end of the previous segment and the start of the next one."""
    segments = utterance.segments
    index = segments.index(segment)
    start = 0.0 if segment is segments[0] else segments[index - 1].end
    end = get_duration(utterance.samples) if segment is segments[-1] else segments[index + 1].start
    return start, end


def apply_corrections(utterance: Utterance, corrections: Sequence[Correction]) -> Utterance:
    if not corrections:
        return utterance
    sound = parselmouth.Sound(utterance.samples, SAMPLE_RATE)
    pitch = sound.to_pitch_ac(
        time_step=PITCH_FRAME_SECONDS,
        pitch_floor=VOICE_PITCH_RANGE_HZ[0],
        pitch_ceiling=VOICE_PITCH_RANGE_HZ[1],
        silence_threshold=0.015,  # The default of 0.03 skips the quiet end of a syllable.
    )
    voiced_times = pitch.xs()[pitch.selected_array["frequency"] > 0]
    manipulation = call([sound, pitch], "To Manipulation")
    pitch_tier = call(manipulation, "Extract pitch tier")
    duration_tier = call(manipulation, "Extract duration tier")

    for correction in corrections:
        segment = correction.segment
        times = voiced_times[(voiced_times >= segment.start) & (voiced_times < segment.end)]
        if len(times) < 2:
            continue
        start, length = times[0], np.ptp(times)
        # Praat interpolates across the adjacent initials, which avoids a step in the pitch.
        call(pitch_tier, "Remove points between", *get_span_with_initials(utterance, segment))
        for fraction, semitones in correction.contour:
            frequency = VOICE_MID_PITCH_HZ * 2 ** ((semitones + correction.register) / 12)
            call(pitch_tier, "Add point", start + fraction * length, frequency)
        if correction.voiced_seconds:
            call(duration_tier, "Add point", start, 1.0)
            call(duration_tier, "Add point", times[1], correction.voiced_seconds / length)

    call([pitch_tier, manipulation], "Replace pitch tier")
    call([duration_tier, manipulation], "Replace duration tier")
    samples = call(manipulation, "Get resynthesis (overlap-add)").values[0].copy()
    *preceding, last = utterance.segments
    return Utterance(samples, (*preceding, replace(last, end=get_duration(samples))))


def correct_tones(utterance: Utterance, is_word: bool) -> Utterance:
    plan_corrections = plan_word_corrections if is_word else plan_sentence_corrections
    return apply_corrections(utterance, plan_corrections(utterance))
