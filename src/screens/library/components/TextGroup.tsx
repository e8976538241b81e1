// A labelled paragraph of a detail screen.
import type { ReactElement } from 'react';

import { GroupLabel } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';

export function TextGroup({
  label,
  text,
}: {
  label: string;
  text: string | undefined;
}): ReactElement | null {
  if (!text) return null;
  return (
    <>
      <GroupLabel>{label}</GroupLabel>
      <StyledText selectable className="px-4">
        {text}
      </StyledText>
    </>
  );
}
