"""A waveform with the time span of each syllable."""

from dataclasses import dataclass
from functools import cached_property

from pitch import PitchTrack, track_pitch
from pronunciation import Syllable
from waveform import Samples, fade_edges, find_audible_span, get_sample_index


@dataclass(frozen=True)
class Segment:
    """The final of a syllable, which carries its tone. Times are in seconds."""

    syllable: Syllable
    start: float
    end: float


@dataclass(frozen=True)
class Utterance:
    samples: Samples
    segments: tuple[Segment, ...]

    @cached_property
    def pitch_track(self) -> PitchTrack:
        return track_pitch(self.samples)


def trim_silence(utterance: Utterance) -> Utterance:
    start, end = find_audible_span(utterance.samples)
    samples = utterance.samples[get_sample_index(start) : get_sample_index(end)]
    segments = tuple(
        Segment(segment.syllable, max(segment.start, start) - start, min(segment.end, end) - start)
        for segment in utterance.segments
    )
    return Utterance(fade_edges(samples), segments)
