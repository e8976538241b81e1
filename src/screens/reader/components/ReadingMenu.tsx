// The buttons of the reading view's top bar, and the sheets that they open.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useMessages } from '../../../i18n/useMessages';
import type { Reading } from '../../../lib/records';
import type { StackNavigation } from '../../../navigation/routes';
import { deleteReading } from '../../../store/commands/readings';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { DisplaySheet } from './DisplaySheet';
import { KnownLevelsSheet } from './KnownLevelsSheet';

export function ReadingMenu({
  reading,
  onMarkRestKnown,
}: {
  reading: Reading;
  onMarkRestKnown(): void;
}): ReactElement {
  const { reader, common } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const [openSheet, setOpenSheet] = useState<'display' | 'menu' | 'levels' | 'delete'>();
  const clearSheet = (): void => setOpenSheet(undefined);
  const menuItems = [
    { title: reader.markLevelsKnown, onPress: () => setOpenSheet('levels') },
    { title: reader.markRestKnown, onPress: onMarkRestKnown },
    {
      title: reader.editText,
      onPress: () => navigation.navigate('Editor', { readingId: reading.id }),
    },
    { title: reader.deleteText, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];
  return (
    <>
      <IconButton icon="textSize" label={reader.display} onPress={() => setOpenSheet('display')} />
      <IconButton icon="more" label={common.moreActions} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'display' && <DisplaySheet onClosed={clearSheet} />}
      {openSheet === 'menu' && (
        <MenuSheet title={reading.title} items={menuItems} onClosed={clearSheet} />
      )}
      {openSheet === 'levels' && <KnownLevelsSheet onClosed={clearSheet} />}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title={reader.deleteTitle}
          message={reader.deleteMessage}
          confirmLabel={common.delete}
          onConfirm={() => runCommand(deleteReading(reading.id), () => navigation.goBack())}
          onClosed={clearSheet}
        />
      )}
    </>
  );
}
