// Shows which word is being asked when another card has the same spelling.
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Pinyin } from '../../../components/Pinyin';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Example, Word } from '../../../lib/content';
import type { SourceSentence } from '../../../lib/records';
import { useAppSelector } from '../../../store/hooks';
import { selectIsInUserDeck, selectUserDecks } from '../../../store/selectors/decks';
import { selectCard, selectWordFinder } from '../../../store/selectors/words';
import type { RootState } from '../../../store/store';
import { MarkedSentence } from '../../shared/components/MarkedSentence';

/** Returns the other words with this spelling that have a card or are in a deck. */
function selectHomographs(state: RootState, word: Word): Word[] {
  return selectWordFinder(state)(word.hanzi).filter(
    other =>
      other.id !== word.id &&
      other.hanzi === word.hanzi &&
      (other.source === 'builtin' ||
        selectCard(state, other.id) !== undefined ||
        selectUserDecks(state).some(deck => selectIsInUserDeck(state, deck.id, other.id))),
  );
}

function markWord({ tokens }: Example, word: Word): SourceSentence {
  const texts = tokens.map(token => token.text);
  const exactIndex = tokens.findIndex(
    token => token.text === word.hanzi && token.pinyin === word.pinyin,
  );
  const index = exactIndex === -1 ? texts.indexOf(word.hanzi) : exactIndex;
  return {
    before: texts.slice(0, index).join(''),
    word: word.hanzi,
    after: texts.slice(index + 1).join(''),
  };
}

export function HomographHint({ word }: { word: Word }): ReactElement | ReactElement[] | null {
  const messages = useMessages();
  const catalog = useAppSelector(state => state.content.catalog);
  const ownSentence = useAppSelector(state => selectCard(state, word.id)?.sentence);
  const homographs = useAppSelector(state => selectHomographs(state, word), shallowEqual);
  if (homographs.length === 0) return null;

  const [example] = catalog.getWordExamples(word);
  const sentence = example ? markWord(example, word) : ownSentence;
  if (sentence) return <MarkedSentence sentence={sentence} className="text-center" />;
  if (word.source === 'user') {
    return (
      <StyledText color="inkFaint" className="text-center">
        {messages.word.userWord}
      </StyledText>
    );
  }
  return homographs.map(other => (
    <StyledText key={other.id} color="inkFaint" className="text-center">
      {`${messages.review.notThisReading} `}
      <Pinyin pinyin={other.pinyin} />
    </StyledText>
  ));
}
