// A word's spelling and pinyin over one gloss line, which is enough to tell readings apart.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Hanzi } from '../../../components/Hanzi';
import { Pinyin } from '../../../components/Pinyin';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { getGlossLines, type GlossLine } from '../../../lib/glosses';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';

interface EntrySummaryProps {
  hanzi: string;
  /** Numbered. */
  pinyin: string;
  gloss?: string;
  chipLabel?: string;
}

export function EntrySummary({ hanzi, pinyin, gloss, chipLabel }: EntrySummaryProps): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Hanzi numberOfLines={2}>{hanzi}</Hanzi>
        <Pinyin pinyin={pinyin} />
        {chipLabel !== undefined && <Chip label={chipLabel} />}
      </View>
      <StyledText color="inkSoft" numberOfLines={2}>
        {gloss}
      </StyledText>
    </>
  );
}

export function WordSummary({ word }: { word: Word }): ReactElement {
  const { fallbackLabels } = useMessages().word;
  const line: GlossLine | undefined = getGlossLines(word, useAppSelector(selectSettings))[0];
  return (
    <EntrySummary
      hanzi={word.hanzi}
      pinyin={word.pinyin}
      gloss={line?.glosses.join('; ')}
      chipLabel={line?.isFallback ? fallbackLabels[line.language] : undefined}
    />
  );
}
