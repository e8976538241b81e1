"""Loads the list of clips from the app's built content."""

import json
import subprocess
from dataclasses import dataclass
from pathlib import Path

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
AUDIO_DIRECTORY = PROJECT_DIRECTORY / "assets" / "audio"


@dataclass(frozen=True)
class Token:
    text: str
    pinyin: str | None = None  # Numbered, such as "ni3 hao3". None on punctuation.


@dataclass(frozen=True)
class Clip:
    key: str
    group: str
    tokens: tuple[Token, ...]

    @property
    def is_word(self) -> bool:
        return self.key.startswith("words/")

    @property
    def text(self) -> str:
        return "".join(token.text for token in self.tokens)

    def get_path(self, audio_directory: Path) -> Path:
        return audio_directory / f"{self.key}.mp3"


def parse_clips(clips_json: str) -> list[Clip]:
    return [
        Clip(record["key"], record["group"], tuple(Token(**token) for token in record["tokens"]))
        for record in json.loads(clips_json)
    ]


def load_clips() -> list[Clip]:
    """Requires assets/generated, which `npm run content` builds."""
    command = ["npx", "tsx", "tools/audio/listClips.ts"]
    return parse_clips(subprocess.check_output(command, cwd=PROJECT_DIRECTORY, encoding="utf-8"))
