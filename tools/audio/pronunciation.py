"""Converts stored pinyin to spoken syllables: erhua, prosodic boundaries and third-tone sandhi."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise

from clips import Token

NEUTRAL_TONE = 5
SYLLABLE_PATTERN = re.compile(r"([a-z]+)([1-5])")
CLAUSE_PUNCTUATION = frozenset("，、：；…—")
SENTENCE_PUNCTUATION = frozenset("。！？")

# One-syllable words that form a unit with the previous word (馆里) or with the next one (九点).
ENCLITICS = frozenset("里俩")
PROCLITICS = frozenset("每某哪几两五九很挺给把往比")
# These trigger sandhi even in the neutral tone (哪里), unlike 子 in 椅子.
UNDERLYING_THIRD_TONES = frozenset("里起法点手姐鼠")
# Reduplicated verbs have sandhi (想想). These reduplicated nouns have none (姐姐).
REDUPLICATED_NOUNS = frozenset("姐奶姥嫂婶宝痒")


class Boundary(IntEnum):
    """The prosodic boundary after a syllable, from weakest to strongest."""

    SYLLABLE = 0
    WORD = 1
    CLAUSE = 2
    SENTENCE = 3


@dataclass
class Syllable:
    character: str
    spelling: str  # Toneless pinyin, with ü spelled "v".
    tone: int
    boundary: Boundary = Boundary.SYLLABLE
    has_erhua: bool = False


Word = list[Syllable]


def get_punctuation_boundary(text: str) -> Boundary:
    if SENTENCE_PUNCTUATION.intersection(text):
        return Boundary.SENTENCE
    if CLAUSE_PUNCTUATION.intersection(text):
        return Boundary.CLAUSE
    return Boundary.WORD


def parse_words(tokens: Sequence[Token]) -> list[Word]:
    """Merges each "r5" and each punctuation mark into the syllable before it."""
    words: list[Word] = []
    previous: Syllable | None = None
    for token in tokens:
        readings = SYLLABLE_PATTERN.findall((token.pinyin or "").lower().replace("u:", "v"))
        if len(readings) != sum(character.isalnum() for character in token.text):
            raise ValueError(f"pinyin {token.pinyin!r} does not match text {token.text!r}")
        word: Word = []
        for character in token.text:
            if not character.isalnum():
                if previous:
                    previous.boundary = max(previous.boundary, get_punctuation_boundary(character))
                continue
            spelling, tone = readings.pop(0)
            if spelling == "r" and previous:
                previous.has_erhua = True
            else:
                previous = Syllable(character, spelling, int(tone))
                word.append(previous)
        if word:
            word[-1].boundary = max(word[-1].boundary, Boundary.WORD)
            words.append(word)
    words[-1][-1].boundary = Boundary.SENTENCE
    return words


def triggers_sandhi(left: Syllable, right: Syllable) -> bool:
    if left.tone != 3 or left.boundary >= Boundary.CLAUSE:
        return False
    if right.tone != NEUTRAL_TONE:
        return right.tone == 3
    if left.character == right.character:
        return left.character not in REDUPLICATED_NOUNS
    return right.character in UNDERLYING_THIRD_TONES


def is_enclitic(word: Word) -> bool:
    is_neutral = all(syllable.tone == NEUTRAL_TONE for syllable in word)
    return is_neutral or (len(word) == 1 and word[0].character in ENCLITICS)


def get_sandhi_rank(left: Word, right: Word) -> int:
    """Returns a lower rank for a pair of words that is more tightly bound."""
    if is_enclitic(right):
        return 0
    if len(left) == 1:
        return 1 if left[0].character in PROCLITICS else 2
    return 3


def apply_third_tone_sandhi(words: Sequence[Word]) -> None:
    """Applies 3+3 -> 2+3 inside words, then between words by rank and from right to left."""
    inner_pairs = [pair for word in words for pair in pairwise(word)]
    word_pairs = sorted(reversed(list(pairwise(words))), key=lambda pair: get_sandhi_rank(*pair))
    outer_pairs = [(left[-1], right[0]) for left, right in word_pairs]
    for left, right in inner_pairs + outer_pairs:
        if triggers_sandhi(left, right):
            left.tone = 2


def merge_prosodic_words(words: Sequence[Word]) -> None:
    """Removes the word boundary before an enclitic and inside a pair of one-syllable words."""
    syllable_count = 0
    for left, right in pairwise(words):
        syllable_count += len(left)
        forms_pair = syllable_count == 1 and len(right) == 1
        if left[-1].boundary == Boundary.WORD and (is_enclitic(right) or forms_pair):
            left[-1].boundary = Boundary.SYLLABLE
        else:
            syllable_count = 0


def get_spoken_syllables(tokens: Sequence[Token]) -> list[Syllable]:
    words = parse_words(tokens)
    apply_third_tone_sandhi(words)
    merge_prosodic_words(words)
    return [syllable for word in words for syllable in word]
