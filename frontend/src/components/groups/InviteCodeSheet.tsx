import { formatInviteCode, formatLinkUrl, type Group, type Sport } from '@crosscourt/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { InviteCodeCard } from './InviteCodeCard';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';
import { useInviteCode, useReplaceInviteCode } from '../../hooks/invites';
import { RADII } from '../../theme/layout';
import { showErrorToast, showToast } from '../../utils/feedback';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Sheet } from '../sheets/Sheet';
import { useShowSheet } from '../sheets/SheetHost';
import { QueryPlaceholder } from '../states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

interface InviteCodeSheetProps {
  /** Null for the viewer's personal code. */
  groupId: string | null;
  title: string;
  explanation: string;
  /** Precedes the link in a shared message. */
  invitationText: string;
  ownerName: string;
  sport: Sport;
  canReplace: boolean;
}

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={315} radius={RADII.hero} />
    <SkeletonBlock height={52} radius={RADII.button} />
    <SkeletonBlock height={52} radius={RADII.button} />
  </Skeleton>
);

function InviteCodeDetails({
  groupId,
  invitationText,
  ownerName,
  sport,
  canReplace,
  code,
}: InviteCodeSheetProps & { code: string }): ReactElement {
  const { linkBaseUrl, sharing } = useServices();
  const showSheet = useShowSheet();
  const replaceCode = useReplaceInviteCode(groupId);
  const url = formatLinkUrl({ type: 'invite', id: code }, linkBaseUrl);

  function shareInvite(): void {
    sharing
      .shareText(`${invitationText}: ${url}\nOr enter the code ${formatInviteCode(code)} in the app.`)
      .catch(showErrorToast);
  }

  function copyLink(): void {
    setStringAsync(url).then(() => showToast('success', 'Link copied'), showErrorToast);
  }

  function confirmReplacement(): void {
    showSheet(
      <ConfirmSheet
        title="Replace this code?"
        message="The current code, link and QR code will stop working. Nobody who has already used them is affected."
        confirmLabel="Replace code"
        onConfirm={replaceCode}
      />,
    );
  }

  return (
    <>
      <InviteCodeCard ownerName={ownerName} sport={sport} code={code} url={url} />
      <Button label="Share invite" icon="share-outline" onPress={shareInvite} />
      <Row>
        <Button isFlexible label="Copy link" icon="link" variant="secondary" onPress={copyLink} />
        {canReplace && (
          <Button
            isFlexible
            label="New code"
            icon="refresh"
            variant="secondary"
            onPress={confirmReplacement}
          />
        )}
      </Row>
    </>
  );
}

function InviteCodeSheet(props: InviteCodeSheetProps): ReactElement {
  const codeQuery = useInviteCode(props.groupId);

  return (
    <Sheet title={props.title}>
      <AppText color="textMuted">{props.explanation}</AppText>
      {codeQuery.data === undefined ? (
        <QueryPlaceholder query={codeQuery} skeleton={SKELETON} />
      ) : (
        <InviteCodeDetails {...props} code={codeQuery.data} />
      )}
    </Sheet>
  );
}

export function GroupInviteSheet({ group, isAdmin }: { group: Group; isAdmin: boolean }): ReactElement {
  return (
    <InviteCodeSheet
      groupId={group.id}
      title="Invite players"
      explanation="Anyone who scans this with their camera, or types the code, can join."
      invitationText={`Join ${group.name} on Crosscourt`}
      ownerName={group.name}
      sport={group.sport ?? 'tennis'}
      canReplace={isAdmin}
    />
  );
}

export function PersonalInviteSheet(): ReactElement {
  const { name, sports } = useViewer();

  return (
    <InviteCodeSheet
      canReplace
      groupId={null}
      title="Your code"
      explanation="Anyone who scans this with their camera, or types the code, can add you at once."
      invitationText="Add me on Crosscourt"
      ownerName={name}
      sport={sports[0] ?? 'tennis'}
    />
  );
}
