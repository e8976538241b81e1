// A Chinese sentence with one word marked.
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { Hanzi } from '../../../components/Hanzi';
import type { SourceSentence } from '../../../lib/records';

export function MarkedSentence({
  sentence,
  className,
}: {
  sentence: SourceSentence;
  className?: string;
}): ReactElement {
  return (
    <Hanzi size={20} className={className}>
      {sentence.before}
      <Text className="bg-actionWash text-action">{sentence.word}</Text>
      {sentence.after}
    </Hanzi>
  );
}
