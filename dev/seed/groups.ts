import type { CommandRequest } from '@crosscourt/domain';

import { DEMO_GROUP_ID, DEMO_PLAYER_IDS, type DemoPlayerId } from './demoClub';
import { createCommandStep, getDayTime, runCommandAs, type SeedStep } from './steps';

interface DemoGroup extends CommandRequest<'createGroup'> {
  ageDays: number;
  adminId: DemoPlayerId;
  memberIds: DemoPlayerId[];
}

const DEMO_GROUPS: DemoGroup[] = [
  {
    groupId: DEMO_GROUP_ID,
    name: 'Riverside Racket Club',
    sport: null,
    isListed: true,
    ageDays: 202,
    adminId: 'sofia',
    memberIds: DEMO_PLAYER_IDS.filter((playerId) => playerId !== 'sofia'),
  },
  {
    groupId: 'tuesday-padel',
    name: 'Tuesday Night Padel',
    sport: 'padel',
    isListed: false,
    ageDays: 150,
    adminId: 'maya',
    memberIds: ['kenji', 'priya', 'max', 'tom', 'noah'],
  },
  {
    groupId: 'mill-park',
    name: 'Mill Park Pickleball',
    sport: 'pickleball',
    isListed: true,
    ageDays: 120,
    adminId: 'ravi',
    memberIds: ['omar', 'priya', 'ben', 'sofia', 'maya'],
  },
  {
    groupId: 'glasshouse',
    name: 'Glasshouse Padel League',
    sport: 'padel',
    isListed: true,
    ageDays: 100,
    adminId: 'jonas',
    memberIds: ['lena', 'omar', 'diego', 'ana'],
  },
  {
    groupId: 'south-beach',
    name: 'South Beach Crew',
    sport: 'beach_tennis',
    isListed: true,
    ageDays: 80,
    adminId: 'ana',
    memberIds: ['diego', 'ines', 'zoe'],
  },
  {
    groupId: 'old-town',
    name: 'Old Town Lawn Tennis and Social Society',
    sport: 'tennis',
    isListed: true,
    ageDays: 20,
    adminId: 'max',
    memberIds: [],
  },
];

function createSingleGroupSteps({ ageDays, adminId, memberIds, ...group }: DemoGroup): SeedStep[] {
  const { groupId, isListed } = group;

  const joinSteps = memberIds.map((memberId, index): SeedStep => ({
    time: getDayTime(1 - ageDays, 9, index),
    async run(context) {
      if (isListed) return runCommandAs(context, memberId, 'joinGroup', { groupId });

      const code = await runCommandAs(context, adminId, 'getInviteCode', { groupId });
      return runCommandAs(context, memberId, 'acceptInvite', { code });
    },
  }));
  return [createCommandStep(getDayTime(-ageDays, 9), adminId, 'createGroup', group), ...joinSteps];
}

export function createGroupSteps(): SeedStep[] {
  return [
    ...DEMO_GROUPS.flatMap(createSingleGroupSteps),
    createCommandStep(getDayTime(-140, 20), 'maya', 'removeGroupMember', {
      groupId: 'tuesday-padel',
      userId: 'noah',
    }),
  ];
}
