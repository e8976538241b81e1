"""Renders the missing clips of assets/audio and removes orphans. Run it again to resume."""

import argparse
import multiprocessing
import os
import signal
import sys
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor, as_completed
from functools import cache

from tqdm import tqdm

from clips import AUDIO_DIRECTORY, Clip, load_clips
from pipeline import ClipCheckError, render_clip
from storage import find_missing_clips, remove_orphans, write_clip
from voice import Voice

WORKER_NICENESS = 10
WORKER_ENVIRONMENT = {
    "OMP_NUM_THREADS": "1",
    "OPENBLAS_NUM_THREADS": "1",
    "TF_NUM_INTEROP_THREADS": "1",
    "TF_NUM_INTRAOP_THREADS": "1",
    "TF_CPP_MIN_LOG_LEVEL": "2",
}


def initialize_worker() -> None:
    os.nice(WORKER_NICENESS)
    signal.signal(signal.SIGINT, signal.SIG_IGN)  # The parent process handles Ctrl+C.


@cache
def get_voice() -> Voice:
    return Voice()


def render_to_file(clip: Clip) -> int:
    """Returns the number of attempts."""
    rendering, attempt_count = render_clip(get_voice(), clip)
    write_clip(AUDIO_DIRECTORY, clip, rendering.mp3)
    return attempt_count


def render_clips(clips: Sequence[Clip], worker_count: int) -> int:
    """Returns the number of clips that failed every attempt."""
    os.environ.update(WORKER_ENVIRONMENT)
    context = multiprocessing.get_context("spawn")
    executor = ProcessPoolExecutor(worker_count, context, initialize_worker)
    retried_count = failed_count = 0
    try:
        clips_by_future = {executor.submit(render_to_file, clip): clip for clip in clips}
        for future in tqdm(as_completed(clips_by_future), total=len(clips), unit="clip"):
            try:
                retried_count += future.result() > 1
            except (ClipCheckError, ValueError) as error:
                clip = clips_by_future[future]
                tqdm.write(f"{clip.key} ({clip.text}): {error}", file=sys.stderr)
                failed_count += 1
    finally:
        executor.shutdown(cancel_futures=True)
    print(f"Rendered {len(clips) - failed_count} ({retried_count} retried), failed {failed_count}.")
    return failed_count


def main() -> int:
    clips = load_clips()
    groups = sorted({clip.group for clip in clips})
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("groups", nargs="*", default=groups, help=f"default: {' '.join(groups)}")
    parser.add_argument("--workers", type=int, default=2, help="process count (default: 2)")
    arguments = parser.parse_args()
    if unknown_groups := sorted(set(arguments.groups) - set(groups)):
        parser.error(f"unknown groups {unknown_groups}, expected any of {groups}")

    print(f"Removed {remove_orphans(AUDIO_DIRECTORY, clips)} orphans.")
    selected_clips = [clip for clip in clips if clip.group in arguments.groups]
    missing_clips = find_missing_clips(AUDIO_DIRECTORY, selected_clips)
    return 1 if render_clips(missing_clips, arguments.workers) else 0


if __name__ == "__main__":
    try:
        sys.exit(main())
    except KeyboardInterrupt:
        sys.exit("Interrupted. Run the same command to resume.")
