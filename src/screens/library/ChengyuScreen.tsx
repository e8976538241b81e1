// One chengyu.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hanzi } from '../../components/Hanzi';
import { Pinyin } from '../../components/Pinyin';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { fitHanziSize } from '../../theme/typography';
import { ExampleGroup } from '../shared/components/ExampleBlock';
import { PlayButton } from '../shared/components/PlayButton';
import { AddToDeckButton } from './components/AddToDeckButton';
import { TextGroup } from './components/TextGroup';

export function ChengyuScreen({ navigation, route }: ScreenProps<'Chengyu'>): ReactElement | null {
  const { library, word, localize } = useMessages();
  const catalog = useAppSelector(state => state.content.catalog);
  const entry = catalog.getChengyuEntries().find(({ id }) => id === route.params.chengyuId);
  if (!entry) return null;
  return (
    <ScreenLayout
      title={library.segments.chengyu}
      onBack={navigation.goBack}
      footer={<AddToDeckButton wordId={entry.wordId} />}
    >
      <View className="flex-row items-center pl-4 pr-1.5">
        <View className="flex-1">
          <Hanzi size={fitHanziSize(entry.idiom, 40)} selectable>
            {entry.idiom}
          </Hanzi>
          <Pinyin pinyin={entry.pinyin} size={20} />
        </View>
        <PlayButton audioKey={entry.audioKey} label={word.play(entry.idiom)} />
      </View>
      <TextGroup label={library.literalMeaning} text={localize(entry.literalEn, entry.literalEs)} />
      <TextGroup
        label={library.figurativeMeaning}
        text={localize(entry.figurativeEn, entry.figurativeEs)}
      />
      <TextGroup label={library.story} text={localize(entry.storyEn, entry.storyEs)} />
      <ExampleGroup examples={catalog.getEntryExamples('chengyu', entry.id)} />
    </ScreenLayout>
  );
}
