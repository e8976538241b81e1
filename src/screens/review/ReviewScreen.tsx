// A review session: its current card, or its summary when no card is due.
import { useEffect, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useMessages } from '../../i18n/useMessages';
import { undoLastAnswer } from '../../store/commands/review';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWord } from '../../store/selectors/words';
import { reviewChanged } from '../../store/slices';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { ReviewQuestion } from './components/ReviewQuestion';
import { ReviewSummary } from './components/ReviewSummary';

export function ReviewScreen(): ReactElement | null {
  const messages = useMessages();
  const dispatch = useAppDispatch();
  const runCommand = useRunCommand();
  const session = useAppSelector(state => state.review);
  const currentId = session?.cursor.currentId;
  const word = useAppSelector(state =>
    currentId === undefined ? undefined : selectWord(state, currentId),
  );

  useEffect(() => {
    return () => {
      dispatch(reviewChanged(null));
    };
  }, [dispatch]);

  if (!session) return null;
  const undoButton = (
    <IconButton
      icon="undo"
      label={messages.review.undoLast}
      isDisabled={session.answers.length === 0}
      onPress={() => runCommand(undoLastAnswer())}
    />
  );
  if (!word) return <ReviewSummary session={session} undoButton={undoButton} />;
  // The key hides the answer again after each grade or undo, also when the same word comes back.
  return (
    <ReviewQuestion
      key={session.answers.length}
      session={session}
      word={word}
      undoButton={undoButton}
    />
  );
}
