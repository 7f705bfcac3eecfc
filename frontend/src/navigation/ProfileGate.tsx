import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { BareScreen } from '../components/screen/Screen';
import { TabHeader } from '../components/screen/ScreenHeader';
import { ScrollContent } from '../components/screen/ScrollContent';
import { QueryPlaceholder } from '../components/states/QueryBoundary';
import { DetailSkeleton } from '../components/states/Skeleton';
import { useUserId } from '../context/AccountContext';
import { ViewerContext } from '../context/ViewerContext';
import { useForgetDeletedAccount } from '../hooks/account';
import { useLiveUser } from '../hooks/users';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';

/** Shows Onboarding until the account has a profile, and `children` from then on. */
export function ProfileGate({ children }: PropsWithChildren): ReactElement {
  const profileQuery = useLiveUser(useUserId());
  const forgetDeletedAccount = useForgetDeletedAccount();
  const [hasHadProfile, setHasHadProfile] = useState(false);
  if (profileQuery.data && !hasHadProfile) setHasHadProfile(true);

  // Only account deletion, on this phone or another, removes a profile.
  const isDeleted = hasHadProfile && profileQuery.data === null;
  useEffect(() => {
    if (isDeleted) forgetDeletedAccount();
  }, [isDeleted, forgetDeletedAccount]);

  if (profileQuery.data) return <ViewerContext value={profileQuery.data}>{children}</ViewerContext>;
  if (profileQuery.data === null && !isDeleted) return <OnboardingScreen />;

  return (
    <BareScreen>
      <TabHeader title="Crosscourt" />
      <ScrollContent>
        <QueryPlaceholder query={profileQuery} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </BareScreen>
  );
}
