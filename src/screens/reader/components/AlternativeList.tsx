// The other readings, characters and overlapping words of a token. Choosing one corrects the text.
import { Fragment, useMemo, type ReactElement } from 'react';

import { GroupLabel } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { findAlternatives } from '../../../lib/reading/alternatives';
import type { LocatedToken } from '../../../lib/reading/sentences';
import type { Correction } from '../../../lib/records';
import { useAppSelector } from '../../../store/hooks';
import { selectWordFinder } from '../../../store/selectors/words';
import { WordRow } from '../../shared/components/WordRow';

interface AlternativeListProps {
  body: string;
  token: LocatedToken;
  onChoose(correction: Correction): void;
}

export function AlternativeList({
  body,
  token,
  onChoose,
}: AlternativeListProps): ReactElement | null {
  const { reader } = useMessages();
  const findWords = useAppSelector(selectWordFinder);
  const alternatives = useMemo(
    () => findAlternatives(body, token, findWords),
    [body, token, findWords],
  );
  const groups = [
    { title: reader.otherReadings, items: alternatives.readings },
    { title: reader.characters, items: alternatives.characters },
    { title: reader.overlappingWords, items: alternatives.overlappingWords },
  ].filter(group => group.items.length > 0);
  if (groups.length === 0) return null;

  return (
    <>
      {groups.map(({ title, items }, index) => (
        <Fragment key={title}>
          <GroupLabel>{title}</GroupLabel>
          {index === 0 && (
            <StyledText variant="footnote" color="inkFaint" className="px-4">
              {reader.correctionHint}
            </StyledText>
          )}
          {items.map(({ start, end, word }) => (
            <WordRow
              key={`${start}/${word.id}`}
              word={word}
              onPress={() => onChoose({ start, end, wordId: word.id })}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
