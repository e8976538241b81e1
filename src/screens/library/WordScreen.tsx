// Everything about one word.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import type { ScreenProps } from '../../navigation/routes';
import { selectDecksOfWord } from '../../store/selectors/decks';
import { selectCard, selectWord } from '../../store/selectors/words';
import { CardAnnotations } from '../shared/components/CardAnnotations';
import { ChengyuLink } from '../shared/components/ChengyuLink';
import { ExampleGroup } from '../shared/components/ExampleBlock';
import { StarButton } from '../shared/components/StarButton';
import { WordHeading } from '../shared/components/WordHeading';
import { getDeckName } from '../shared/deckName';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { AddToDeckButton } from './components/AddToDeckButton';
import { StudyGroup } from './components/StudyGroup';
import { TextGroup } from './components/TextGroup';

export function WordScreen({ navigation, route }: ScreenProps<'Word'>): ReactElement | null {
  const messages = useMessages();
  const state = useFocusedState();
  const word = selectWord(state, route.params.wordId);
  if (!word) return null;

  const { catalog } = state.content;
  const decks = selectDecksOfWord(state, word.id);
  const categoryNames = catalog
    .getCategories()
    .filter(category => word.categories.includes(category.id))
    .map(category => messages.localize(category.nameEn, category.nameEs));
  return (
    <ScreenLayout
      title={messages.word.title}
      onBack={navigation.goBack}
      actions={<StarButton word={word} />}
      footer={<AddToDeckButton wordId={word.id} />}
    >
      <View className="gap-4 px-4">
        <WordHeading word={word} />
        <CardAnnotations card={selectCard(state, word.id)} />
      </View>
      <ChengyuLink word={word} />
      <ExampleGroup examples={catalog.getWordExamples(word)} />
      <TextGroup label={messages.word.traditional} text={word.traditional} />
      <TextGroup
        label={messages.word.partOfSpeech}
        text={word.partsOfSpeech?.map(part => messages.word.partsOfSpeech[part]).join(', ')}
      />
      <TextGroup label={messages.word.categories} text={categoryNames.join(' · ')} />
      <TextGroup
        label={messages.word.dictionarySenses}
        text={word.dictionarySenses?.map((sense, index) => `${index + 1}. ${sense}`).join('\n')}
      />
      <StudyGroup wordId={word.id} />
      {decks.length > 0 && <GroupLabel>{messages.decks.title}</GroupLabel>}
      {decks.map(deck => (
        <Row
          key={deck.id}
          title={getDeckName(deck, messages)}
          onPress={() => navigation.push('Deck', { deckId: deck.id })}
        />
      ))}
    </ScreenLayout>
  );
}
