// The sheet of a tapped word. It has no backdrop, so the next word is one tap away.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { Hanzi } from '../../../components/Hanzi';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SheetRows } from '../../../components/SheetParts';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { extractSentence, type LocatedToken } from '../../../lib/reading/sentences';
import type { Correction, UserWord } from '../../../lib/records';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectWord, selectWordFinder } from '../../../store/selectors/words';
import { AddToDeckSheet } from '../../shared/components/AddToDeckSheet';
import { ChengyuLink } from '../../shared/components/ChengyuLink';
import { WordHeading } from '../../shared/components/WordHeading';
import { findOverlappingRange, suggestUserWords } from '../wordSuggestions';
import { AlternativeList } from './AlternativeList';
import { DefineWordSheet } from './DefineWordSheet';
import { WordActions } from './WordActions';

function CloseButton(): ReactElement {
  return <IconButton icon="close" label={useMessages().common.close} onPress={useCloseSheet()} />;
}

function MissingEntryHeading({ character }: { character: string }): ReactElement {
  return (
    <View>
      <View className="-mr-2.5 flex-row items-center justify-between">
        <Hanzi size={40}>{character}</Hanzi>
        <CloseButton />
      </View>
      <StyledText color="inkSoft">{useMessages().reader.noEntry}</StyledText>
    </View>
  );
}

interface WordSheetProps {
  body: string;
  token: LocatedToken;
  cardId: string;
  height: number;
  onCorrect(correction: Correction): void;
  onClosed(): void;
}

export function WordSheet({
  body,
  token,
  cardId,
  height,
  onCorrect,
  onClosed,
}: WordSheetProps): ReactElement {
  const messages = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const word = useAppSelector(state => selectWord(state, cardId));
  const findWords = useAppSelector(selectWordFinder);
  const [openSheet, setOpenSheet] = useState<'deck' | 'define'>();
  const entry = word && { wordId: word.id, sentence: extractSentence(body, token) };

  // The correction makes the word apply here even if the preceding match overlaps it.
  function applyUserWord(userWord: UserWord): void {
    const range = findOverlappingRange(body, token, userWord.hanzi);
    if (range) onCorrect({ ...range, wordId: userWord.id });
  }

  return (
    <>
      <BottomSheet
        label={messages.word.title}
        panelHeight={height}
        contentKey={`${token.start}/${cardId}`}
        onClosed={onClosed}
      >
        <View testID="word-sheet" className="gap-3 px-5">
          {word ? (
            <WordHeading word={word} spelling={token.text} accessory={<CloseButton />} />
          ) : (
            <MissingEntryHeading character={token.text} />
          )}
          <WordActions cardId={cardId} entry={entry} onChooseDeck={() => setOpenSheet('deck')} />
        </View>
        <SheetRows>
          {word && <ChengyuLink word={word} />}
          <View testID="word-alternatives">
            <AlternativeList body={body} token={token} onChoose={onCorrect} />
          </View>
          {word && (
            <Row
              title={messages.word.details}
              onPress={() => navigation.navigate('Word', { wordId: word.id })}
            />
          )}
          <Row
            title={word?.source === 'user' ? messages.reader.editWord : messages.reader.defineWord}
            onPress={() => setOpenSheet('define')}
          />
        </SheetRows>
      </BottomSheet>
      {openSheet === 'deck' && entry && (
        <AddToDeckSheet entry={entry} onClosed={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'define' && (
        <DefineWordSheet
          suggestions={suggestUserWords(body, token, findWords)}
          onDefined={applyUserWord}
          onClosed={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
