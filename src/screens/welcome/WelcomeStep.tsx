// The frame of one question of the first launch.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';

const STEP_COUNT = 3;

interface WelcomeStepProps {
  stepNumber: number;
  eyebrow: string;
  question: string;
  onBack?(): void;
  footer: ReactNode;
  children: ReactNode;
}

export function WelcomeStep({
  stepNumber,
  eyebrow,
  question,
  onBack,
  footer,
  children,
}: WelcomeStepProps): ReactElement {
  const { welcome } = useMessages();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== undefined;
    });
    return () => subscription.remove();
  }, [onBack]);

  const stepLabel = (
    <StyledText variant="label" color="inkFaint" className="pr-3.5 text-right">
      {welcome.step(stepNumber, STEP_COUNT)}
    </StyledText>
  );
  return (
    <ScreenLayout
      title={stepLabel}
      onBack={onBack}
      footer={<View className="gap-1 px-1">{footer}</View>}
    >
      <View className="gap-2 px-5 pb-6 pt-4">
        <StyledText variant="label" color="action">
          {eyebrow}
        </StyledText>
        <StyledText role="heading" variant="headline">
          {question}
        </StyledText>
        <StyledText color="inkFaint">{welcome.changeLater}</StyledText>
      </View>
      <View className="px-1">{children}</View>
    </ScreenLayout>
  );
}
