"""Measures the tone classifier on the human recordings in Debian's gcin-voice package."""

import argparse
from collections import Counter
from pathlib import Path

import numpy as np

from mp3 import decode_audio
from pitch import track_pitch
from tones import classify_tone

PITCH_RANGES_BY_FILE_NAME = {"5.ogg": (110, 500), "3.ogg": (60, 300)}  # One name per speaker.


def load_contours(ogg_directory: Path, file_name: str) -> dict[int, list[np.ndarray]]:
    """A directory's name is a Zhuyin syllable and a digit: none for tone 1, and 1 for neutral."""
    contours_by_tone: dict[int, list[np.ndarray]] = {1: [], 2: [], 3: [], 4: []}
    for path in sorted(ogg_directory.glob(f"*[!1]/{file_name}")):
        suffix = path.parent.name[-1]
        samples = decode_audio(path.read_bytes(), "ogg")
        track = track_pitch(samples, PITCH_RANGES_BY_FILE_NAME[file_name])
        contours_by_tone[int(suffix) if suffix.isdigit() else 1].append(track.semitones)
    return contours_by_tone


def print_accuracy(file_name: str, contours_by_tone: dict[int, list[np.ndarray]]) -> None:
    mid_pitch = np.mean([np.median(np.concatenate(contours_by_tone[tone])) for tone in (1, 3)])
    outcomes: Counter[str] = Counter()
    for tone, contours in contours_by_tone.items():
        for contour in contours:
            measured_tone = classify_tone(contour - mid_pitch)
            outcomes[{tone: "correct", None: "unclassified"}.get(measured_tone, "wrong")] += 1
    shares = [f"{count / outcomes.total():.1%} {name}" for name, count in sorted(outcomes.items())]
    print(f"{file_name}: {outcomes.total()} syllables, {', '.join(shares)}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("ogg_directory", type=Path, help="the package's gcin-voice/ogg directory")
    ogg_directory = parser.parse_args().ogg_directory
    for file_name in PITCH_RANGES_BY_FILE_NAME:
        print_accuracy(file_name, load_contours(ogg_directory, file_name))


if __name__ == "__main__":
    main()
