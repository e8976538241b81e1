from pathlib import Path

from clips import Clip, Token
from storage import find_missing_clips, remove_orphans, write_clip

MA_CLIP = Clip("words/m/ma3", "words-1", (Token("马", "ma3"),))
NI_CLIP = Clip("words/n/ni3", "words-1", (Token("你", "ni3"),))


def test_written_clip_is_not_missing(tmp_path: Path) -> None:
    write_clip(tmp_path, MA_CLIP, b"mp3")
    assert find_missing_clips(tmp_path, [MA_CLIP, NI_CLIP]) == [NI_CLIP]


def test_remove_orphans_keeps_only_listed_clips(tmp_path: Path) -> None:
    write_clip(tmp_path, MA_CLIP, b"mp3")
    write_clip(tmp_path, NI_CLIP, b"mp3")
    remove_orphans(tmp_path, [MA_CLIP])
    assert list(tmp_path.rglob("*.mp3")) == [MA_CLIP.get_path(tmp_path)]


def test_remove_orphans_removes_partial_files(tmp_path: Path) -> None:
    (tmp_path / "ma3.partial").touch()
    remove_orphans(tmp_path, [MA_CLIP])
    assert not (tmp_path / "ma3.partial").exists()


def test_remove_orphans_keeps_other_file_types(tmp_path: Path) -> None:
    (tmp_path / "LICENSE.txt").touch()
    remove_orphans(tmp_path, [MA_CLIP])
    assert (tmp_path / "LICENSE.txt").exists()
