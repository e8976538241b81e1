"""Keeps the files of an audio directory in step with the list of clips."""

from collections.abc import Sequence
from pathlib import Path

from clips import Clip

PARTIAL_SUFFIX = ".partial"


def find_missing_clips(audio_directory: Path, clips: Sequence[Clip]) -> list[Clip]:
    return [clip for clip in clips if not clip.get_path(audio_directory).exists()]


def write_clip(audio_directory: Path, clip: Clip, mp3: bytes) -> None:
    """Writes atomically, so that an interrupted run leaves no incomplete MP3."""
    path = clip.get_path(audio_directory)
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_suffix(PARTIAL_SUFFIX)
    partial_path.write_bytes(mp3)
    partial_path.replace(path)


def remove_orphans(audio_directory: Path, all_clips: Sequence[Clip]) -> int:
    """Removes partial files and each MP3 that is not in `all_clips`. Returns the file count."""
    expected_paths = {clip.get_path(audio_directory) for clip in all_clips}
    orphan_paths = [
        path
        for path in audio_directory.rglob("*")
        if path.suffix in (".mp3", PARTIAL_SUFFIX) and path not in expected_paths
    ]
    for path in orphan_paths:
        path.unlink()
    return len(orphan_paths)
