import type { ReactElement } from 'react';

import { PostSummaryRow } from './PostSummaryRow';
import { useLatestPosts } from '../../hooks/feed';
import { ExpandableSection } from '../ExpandableSection';
import { Section } from '../Section';
import { QueryPlaceholder } from '../states/QueryBoundary';
import { ListSkeleton } from '../states/Skeleton';

const SECTION_LABEL = 'From your groups';

/** The latest post of each of the viewer's groups. */
export function LatestPostsSection(): ReactElement {
  const postsQuery = useLatestPosts();

  if (postsQuery.data === undefined) {
    return (
      <Section label={SECTION_LABEL}>
        <QueryPlaceholder query={postsQuery} skeleton={<ListSkeleton rowCount={1} />} />
      </Section>
    );
  }
  const rows = postsQuery.data.map((post) => <PostSummaryRow key={post.id} post={post} />);
  return <ExpandableSection label={SECTION_LABEL} rows={rows} />;
}
