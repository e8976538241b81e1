// Changes the daily limit of new cards, in steps or by typing it.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { SheetButtons } from '../../../components/SheetParts';
import { StepperRow } from '../../../components/StepperRow';
import { TextField } from '../../../components/TextField';
import { useMessages } from '../../../i18n/useMessages';
import { DAILY_NEW_RANGE } from '../../../lib/limits';
import { updateSettings } from '../../../store/commands/settings';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { useRunCommand } from '../hooks/useRunCommand';

const STEP = 5;

function DailyLimitForm({ initialValue }: { initialValue: number }): ReactElement {
  const { settings, common } = useMessages();
  const closeSheet = useCloseSheet();
  const runCommand = useRunCommand();
  const [text, setText] = useState(String(initialValue));
  const { min, max } = DAILY_NEW_RANGE;
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;

  function saveLimit(): void {
    if (isValid) runCommand(updateSettings({ dailyNew: Number(text) }), () => closeSheet());
  }

  return (
    <>
      <View className="px-5">
        <TextField
          label={settings.dailyNew}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveLimit}
          error={isValid ? undefined : settings.numberRange(min, max)}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
        />
      </View>
      <SheetButtons confirmLabel={common.save} isDisabled={!isValid} onConfirm={saveLimit} />
    </>
  );
}

export function DailyLimitRow(): ReactElement {
  const { settings } = useMessages();
  const runCommand = useRunCommand();
  const { dailyNew } = useAppSelector(selectSettings);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <StepperRow
        title={settings.dailyNew}
        value={dailyNew}
        range={DAILY_NEW_RANGE}
        step={STEP}
        onChange={value => runCommand(updateSettings({ dailyNew: value }))}
        onEdit={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet label={settings.dailyNew} onClosed={() => setIsEditing(false)}>
          <DailyLimitForm initialValue={dailyNew} />
        </BottomSheet>
      )}
    </>
  );
}
