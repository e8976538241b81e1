// The reading view's pinyin and text size settings.
import type { ReactElement } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { GroupLabel } from '../../../components/Row';
import { SheetHeading, SheetRows } from '../../../components/SheetParts';
import { StepperRow } from '../../../components/StepperRow';
import { useMessages } from '../../../i18n/useMessages';
import { READER_FONT_SIZE_RANGE } from '../../../lib/limits';
import { READER_PINYIN_MODES } from '../../../lib/records';
import { updateSettings } from '../../../store/commands/settings';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

export function DisplaySheet({ onClosed }: { onClosed(): void }): ReactElement {
  const { reader } = useMessages();
  const runCommand = useRunCommand();
  const settings = useAppSelector(selectSettings);
  return (
    <BottomSheet label={reader.display} onClosed={onClosed}>
      <SheetHeading title={reader.display} />
      <SheetRows>
        <StepperRow
          title={reader.textSize}
          value={settings.readerFontSize}
          range={READER_FONT_SIZE_RANGE}
          step={2}
          onChange={readerFontSize => runCommand(updateSettings({ readerFontSize }))}
        />
        <GroupLabel>{reader.pinyinAbove}</GroupLabel>
        {READER_PINYIN_MODES.map(mode => (
          <ChoiceRow
            key={mode}
            title={reader.pinyinModes[mode]}
            isSelected={settings.readerPinyin === mode}
            onPress={() => runCommand(updateSettings({ readerPinyin: mode }))}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
