// The app's line icons, drawn on a 24 by 24 grid.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18';

const ICON_PATHS = {
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2M8 3v4M16 3v4M9 13l2.2 2.2L15 11.2',
  book: 'M12 7C10 5 7 4.5 3 5v13c4-.5 7 0 9 2c2-2 5-2.5 9-2V5c-4-.5-7 0-9 2v13',
  cards: 'M6 10h12a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2M6.5 6.5h11M9 3h6',
  target: `${CIRCLE}M12 7.5a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9M12 12h.01`,
  sliders:
    'M4 7h8M18 7h2M15 4a3 3 0 1 0 0 6a3 3 0 1 0 0-6M4 17h2M12 17h8M9 14a3 3 0 1 0 0 6a3 3 0 1 0 0-6',
  back: 'M15 5l-7 7l7 7',
  forward: 'M9.5 6l6 6l-6 6',
  expand: 'M6 9.5l6 6l6-6',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  checkCircle: `${CIRCLE}M8.2 12.3l2.7 2.7l5-5.4`,
  warning: `${CIRCLE}M12 7.5v5.5M12 16.5h.01`,
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 1 0 0-13M15.5 15.5L20 20',
  star: 'M12 3.5l2.7 5.5l6 .9l-4.35 4.2l1 6L12 17.3l-5.35 2.8l1-6L3.3 9.9l6-.9z',
  speaker: 'M4 9.5v5h3l4.5 4v-13L7 9.5zM15.5 9a4.2 4.2 0 0 1 0 6M18.3 6.2a8.2 8.2 0 0 1 0 11.6',
  undo: 'M8.5 5L4 9.5L8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  more: 'M5 11.4a.6.6 0 1 0 .01 0M12 11.4a.6.6 0 1 0 .01 0M19 11.4a.6.6 0 1 0 .01 0',
  textSize: 'M2.5 19L8 5l5.5 14M4.5 14.5h7M21.5 13v6M18.5 13a3 3 0 1 0 0 6a3 3 0 1 0 0-6',
  clipboard:
    'M9 5H7a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V7a2 2 0 0 0-2-2h-2M9 3h6v4H9zM9 12h6M9 16h4',
  file: 'M13.5 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8.5zM13.5 3v5.5H19',
};

export type LineIconName = keyof typeof ICON_PATHS;

interface LineIconProps {
  name: LineIconName;
  size?: number;
  color?: ColorRole;
  fill?: ColorRole;
}

export function LineIcon({
  name,
  size = 24,
  color = 'inkFaint',
  fill,
}: LineIconProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={ICON_PATHS[name]}
        stroke={palette[color]}
        fill={fill ? palette[fill] : 'none'}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
