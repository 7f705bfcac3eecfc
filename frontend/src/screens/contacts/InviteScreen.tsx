import type { ReactElement } from 'react';

import { GroupInvite } from './GroupInvite';
import { PlayerInvite } from './PlayerInvite';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { useInvitePreview } from '../../hooks/invites';
import type { RootScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../utils/errorMessages';

export function InviteScreen({ route, navigation }: RootScreenProps<'Invite'>): ReactElement {
  const { code } = route.params;
  const previewQuery = useInvitePreview(code);
  const errorCode = getErrorCode(previewQuery.error);

  return (
    <Screen>
      <ScreenHeader title="Invite" />
      {errorCode === 'wrong_invite_code' || errorCode === 'invalid_input' ? (
        <ScrollContent>
          <EmptyState
            icon="unlink"
            title="No longer available"
            message="This invite has been replaced, or the link is incomplete. Ask for a new one."
          >
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <QueryBoundary query={previewQuery} skeleton={<DetailSkeleton />}>
          {(preview) =>
            preview.type === 'group' ? (
              <GroupInvite code={code} group={preview.group} />
            ) : (
              <PlayerInvite code={code} userId={preview.userId} />
            )
          }
        </QueryBoundary>
      )}
    </Screen>
  );
}
