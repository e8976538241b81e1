import pytest

from clips import Token
from pronunciation import Boundary, get_spoken_syllables


def get_spoken_tones(*tokens: Token) -> list[int]:
    return [syllable.tone for syllable in get_spoken_syllables(tokens)]


def test_third_tone_becomes_second_before_third() -> None:
    assert get_spoken_tones(Token("你好", "ni3 hao3")) == [2, 3]


def test_sandhi_applies_inside_a_word_first() -> None:
    assert get_spoken_tones(Token("我", "wo3"), Token("可以", "ke3 yi3")) == [3, 2, 3]


def test_sandhi_applies_across_a_word_boundary() -> None:
    assert get_spoken_tones(Token("可以", "ke3 yi3"), Token("走", "zou3")) == [2, 2, 3]


def test_one_syllable_words_pair_from_the_right() -> None:
    tokens = Token("我", "wo3"), Token("想", "xiang3"), Token("养", "yang3"), Token("狗", "gou3")
    assert get_spoken_tones(*tokens) == [2, 3, 2, 3]


def test_numeral_pairs_with_its_measure_word_first() -> None:
    tokens = Token("九", "jiu3"), Token("点", "dian3"), Token("整", "zheng3")
    assert get_spoken_tones(*tokens) == [2, 2, 3]


def test_comma_blocks_sandhi() -> None:
    assert get_spoken_tones(Token("好", "hao3"), Token("，"), Token("走", "zou3")) == [3, 3]


def test_underlying_third_tone_triggers_sandhi() -> None:
    assert get_spoken_tones(Token("哪里", "na3 li5")) == [2, 5]


def test_reduplicated_verb_has_sandhi() -> None:
    assert get_spoken_tones(Token("想想", "xiang3 xiang5")) == [2, 5]


def test_reduplicated_noun_has_no_sandhi() -> None:
    assert get_spoken_tones(Token("姐姐", "jie3 jie5")) == [3, 5]


def test_erhua_merges_into_the_previous_syllable() -> None:
    [syllable] = get_spoken_syllables([Token("玩儿", "wan2 r5")])
    assert (syllable.spelling, syllable.has_erhua) == ("wan", True)


def test_u_umlaut_is_spelled_v() -> None:
    [syllable] = get_spoken_syllables([Token("绿", "lu:4")])
    assert syllable.spelling == "lv"


def test_particle_joins_the_previous_word() -> None:
    syllables = get_spoken_syllables([Token("知道", "zhi1 dao4"), Token("了", "le5")])
    assert syllables[1].boundary == Boundary.SYLLABLE


def test_syllable_count_mismatch_raises() -> None:
    with pytest.raises(ValueError, match="does not match"):
        get_spoken_syllables([Token("你好", "ni3")])
