// The reminder's switch and time.
import { useState, type ReactElement } from 'react';

import { GroupLabel, Row } from '../../../components/Row';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { SwitchRow } from '../../../components/SwitchRow';
import { showToast } from '../../../components/ToastHost';
import { describeError } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { applyTimeOfDay } from '../../../lib/scheduling/reminders';
import { enableReminder } from '../../../store/commands/reminders';
import { updateSettings } from '../../../store/commands/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { useServices } from '../../shared/hooks/useServices';

export function ReminderGroup(): ReactElement {
  const messages = useMessages();
  const { settings: text, common, format } = messages;
  const { TimePicker, clock } = useServices();
  const dispatch = useAppDispatch();
  const runCommand = useRunCommand();
  const { reminderOn, reminderTime } = useAppSelector(selectSettings);
  const [isDenied, setIsDenied] = useState(false);
  const [isPickingTime, setIsPickingTime] = useState(false);

  function requestReminder(): void {
    dispatch(enableReminder()).then(
      isGranted => setIsDenied(!isGranted),
      (error: unknown) => showToast(describeError(error, messages, text.schedulingFailed)),
    );
  }

  function saveTime(time: string): void {
    setIsPickingTime(false);
    runCommand(updateSettings({ reminderTime: time }));
  }

  return (
    <>
      <GroupLabel>{text.reminderGroup}</GroupLabel>
      <SwitchRow
        title={text.reminder}
        subtitle={text.reminderHint}
        isOn={reminderOn}
        onChange={isOn =>
          isOn ? requestReminder() : runCommand(updateSettings({ reminderOn: false }))
        }
      />
      {isDenied && (
        <AnnouncedText color="alert" className="bg-alertWash px-4 py-3">
          {text.permissionDenied}
        </AnnouncedText>
      )}
      <Row
        title={text.reminderTime}
        value={format.formatTime(applyTimeOfDay(clock.getTime(), reminderTime))}
        onPress={() => setIsPickingTime(true)}
      />
      <TimePicker
        isVisible={isPickingTime}
        time={reminderTime}
        title={text.reminderTime}
        confirmLabel={common.save}
        cancelLabel={common.cancel}
        onConfirm={saveTime}
        onCancel={() => setIsPickingTime(false)}
      />
    </>
  );
}
