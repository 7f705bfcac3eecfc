import type { ReactElement } from 'react';

import { Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';

const TILE_COUNT = 3;

export function StatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={325} />
      <Row gap={8}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Column key={index} isFlexible>
            <SkeletonBlock height={72} />
          </Column>
        ))}
      </Row>
      <SkeletonBlock height={180} />
    </Skeleton>
  );
}
