// The two kinds of tile in a set of matching pairs.
import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { Hanzi } from '../../../components/Hanzi';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { formatSenses, type Pair } from '../../../lib/practice/pairs';
import type { TileState } from '../../../lib/practice/round';
import { Tile } from './Tile';

export interface PairTileProps {
  pair: Pair;
  state: TileState;
  onPress(): void;
}

export function HanziTile({
  pair,
  fontSize,
  ...props
}: PairTileProps & { fontSize: number }): ReactElement {
  return (
    <Tile
      {...props}
      role="checkbox"
      label={pair.word.hanzi}
      labelLanguage="zh-CN"
      className="w-2/5"
    >
      <Hanzi size={fontSize} className="max-w-full text-center">
        {pair.word.hanzi}
      </Hanzi>
    </Tile>
  );
}

export function GlossTile({ pair, ...props }: PairTileProps): ReactElement {
  const fallbackLabel = useMessages().word.fallbackLabels[pair.language];
  const text = formatSenses(pair.senses);
  return (
    <Tile
      {...props}
      role="checkbox"
      label={pair.isFallback ? `${text}, ${fallbackLabel}` : text}
      labelLanguage={pair.language}
      className="flex-1"
    >
      <StyledText className="max-w-full px-1.5 py-1 text-center">{text}</StyledText>
      {pair.isFallback && <Chip label={fallbackLabel} />}
    </Tile>
  );
}
