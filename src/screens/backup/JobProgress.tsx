// The content of a sheet while an export or an import runs.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from '../../components/Meter';
import { SheetHeading } from '../../components/SheetParts';

export function JobProgress({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  return (
    <>
      <SheetHeading title={title} />
      <View className="px-5 py-4">
        <Meter fraction={fraction} label={title} />
      </View>
    </>
  );
}
