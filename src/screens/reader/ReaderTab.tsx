// The list of saved texts.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import type { StackNavigation } from '../../navigation/routes';
import { saveReading } from '../../store/commands/readings';
import { selectReadings } from '../../store/selectors/readings';
import { ReadingRow } from '../shared/components/ReadingRow';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { STARTER_TEXT } from './starterText';

export function ReaderTab(): ReactElement {
  const { reader, common } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const readings = selectReadings(useFocusedState());
  const newTextButton = (
    <ActionButton
      label={reader.newText}
      icon="plus"
      onPress={() => navigation.navigate('Editor', {})}
    />
  );

  function openStarterText(): void {
    runCommand(saveReading(STARTER_TEXT), readingId =>
      navigation.navigate('Reading', { readingId }),
    );
  }

  if (readings.length === 0) {
    return (
      <ScreenLayout isTab title={common.tabs.reader}>
        <EmptyState icon="book" title={reader.emptyTitle} message={reader.emptyMessage}>
          {newTextButton}
          <ActionButton
            label={reader.tryStarterText}
            appearance="neutral"
            onPress={openStarterText}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout isTab title={common.tabs.reader} footer={newTextButton} isScrollable={false}>
      <FlatList
        data={readings}
        renderItem={({ item }) => <ReadingRow reading={item} />}
        windowSize={5}
      />
    </ScreenLayout>
  );
}
