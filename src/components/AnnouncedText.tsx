// Text that a screen reader speaks when it appears. On a phone, the alert role alone does not do so.
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ColorRole } from '../theme/palette';
import { StyledText } from './StyledText';

interface AnnouncedTextProps {
  color?: ColorRole;
  className?: string;
  children: string;
}

export function AnnouncedText({ children, ...props }: AnnouncedTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <StyledText role="alert" {...props}>
      {children}
    </StyledText>
  );
}
