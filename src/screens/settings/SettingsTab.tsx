// The settings, in labelled groups.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { version } from '../../../package.json';
import { OptionSheet } from '../../components/OptionSheet';
import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StepperRow } from '../../components/StepperRow';
import { StyledText } from '../../components/StyledText';
import { SwitchRow } from '../../components/SwitchRow';
import { LANGUAGE_NAMES } from '../../i18n/messages';
import { useMessages } from '../../i18n/useMessages';
import { LANGUAGES } from '../../lib/content';
import { RETENTION_RANGE } from '../../lib/limits';
import type { Settings } from '../../lib/records';
import type { StackNavigation } from '../../navigation/routes';
import { updateSettings } from '../../store/commands/settings';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/words';
import { DailyLimitRow } from '../shared/components/DailyLimitRow';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { DataGroup } from './components/DataGroup';
import { ReminderGroup } from './components/ReminderGroup';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, title: LANGUAGE_NAMES[value] }));
const RETENTION_PERCENT_RANGE = {
  min: Math.round(RETENTION_RANGE.min * 100),
  max: Math.round(RETENTION_RANGE.max * 100),
};

export function SettingsTab(): ReactElement {
  const { settings: text, common, licenses, format } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const settings = useAppSelector(selectSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const saveSettings = (fields: Partial<Settings>): void => runCommand(updateSettings(fields));

  return (
    <ScreenLayout isTab title={common.tabs.settings}>
      <GroupLabel>{text.languageGroup}</GroupLabel>
      <Row
        title={text.interfaceLanguage}
        value={LANGUAGE_NAMES[settings.uiLang]}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <SwitchRow
        title={text.showEnglish}
        isOn={settings.showEn}
        onChange={showEn => saveSettings({ showEn })}
      />
      <SwitchRow
        title={text.showSpanish}
        isOn={settings.showEs}
        onChange={showEs => saveSettings({ showEs })}
      />

      <GroupLabel>{text.reviewGroup}</GroupLabel>
      <DailyLimitRow />
      <StepperRow
        title={text.retention}
        subtitle={text.retentionHint}
        value={Math.round(settings.retention * 100)}
        range={RETENTION_PERCENT_RANGE}
        formatValue={format.formatPercent}
        onChange={percentage => saveSettings({ retention: percentage / 100 })}
      />
      <SwitchRow
        title={text.playOnReveal}
        isOn={settings.playOnReveal}
        onChange={playOnReveal => saveSettings({ playOnReveal })}
      />

      <ReminderGroup />
      <DataGroup />

      <GroupLabel>{text.aboutGroup}</GroupLabel>
      <Row title={licenses.title} onPress={() => navigation.navigate('Licenses')} />
      <StyledText
        variant="footnote"
        color="inkFaint"
        className="pb-2 pt-6 text-center"
      >{`Zilu 字路 ${version}`}</StyledText>

      {isChoosingLanguage && (
        <OptionSheet
          title={text.interfaceLanguage}
          options={LANGUAGE_OPTIONS}
          selectedValue={settings.uiLang}
          onSelect={uiLang => saveSettings({ uiLang })}
          onClosed={() => setIsChoosingLanguage(false)}
        />
      )}
    </ScreenLayout>
  );
}
