import type { PropsWithChildren, ReactElement } from 'react';

import { BareScreen } from '../components/screen/Screen';
import { TabHeader } from '../components/screen/ScreenHeader';
import { ScrollContent } from '../components/screen/ScrollContent';
import { QueryPlaceholder } from '../components/states/QueryBoundary';
import { DetailSkeleton } from '../components/states/Skeleton';
import { useUserId } from '../context/AccountContext';
import { ViewerContext } from '../context/ViewerContext';
import { useLiveUser } from '../hooks/users';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';

/** Shows Onboarding until the account has a profile, and `children` from then on. */
export function ProfileGate({ children }: PropsWithChildren): ReactElement {
  const profileQuery = useLiveUser(useUserId());

  if (profileQuery.data) return <ViewerContext value={profileQuery.data}>{children}</ViewerContext>;
  if (profileQuery.data === null) return <OnboardingScreen />;

  return (
    <BareScreen>
      <TabHeader title="Crosscourt" />
      <ScrollContent>
        <QueryPlaceholder query={profileQuery} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </BareScreen>
  );
}
