// A sheet of actions. The chosen one runs after the sheet has closed.
import type { ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from './BottomSheet';
import { Row } from './Row';
import { SheetHeading, SheetRows } from './SheetParts';

interface MenuItem {
  title: string;
  isDestructive?: boolean;
  onPress(): void;
}

function MenuRow({ title, isDestructive, onPress }: MenuItem): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Row
      title={title}
      titleColor={isDestructive ? 'alert' : 'ink'}
      accessory={null}
      onPress={() => closeSheet(onPress)}
    />
  );
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClosed(): void;
}

export function MenuSheet({ title, items, onClosed }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet label={title} onClosed={onClosed}>
      <SheetHeading title={title} />
      <SheetRows>
        {items.map(item => (
          <MenuRow key={item.title} {...item} />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
