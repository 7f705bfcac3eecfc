import type { ReactElement } from 'react';

import { Card } from '../Card';
import { Row } from '../Layout';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

export function PostSkeleton({ postCount = 1 }: { postCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={40} height={40} />
            <SkeletonBlock width="45%" height={13} />
          </Row>
          <SkeletonBlock height={12} />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width="25%" height={18} />
        </Card>
      ))}
    </Skeleton>
  );
}
