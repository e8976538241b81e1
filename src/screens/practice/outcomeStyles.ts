// The wash, border and icon of a correct and of an incorrect answer.
import type { LineIconName } from '../../components/LineIcon';
import type { Outcome } from '../../lib/practice/round';
import type { ColorRole } from '../../theme/palette';

interface OutcomeStyle {
  surface: string;
  icon: LineIconName;
  color: ColorRole;
}

export const OUTCOME_STYLES: Record<Outcome, OutcomeStyle> = {
  correct: { surface: 'border-action bg-actionWash', icon: 'check', color: 'action' },
  incorrect: { surface: 'border-alert bg-alertWash', icon: 'close', color: 'alert' },
};
