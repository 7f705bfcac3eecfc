import { type Challenge, formatCount, getChallengeDeadline, getChallengeTeams } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionFooter } from './ActionFooter';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';
import { formatTimeLeft } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';
import { formatNextStep } from '../challenges/challengeText';
import { useRecordScore } from '../challenges/useRecordScore';

interface ChallengeProps {
  challenge: Challenge;
}

function AnswerButtons({ challenge: { id: challengeId, rules } }: ChallengeProps): ReactElement {
  const showSheet = useShowSheet();
  const acceptChallenge = useCommand('acceptChallenge', { successMessage: 'Challenge accepted' });
  const declineChallenge = useCommand('declineChallenge', { successMessage: 'Challenge declined' });

  const declineSheet = (
    <ConfirmSheet
      title="Decline this challenge?"
      message={
        rules.hasStrictForfeits
          ? `On this ladder, declining is a forfeit: they take your place and ${formatCount(rules.winPts, 'point')}.`
          : 'Nobody moves, and nobody gets points.'
      }
      confirmLabel="Decline challenge"
      onConfirm={() => declineChallenge.mutateAsync({ challengeId })}
    />
  );
  return (
    <>
      <Button isFlexible label="Decline" variant="secondary" onPress={() => showSheet(declineSheet)} />
      <Button
        isFlexible
        label="Accept"
        isBusy={acceptChallenge.isPending}
        onPress={() => acceptChallenge.mutate({ challengeId })}
      />
    </>
  );
}

function WithdrawButton({ challenge }: ChallengeProps): ReactElement {
  const showSheet = useShowSheet();
  const withdrawChallenge = useCommand('withdrawChallenge', { successMessage: 'Challenge withdrawn' });

  const withdrawSheet = (
    <ConfirmSheet
      title="Withdraw your challenge?"
      message="They’ll be told. Nobody gets points, and you can challenge again straight away."
      confirmLabel="Withdraw"
      onConfirm={() => withdrawChallenge.mutateAsync({ challengeId: challenge.id })}
    />
  );
  return (
    <Button
      isFlexible
      label="Withdraw challenge"
      variant="secondary"
      onPress={() => showSheet(withdrawSheet)}
    />
  );
}

function MatchButtons({ challenge }: ChallengeProps): ReactElement {
  const { id: challengeId, activityId } = challenge;
  const navigation = useNavigation();
  const recordScore = useRecordScore(challenge);
  const [opponentId] = getChallengeTeams(challenge, useUserId()).teamB;

  if (activityId !== null) {
    return (
      <Button
        isFlexible
        label="View result"
        onPress={() => navigation.navigate('ActivityDetail', { activityId })}
      />
    );
  }
  return (
    <>
      {opponentId !== undefined && (
        <Button
          isFlexible
          label="Agree a time"
          variant="secondary"
          onPress={() => navigation.navigate('Thread', { userId: opponentId, challengeId })}
        />
      )}
      <Button isFlexible label="Record score" onPress={recordScore} />
    </>
  );
}

/** The viewer's open challenge, with what they can do next. */
export function ChallengeFooter({ challenge }: ChallengeProps): ReactElement {
  const userId = useUserId();
  const now = useNow();
  const footerProps = {
    playerIds: getChallengeTeams(challenge, userId).teamB,
    detail: joinDetails(
      formatNextStep(challenge),
      challenge.activityId === null && formatTimeLeft(getChallengeDeadline(challenge), now),
    ),
  };

  if (challenge.state === 'accepted') {
    return (
      <ActionFooter {...footerProps} formatTitle={(name) => `Your match against ${name}`}>
        <MatchButtons challenge={challenge} />
      </ActionFooter>
    );
  }
  return challenge.challengedPlayerIds.includes(userId) ? (
    <ActionFooter {...footerProps} formatTitle={(name) => `${name} challenged you`}>
      <AnswerButtons challenge={challenge} />
    </ActionFooter>
  ) : (
    <ActionFooter {...footerProps} formatTitle={(name) => `Waiting for ${name}`}>
      <WithdrawButton challenge={challenge} />
    </ActionFooter>
  );
}
