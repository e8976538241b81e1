// A saved text in a list, with its date and its current comprehension.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { Row } from '../../../components/Row';
import { describePercentage } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import type { Reading } from '../../../lib/records';
import type { StackNavigation } from '../../../navigation/routes';
import { loadWordCounts } from '../../../store/commands/readings';
import { useAppDispatch } from '../../../store/hooks';
import { selectComprehension } from '../../../store/selectors/readings';
import { useFocusedState } from '../hooks/useFocusedState';

export function ReadingRow({ reading }: { reading: Reading }): ReactElement {
  const messages = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const wordCounts = useMemo(() => dispatch(loadWordCounts(reading.id)), [dispatch, reading]);
  const comprehension = selectComprehension(useFocusedState(), wordCounts);
  return (
    <Row
      title={reading.title}
      subtitle={messages.format.formatDate(Date.parse(reading.createdAt))}
      value={describePercentage(comprehension, messages)}
      onPress={() => navigation.navigate('Reading', { readingId: reading.id })}
    />
  );
}
