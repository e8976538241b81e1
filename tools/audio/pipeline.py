"""Turns one clip's pinyin into a checked MP3."""

from collections.abc import Sequence
from dataclasses import dataclass

from checks import find_failed_checks
from clips import Clip
from correction import correct_tones
from mp3 import decode_mp3, encode_mp3
from pronunciation import Syllable, get_spoken_syllables
from utterance import Utterance, trim_silence
from voice import SUFFIX_CARRIER, Carrier, Voice
from waveform import normalize_level

WORD_DURATION_RATIO = 1.35
SENTENCE_DURATION_RATIO = 1.2
# The longest sentences are slightly faster, which keeps assets/audio under 95 MB.
DURATION_SCALES_BY_GROUP = {"chengyu-sentences": 0.94}
WORD_BIT_RATE = 32_000
SENTENCE_BIT_RATE = 24_000
# The model's durations are deterministic, so a retry also varies the pace.
DURATION_SCALES_BY_ATTEMPT = (1.0, 1.04, 0.96, 1.08, 0.92, 1.12, 1.16, 1.2, 1.25, 1.3)


@dataclass(frozen=True)
class Method:
    """The defaults produce the shipped clips. measure.py compares other values."""

    carrier: Carrier = SUFFIX_CARRIER
    corrects_tones: bool = True
    duration_scale: float = 1.0


@dataclass(frozen=True)
class Rendering:
    mp3: bytes
    decoded: Utterance


class ClipCheckError(Exception):
    pass


def render_syllables(
    voice: Voice, syllables: Sequence[Syllable], is_word: bool, method: Method
) -> Rendering:
    ratio = (WORD_DURATION_RATIO if is_word else SENTENCE_DURATION_RATIO) * method.duration_scale
    utterance = trim_silence(voice.synthesize_utterance(syllables, ratio, method.carrier))
    if method.corrects_tones:
        utterance = correct_tones(utterance, is_word)
    samples = normalize_level(utterance.samples)
    mp3 = encode_mp3(samples, WORD_BIT_RATE if is_word else SENTENCE_BIT_RATE)
    return Rendering(mp3, Utterance(decode_mp3(mp3)[: len(samples)], utterance.segments))


def render_clip(voice: Voice, clip: Clip) -> tuple[Rendering, int]:
    """Returns the first rendering that passes every check, and the number of attempts."""
    syllables = get_spoken_syllables(clip.tokens)
    group_scale = DURATION_SCALES_BY_GROUP.get(clip.group, 1.0)
    for attempt_count, attempt_scale in enumerate(DURATION_SCALES_BY_ATTEMPT, start=1):
        method = Method(duration_scale=group_scale * attempt_scale)
        rendering = render_syllables(voice, syllables, clip.is_word, method)
        failed_checks = find_failed_checks(rendering.decoded, clip.is_word)
        if not failed_checks:
            return rendering, attempt_count
    raise ClipCheckError(f"checks {failed_checks} failed on the last of {attempt_count} attempts")
