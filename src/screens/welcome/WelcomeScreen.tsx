// The first launch. Nothing is stored until the last step is confirmed.
import { useState, type ReactElement } from 'react';

import { getSystemLanguage } from '../../i18n/format';
import { LanguageContext } from '../../i18n/useMessages';
import { completeOnboarding, type OnboardingChoices } from '../../store/commands/settings';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { GlossStep, LanguageStep, LevelStep } from './steps';

const STEPS = [LanguageStep, GlossStep, LevelStep];

function createDefaultChoices(): OnboardingChoices {
  const language = getSystemLanguage();
  return { uiLang: language, glosses: language, level: 1, marksLowerLevelsKnown: false };
}

export function WelcomeScreen(): ReactElement {
  const runCommand = useRunCommand();
  const [choices, setChoices] = useState(createDefaultChoices);
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function confirmStep(): void {
    if (stepIndex + 1 < STEPS.length) setStepIndex(stepIndex + 1);
    else runCommand(completeOnboarding(choices));
  }

  return (
    <LanguageContext value={choices.uiLang}>
      <Step
        choices={choices}
        onChange={fields => setChoices({ ...choices, ...fields })}
        onBack={() => setStepIndex(stepIndex - 1)}
        onNext={confirmStep}
      />
    </LanguageContext>
  );
}
