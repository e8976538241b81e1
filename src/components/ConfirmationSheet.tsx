// Asks the learner to confirm a destructive action.
import type { ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from './BottomSheet';
import { SheetButtons, SheetHeading } from './SheetParts';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after the sheet has closed. */
  onConfirm(): void;
}

function Confirmation({ title, message, onConfirm, ...labels }: ConfirmationProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <>
      <SheetHeading title={title} message={message} />
      <SheetButtons {...labels} isDestructive onConfirm={() => closeSheet(onConfirm)} />
    </>
  );
}

export function ConfirmationSheet({
  onClosed,
  ...props
}: ConfirmationProps & { onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={props.title} onClosed={onClosed}>
      <Confirmation {...props} />
    </BottomSheet>
  );
}
