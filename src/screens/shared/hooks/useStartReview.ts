// Starts a review session and opens its screen.
import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '../../../navigation/routes';
import { startReview } from '../../../store/commands/review';
import type { ReviewScope } from '../../../store/slices';
import { useRunCommand } from './useRunCommand';

export function useStartReview(): (scope: ReviewScope) => void {
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  // There is one session, so a Review screen that is already in the stack is reused.
  return scope =>
    runCommand(startReview(scope), () => navigation.navigate('Review', undefined, { pop: true }));
}
