// An example sentence with its pinyin, translations and audio.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hanzi } from '../../../components/Hanzi';
import { Pinyin } from '../../../components/Pinyin';
import { GroupLabel } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Example } from '../../../lib/content';
import { getGlossLanguages } from '../../../lib/glosses';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { PlayButton } from './PlayButton';

export function ExampleBlock({ example }: { example: Example }): ReactElement {
  const messages = useMessages();
  const languages = getGlossLanguages(useAppSelector(selectSettings));
  return (
    <View className="flex-row rounded-2xl border border-rule p-1 pl-4">
      <View className="flex-1 gap-1 py-2">
        <Hanzi size={20} selectable>
          {example.zh}
        </Hanzi>
        <Pinyin pinyin={example.tokens} />
        {languages.map(language => (
          <StyledText key={language} color="inkSoft" accessibilityLanguage={language}>
            {example[language]}
          </StyledText>
        ))}
      </View>
      <PlayButton audioKey={example.audioKey} label={messages.word.playExample} />
    </View>
  );
}

export function ExampleGroup({ examples }: { examples: readonly Example[] }): ReactElement | null {
  const messages = useMessages();
  if (examples.length === 0) return null;
  return (
    <>
      <GroupLabel>{messages.word.examples}</GroupLabel>
      <View className="gap-3 px-4 pt-1">
        {examples.map(example => (
          <ExampleBlock key={example.id} example={example} />
        ))}
      </View>
    </>
  );
}
