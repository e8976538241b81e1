// The frame of an exercise: progress, a close button, the instruction and the content.
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ProgressTitle } from '../../../components/ProgressTitle';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { StyledText } from '../../../components/StyledText';

export type Progress = ComponentProps<typeof ProgressTitle>;

interface ExerciseLayoutProps {
  progress: Progress;
  instruction: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ExerciseLayout({
  progress,
  instruction,
  footer,
  children,
}: ExerciseLayoutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={<ProgressTitle {...progress} />}
      backIcon="close"
      onBack={navigation.goBack}
      footer={footer}
    >
      <DoubleTapGuard className="grow gap-3 px-4">
        <StyledText role="heading" variant="label" color="inkFaint" className="text-center">
          {instruction}
        </StyledText>
        {children}
      </DoubleTapGuard>
    </ScreenLayout>
  );
}
