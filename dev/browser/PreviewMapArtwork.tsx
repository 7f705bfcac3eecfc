import { type ReactElement, useId } from 'react';

import { useTheme } from '../../frontend/src/context/ThemeContext';

/** Roads and the river leave each edge of the tile where they enter the opposite edge. Units are km. */
const TILE_SIZE = 16;
const WORLD_SIZE = 1600;

const RIVER_PATH = 'M0 8C1.5 8 2 6.2 3.5 6.4S5 9 6.5 8.6 7.8 6.8 9 7.2 10 9.2 11.5 9 14 8 16 8';
const ROAD_PATHS = [
  'M0 5L4 4.8 7 5.6 11 5.9 16 5',
  'M0 11L4 11.8 8 10.4 12 10.8 16 11',
  'M6 0L5.4 4 5.7 7 6.4 11 6 16',
  'M10 0L9.4 4 9.8 7 9.1 11 10 16',
  'M2 0L2.6 6 1.8 11 2 16',
  'M13 0L12.6 6 13.4 11 13 16',
  'M7 5.6L7.7 8 8 10.4 7.6 14 6.1 14.6',
  'M2.3 2.4L5.5 3 9.5 2.6 12.8 3.4',
];
const PARK_PATHS = [
  'M6 6.1l1.1.1.2 1-1.2.3z',
  'M4 9.8l1.7-.1.2 1.1-1.5.6z',
  'M10.1 4.2l1.5-.2.4 1.3-1.8.2z',
  'M9.7 11.4l1.6-.1.4 1.3-1.7.4z',
  'M8 8.2l.8-.3.4 1.1-1 .4z',
  'M6.6 3.5l1.7-.2.2 1.1-1.5.3z',
  'M2.7 12.8l2.3-.2.3 1.8-2.4.3z',
  'M13.7 2l1.6.2-.1 2-1.7.2z',
];

/** An invented town that repeats in every direction, centred on the demo club. */
export function PreviewMapArtwork({ viewBox }: { viewBox: string }): ReactElement {
  const streetsId = useId();
  const townId = useId();
  const { colors, isDark } = useTheme();
  const palette = isDark
    ? { land: '#182336', road: '#33435c', water: '#1c3f73', park: '#164038' }
    : { land: '#e9eef4', road: colors.surface, water: '#b3d4f7', park: '#c7e9cd' };

  return (
    <svg
      aria-hidden
      viewBox={viewBox}
      style={{ position: 'absolute', width: '100%', height: '100%', background: palette.land }}
    >
      <pattern
        id={streetsId}
        width={0.9}
        height={0.7}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-14)"
      >
        <path d="M0 .1H.9M0 .42H.6M.2 0V.7M.6 0V.7" stroke={palette.road} strokeWidth={0.025} />
      </pattern>
      <pattern
        id={townId}
        x={TILE_SIZE / 2}
        y={TILE_SIZE / 2}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <g fill="none" strokeLinejoin="round" strokeLinecap="round">
          <path d={PARK_PATHS.join('')} fill={palette.park} stroke={palette.park} strokeWidth={0.2} />
          <path d={RIVER_PATH} stroke={palette.water} strokeWidth={0.38} />
          <path d={ROAD_PATHS.join('')} stroke={palette.road} strokeWidth={0.1} />
        </g>
      </pattern>
      {[streetsId, townId].map((patternId) => (
        <rect
          key={patternId}
          x={-WORLD_SIZE / 2}
          y={-WORLD_SIZE / 2}
          width={WORLD_SIZE}
          height={WORLD_SIZE}
          fill={`url(#${patternId})`}
        />
      ))}
    </svg>
  );
}
