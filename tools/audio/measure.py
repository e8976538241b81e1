"""Compares synthesis methods on a sample of clips, and runs the checks on defective clips."""

import random
from collections.abc import Callable, Sequence
from dataclasses import replace

import numpy as np

from checks import find_failed_checks, is_truncated
from clips import Clip, load_clips
from pipeline import Method, render_syllables
from pronunciation import NEUTRAL_TONE, Syllable, get_spoken_syllables
from tones import find_tone_mismatches
from utterance import Utterance
from voice import NO_CARRIER, PREFIX_CARRIER, Voice
from waveform import Samples, get_sample_index

RANDOM_SEED = 1
METHODS = {
    "no carrier": Method(NO_CARRIER, corrects_tones=False),
    "no carrier, 25% slower": Method(NO_CARRIER, corrects_tones=False, duration_scale=1.25),
    "prefix carrier": Method(PREFIX_CARRIER, corrects_tones=False),
    "suffix carrier": Method(corrects_tones=False),
}


def mute_last_syllable(utterance: Utterance) -> Samples:
    samples = utterance.samples.copy()
    samples[get_sample_index(utterance.segments[-1].start) :] = 0
    return samples


def cut_end(utterance: Utterance) -> Samples:
    last = utterance.segments[-1]
    return utterance.samples[: get_sample_index((last.start + last.end) / 2)]


def cut_start(utterance: Utterance) -> Samples:
    return utterance.samples[get_sample_index(utterance.segments[0].start) :]


def create_noise(utterance: Utterance) -> Samples:
    return np.random.default_rng(RANDOM_SEED).normal(0, 0.125, len(utterance.samples))


# The name of a defect, the check that must detect it, and the function that creates it.
DEFECTS: list[tuple[str, str, Callable[[Utterance], Samples]]] = [
    ("all zeros", "silence", lambda utterance: np.zeros_like(utterance.samples)),
    ("white noise", "silence", create_noise),
    ("last syllable muted", "silence", mute_last_syllable),
    ("last syllable cut in half", "truncation", cut_end),
    ("first initial cut", "truncation", cut_start),
    ("repeated 3 times", "length", lambda utterance: np.tile(utterance.samples, 3)),
    ("6 dB quieter", "level", lambda utterance: utterance.samples / 2),
]


def sample_clips(clips: Sequence[Clip]) -> dict[str, list[Clip]]:
    shuffled = random.Random(RANDOM_SEED).sample(clips, len(clips))
    words = [clip for clip in shuffled if clip.is_word]
    syllable_counts = {clip: len(get_spoken_syllables(clip.tokens)) for clip in words}
    return {
        "one-syllable words": [clip for clip in words if syllable_counts[clip] == 1][:200],
        "longer words": [clip for clip in words if syllable_counts[clip] > 1][:200],
        "sentences": [clip for clip in shuffled if not clip.is_word][:100],
    }


def render_once(voice: Voice, clip: Clip, method: Method) -> Utterance:
    return render_syllables(voice, get_spoken_syllables(clip.tokens), clip.is_word, method).decoded


def swap_tone(syllable: Syllable) -> Syllable:
    if syllable.tone == NEUTRAL_TONE:
        return syllable
    return replace(syllable, tone=random.choice(sorted({1, 2, 3, 4} - {syllable.tone})))


def render_with_swapped_tones(voice: Voice, clip: Clip) -> Utterance:
    """Returns audio with wrong tones, in segments that are labelled with the right ones."""
    syllables = get_spoken_syllables(clip.tokens)
    swapped_syllables = [swap_tone(syllable) for syllable in syllables]
    utterance = render_syllables(voice, swapped_syllables, clip.is_word, Method()).decoded
    segments = (
        replace(segment, syllable=syllable)
        for segment, syllable in zip(utterance.segments, syllables)
    )
    return Utterance(utterance.samples, tuple(segments))


def print_tone_fit(label: str, utterances: Sequence[Utterance], is_word: bool) -> None:
    tones = [segment.syllable.tone for utterance in utterances for segment in utterance.segments]
    total = len(tones) - tones.count(NEUTRAL_TONE)
    mismatch_count = sum(len(find_tone_mismatches(utterance, is_word)) for utterance in utterances)
    print(
        f"  {label}: tone fits {1 - mismatch_count / total:.1%} of {total} syllables,"
        f" {sum(map(is_truncated, utterances))} clips truncated"
    )


def print_defect_detection(utterances: Sequence[Utterance], is_word: bool) -> None:
    for name, check, create_samples in DEFECTS:
        defective = [Utterance(create_samples(source), source.segments) for source in utterances]
        count = sum(check in find_failed_checks(utterance, is_word) for utterance in defective)
        print(f"  {name}: the {check} check rejects {count} of {len(defective)}")


def main() -> None:
    random.seed(RANDOM_SEED)
    voice = Voice()
    for sample_name, clips in sample_clips(load_clips()).items():
        print(f"{len(clips)} {sample_name}")
        is_word = clips[0].is_word
        for name, method in METHODS.items():
            print_tone_fit(name, [render_once(voice, clip, method) for clip in clips], is_word)
        corrected = [render_once(voice, clip, Method()) for clip in clips]
        print_tone_fit("suffix carrier, corrected", corrected, is_word)
        swapped = [render_with_swapped_tones(voice, clip) for clip in clips]
        print_tone_fit("swapped tones", swapped, is_word)
        print_defect_detection(corrected, is_word)


if __name__ == "__main__":
    main()
