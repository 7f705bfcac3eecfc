import { getOrdinalSuffix } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../AppText';

/** A large position with a small suffix, for a `HeroCard`. */
export function OrdinalFigure({ position }: { position: number }): ReactElement {
  return (
    <AppText variant="figureDisplay" color="accent" maxFontSizeMultiplier={1}>
      {position}
      <AppText variant="figure" color="accent" maxFontSizeMultiplier={1} style={{ lineHeight: undefined }}>
        {getOrdinalSuffix(position)}
      </AppText>
    </AppText>
  );
}
