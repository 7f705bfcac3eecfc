import type { User } from '@crosscourt/domain';

import { createRequiredContext } from './createRequiredContext';

/** The signed-in player's live profile, available on every screen after Onboarding. */
export const [ViewerContext, useViewer] = createRequiredContext<User>('ViewerContext');
