import type { AppLink } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkCard } from './LinkCard';

/** A `LinkCard` that cannot be pressed, for showing what is about to be shared. */
export function LinkPreview({ link }: { link: AppLink }): ReactElement {
  return (
    <View accessible style={{ pointerEvents: 'none' }}>
      <LinkCard link={link} />
    </View>
  );
}
