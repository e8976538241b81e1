// One grammar point.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import { formatLevel } from '../../lib/content';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { ExampleGroup } from '../shared/components/ExampleBlock';

export function GrammarScreen({ navigation, route }: ScreenProps<'Grammar'>): ReactElement | null {
  const { library, localize } = useMessages();
  const catalog = useAppSelector(state => state.content.catalog);
  const point = catalog.getGrammarPoints().find(({ id }) => id === route.params.grammarId);
  if (!point) return null;
  return (
    <ScreenLayout title={library.segments.grammar} onBack={navigation.goBack}>
      <View className="items-start gap-3 px-4 pt-2">
        <Chip label={formatLevel(point.level)} />
        <StyledText role="heading" variant="headline">
          {localize(point.title, point.titleEs)}
        </StyledText>
        <View className="gap-2 self-stretch rounded-2xl bg-sunken p-4">
          <StyledText variant="label" color="inkFaint">
            {library.pattern}
          </StyledText>
          {localize(point.pattern, point.patternEs)
            .split(' / ')
            .map((pattern, index) => (
              <StyledText key={index} variant="strong">
                {pattern}
              </StyledText>
            ))}
        </View>
        <StyledText selectable>{localize(point.explanationEn, point.explanationEs)}</StyledText>
      </View>
      <ExampleGroup examples={catalog.getEntryExamples('grammar', point.id)} />
    </ScreenLayout>
  );
}
