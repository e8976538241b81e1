// The three questions of the first launch.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ChoiceRow } from '../../components/ChoiceRow';
import { LANGUAGE_NAMES } from '../../i18n/messages';
import { useMessages } from '../../i18n/useMessages';
import { formatLevel, getLevelDeckId, HSK_LEVELS, LANGUAGES } from '../../lib/content';
import type { OnboardingChoices } from '../../store/commands/settings';
import { useAppSelector } from '../../store/hooks';
import { ImportSheet } from '../backup/ImportSheet';
import { useBackupImport } from '../backup/useBackupImport';
import { WelcomeStep } from './WelcomeStep';

export interface StepProps {
  choices: OnboardingChoices;
  onChange(fields: Partial<OnboardingChoices>): void;
  onBack(): void;
  onNext(): void;
}

export function LanguageStep({ choices, onChange, onNext }: StepProps): ReactElement {
  const { welcome } = useMessages();
  const backupImport = useBackupImport();
  const footer = (
    <>
      <ActionButton
        label={welcome.restoreBackup}
        appearance="text"
        isCompact
        onPress={backupImport.pickFile}
      />
      <ActionButton label={welcome.continueInLanguage} onPress={onNext} />
    </>
  );
  return (
    <WelcomeStep
      stepNumber={1}
      eyebrow={welcome.languageEyebrow}
      question={welcome.languageQuestion}
      footer={footer}
    >
      {LANGUAGES.map(language => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={choices.uiLang === language}
          onPress={() => onChange({ uiLang: language, glosses: language })}
        />
      ))}
      <ImportSheet {...backupImport} />
    </WelcomeStep>
  );
}

export function GlossStep({ choices, onChange, onBack, onNext }: StepProps): ReactElement {
  const { welcome } = useMessages();
  return (
    <WelcomeStep
      stepNumber={2}
      eyebrow={welcome.glossEyebrow}
      question={welcome.glossQuestion}
      onBack={onBack}
      footer={<ActionButton label={welcome.confirmGlosses[choices.glosses]} onPress={onNext} />}
    >
      {([...LANGUAGES, 'both'] as const).map(glosses => (
        <ChoiceRow
          key={glosses}
          title={welcome.glossChoices[glosses]}
          isSelected={choices.glosses === glosses}
          onPress={() => onChange({ glosses })}
        />
      ))}
    </WelcomeStep>
  );
}

export function LevelStep({ choices, onChange, onBack, onNext }: StepProps): ReactElement {
  const { welcome, common } = useMessages();
  const catalog = useAppSelector(state => state.content.catalog);
  const { level, marksLowerLevelsKnown } = choices;
  const footer = (
    <>
      {level !== undefined && level !== 1 && (
        <View className="-mx-5 mb-2 bg-sunken px-1">
          <ChoiceRow
            role="checkbox"
            title={welcome.markLowerLevels}
            isSelected={marksLowerLevelsKnown}
            onPress={() => onChange({ marksLowerLevelsKnown: !marksLowerLevelsKnown })}
          />
        </View>
      )}
      <ActionButton
        label={level ? welcome.startWith(formatLevel(level)) : welcome.startWithoutLevel}
        onPress={onNext}
      />
    </>
  );
  return (
    <WelcomeStep
      stepNumber={3}
      eyebrow={welcome.levelEyebrow}
      question={welcome.levelQuestion}
      onBack={onBack}
      footer={footer}
    >
      {[...HSK_LEVELS, undefined].map(option => (
        <ChoiceRow
          key={option ?? 'none'}
          title={option ? formatLevel(option) : welcome.noLevel}
          value={
            option && common.wordCount(catalog.getDeck(getLevelDeckId(option))?.cardCount ?? 0)
          }
          isSelected={level === option}
          onPress={() => onChange({ level: option })}
        />
      ))}
    </WelcomeStep>
  );
}
