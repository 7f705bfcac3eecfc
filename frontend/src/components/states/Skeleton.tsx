import type { PropsWithChildren, ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/layout';
import { Column, Row } from '../Layout';
import { ListCard } from '../ListCard';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = RADII.card }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />;
}

/** Groups `SkeletonBlock`s in the shape of the content, and announces that it is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {children}
    </Column>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
          <SkeletonBlock width={40} height={40} />
          <Column gap={8} isFlexible>
            <SkeletonBlock width="60%" height={13} />
            <SkeletonBlock width="40%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

/** The shape of a hero card above a list. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={170} radius={RADII.hero} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
