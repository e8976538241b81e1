// One card of a review: the prompt, then the answer and the grades.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Hanzi } from '../../../components/Hanzi';
import { ProgressTitle } from '../../../components/ProgressTitle';
import { Reveal } from '../../../components/Reveal';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { countRemainingCards } from '../../../lib/scheduling/cursor';
import { gradeCurrentCard, markCurrentCardKnown } from '../../../store/commands/review';
import { useAppSelector } from '../../../store/hooks';
import type { ReviewSession } from '../../../store/slices';
import { fitHanziSize } from '../../../theme/typography';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { usePlayClip } from '../../shared/hooks/usePlayClip';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { CardAnswer } from './CardAnswer';
import { GradeButtons } from './GradeButtons';
import { HomographHint } from './HomographHint';

interface ReviewQuestionProps {
  session: ReviewSession;
  word: Word;
  undoButton: ReactNode;
}

export function ReviewQuestion({ session, word, undoButton }: ReviewQuestionProps): ReactElement {
  const { review } = useMessages();
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const playClip = usePlayClip();
  const now = useCurrentTime();
  const { cards, settings } = useAppSelector(state => state.userData);
  const [isRevealed, setIsRevealed] = useState(false);
  const { cursor, answers } = session;

  function revealAnswer(): void {
    setIsRevealed(true);
    if (settings.playOnReveal && word.audioKey) playClip(word.audioKey);
  }

  const footer = (
    <DoubleTapGuard className="gap-1">
      <ActionButton
        label={review.alreadyKnown}
        appearance="text"
        isCompact
        onPress={() => runCommand(markCurrentCardKnown(cursor))}
      />
      {isRevealed ? (
        <DoubleTapGuard>
          <GradeButtons
            wordId={word.id}
            now={now}
            onGrade={rating => runCommand(gradeCurrentCard(cursor, rating))}
          />
        </DoubleTapGuard>
      ) : (
        <ActionButton label={review.showAnswer} onPress={revealAnswer} className="min-h-14" />
      )}
    </DoubleTapGuard>
  );
  const prompt = (
    <Hanzi
      testID="review-prompt"
      size={fitHanziSize(word.hanzi, 64)}

      className="text-center"
    >
      {word.hanzi}
    </Hanzi>
  );
  return (
    <ScreenLayout
      title={
        <ProgressTitle
          completedCount={answers.length}
          totalCount={answers.length + countRemainingCards(cursor, cards, now)}
        />
      }
      backIcon="close"
      onBack={navigation.goBack}
      actions={undoButton}
      footer={footer}
    >
      {isRevealed ? (
        <View className="grow justify-center px-4">
          {prompt}
          <Reveal>
            <CardAnswer word={word} />
          </Reveal>
        </View>
      ) : (
        <Pressable
          role="button"
          accessibilityHint={review.showAnswer}
          onPress={revealAnswer}
          className="grow justify-center gap-3 px-4"
        >
          {prompt}
          <HomographHint word={word} />
        </Pressable>
      )}
    </ScreenLayout>
  );
}
