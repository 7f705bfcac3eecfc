import { type AppLink, MINUTE_MS } from '@crosscourt/domain';

import { DEMO_GROUP_ID, DEMO_PLAYER_IDS, type DemoPlayerId } from './demoClub';
import { buildMatchInput } from './matchInput';
import { createConfirmedMatchSteps } from './matchSteps';
import { createCommandStep, getDayTime, getHoursAgo, runCommandAs, type SeedStep } from './steps';
import type { ServerContext } from '../../backend/src/core/context';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;

interface DemoPost {
  postId: string;
  groupId?: string;
  hoursAgo: number;
  authorId: DemoPlayerId;
  text: string;
  links?: AppLink[];
  isPinned?: boolean;
  reactionUserIds: DemoPlayerId[];
  comments?: [authorId: DemoPlayerId, text: string][];
}

const DEMO_POSTS: DemoPost[] = [
  {
    postId: 'five-setter-report',
    hoursAgo: 150,
    authorId: 'max',
    text: 'Ravi talked me into best of five. Never again.',
    links: [{ type: 'match', id: 'five-setter' }],
    reactionUserIds: ['ravi'],
  },
  {
    postId: 'welcome-ravi',
    hoursAgo: 120,
    authorId: 'sofia',
    text: 'Ravi is running pickleball tasters for anyone curious, so say hello. And if you haven’t joined the ladder yet, now is the time.',
    links: [
      { type: 'profile', id: 'ravi' },
      { type: 'ladder', id: 'winter-ladder' },
      { type: 'group', id: DEMO_GROUP_ID },
    ],
    reactionUserIds: ['ravi', 'omar', 'zoe'],
  },
  {
    postId: 'padel-vacancy',
    hoursAgo: 100,
    authorId: 'kenji',
    text: 'We have room for one more on Tuesday nights. Message me for the code.',
    links: [{ type: 'group', id: 'tuesday-padel' }],
    reactionUserIds: [],
  },
  {
    postId: 'maya-match',
    hoursAgo: 50,
    authorId: 'maya',
    text: 'Best tennis I’ve played in months. Thanks for the game!',
    links: [{ type: 'match', id: 'tennis-3' }],
    reactionUserIds: ['priya', 'kenji', 'sofia', 'tom'],
    comments: [['kenji', 'Those lessons are paying off.']],
  },
  {
    postId: 'court-closure',
    hoursAgo: 40,
    authorId: 'sofia',
    text: 'Courts 1 and 2 are closed on Monday for resurfacing. Ladder matches move to courts 4 and 5.',
    isPinned: true,
    reactionUserIds: ['maya', 'jonas', 'lena', 'ben', 'ana'],
    comments: [
      ['tom', 'Will the floodlights on 4 be fixed by then?'],
      ['sofia', 'Yes, the electrician has been. They stay on until 22:00.'],
      ['max', 'I have court 5 at 18:00 and can swap if anyone needs it for a challenge.'],
      ['maya', 'Thanks for sorting it, Sofia.'],
    ],
  },
  {
    postId: 'mill-park-nets',
    groupId: 'mill-park',
    hoursAgo: 36,
    authorId: 'ravi',
    text: 'The council has put up new nets on all four courts.',
    reactionUserIds: ['omar', 'ben'],
  },
  {
    postId: 'padel-booking',
    groupId: 'tuesday-padel',
    hoursAgo: 20,
    authorId: 'kenji',
    text: 'Court booked for Tuesday at 19:00. My turn to bring the balls.',
    reactionUserIds: ['tom'],
  },
  {
    postId: 'cup-supporters',
    hoursAgo: 8,
    authorId: 'max',
    text: 'Come and cheer on the semi-finalists. I’m bringing cake.',
    links: [{ type: 'tournament', id: 'new-year-cup' }],
    reactionUserIds: ['noah', 'ines', 'diego'],
    comments: [['noah', 'You had me at cake.']],
  },
  {
    postId: 'lost-racket',
    hoursAgo: 3,
    authorId: 'ben',
    text: 'Someone left a blue racket bag by court 3. It’s behind the bar.',
    reactionUserIds: ['zoe'],
    comments: [['zoe', 'That’s mine, thank you!']],
  },
];

function createPostSteps(post: DemoPost): SeedStep[] {
  const { postId, groupId = DEMO_GROUP_ID, authorId } = post;
  const { text, links = [], isPinned = false, reactionUserIds, comments = [] } = post;
  const time = getHoursAgo(post.hoursAgo);

  return [
    createCommandStep(time, authorId, 'createPost', { postId, groupId, text, links, isPinned }),
    ...reactionUserIds.map((userId) =>
      createCommandStep(time + MINUTE_MS, userId, 'setPostReaction', { postId, hasReacted: true }),
    ),
    ...comments.map(([userId, commentText], index) =>
      createCommandStep(time + (index + 1) * COMMENT_INTERVAL_MS, userId, 'createComment', {
        commentId: `${postId}-${index}`,
        postId,
        text: commentText,
      }),
    ),
  ];
}

function createGuestWalkoverStep(): SeedStep {
  const input = buildMatchInput({
    activityId: 'guest-walkover',
    sport: 'beach_tennis',
    start: getDayTime(-10, 7),
    teamA: ['ana', 'ines'],
    teamB: [],
    score: '',
  });
  return createCommandStep(getDayTime(-10, 9), 'ana', 'saveActivity', {
    ...input,
    match: input.match && {
      ...input.match,
      guestsB: ['Carla Dias', 'Sam Lee'],
      completion: 'walkover',
      winner: 'A',
    },
  });
}

/** System posts have generated ids, so this step looks up the latest ones. */
async function reactToSystemPosts(context: ServerContext): Promise<void> {
  const latestPosts = await context.collections.posts
    .where('groupId', '==', DEMO_GROUP_ID)
    .orderBy('createdAt', 'desc')
    .limit(10)
    .get();
  const systemPosts = latestPosts.docs.filter((snapshot) => snapshot.data().event !== null);

  for (const [index, { id: postId }] of systemPosts.entries()) {
    for (const userId of DEMO_PLAYER_IDS.slice(index + 1, 7)) {
      await runCommandAs(context, userId, 'setPostReaction', { postId, hasReacted: true });
    }
  }
}

export function createFeedSteps(): SeedStep[] {
  return [
    ...createConfirmedMatchSteps({
      activityId: 'five-setter',
      start: getDayTime(-9, 7),
      teamA: ['max'],
      teamB: ['ravi'],
      score: '4-6 7-5 6-7 6-3 12-10',
    }),
    createGuestWalkoverStep(),
    ...DEMO_POSTS.flatMap(createPostSteps),
    { time: getHoursAgo(0.5), run: reactToSystemPosts },
  ];
}
