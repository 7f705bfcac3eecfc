import { formatRating, isProvisional, type SportRating } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';

export function RatingFigure({ sportRating }: { sportRating: SportRating }): ReactElement {
  return (
    <Column gap={0} align="flex-end">
      <AppText variant="figure">{formatRating(sportRating.rating)}</AppText>
      {isProvisional(sportRating) && (
        <AppText variant="footnote" color="textMuted">
          Provisional
        </AppText>
      )}
    </Column>
  );
}
