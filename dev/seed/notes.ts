import { type Instant, type NoteContent, noteContentSchema } from '@crosscourt/domain';

import { getDayTime, type SeedStep } from './steps';

/** The app writes notes to Firestore itself, so there is no command to replay. */
function createNoteStep(id: string, time: Instant, fields: Partial<NoteContent>): SeedStep {
  const content = noteContentSchema.parse({ tags: [], playerId: null, activityId: null, ...fields });
  return {
    time,
    run: ({ collections }) =>
      collections
        .getNotes('maya')
        .doc(id)
        .set({ ...content, id, ownerId: 'maya', updatedAt: time }),
  };
}

export function createNoteSteps(): SeedStep[] {
  return [
    createNoteStep('note-diego-serve', getDayTime(-74, 18), {
      title: 'Serve patterns',
      body: 'Serves wide on big points. Start a step across on break points. His second serve sits up.',
      tags: ['serve', 'return'],
      playerId: 'diego',
    }),
    createNoteStep('note-max', getDayTime(-48, 18), {
      title: 'Left-hander who loves the net',
      body: 'Lob early to push her back. She follows every slice in, and closes very tight.',
      tags: ['tactics'],
      playerId: 'max',
    }),
    createNoteStep('note-routine', getDayTime(-21, 20), {
      title: 'Match-day routine',
      body: 'Eat at the café two hours before. Ten minutes of skipping, then twenty serves to each side.',
      tags: ['mental'],
    }),
    createNoteStep('note-priya', getDayTime(-17, 18), {
      title: 'Gets everything back',
      body: 'Bring her to the net with a short slice. Long rallies suit her, so don’t trade from the baseline.',
      tags: ['tactics'],
      playerId: 'priya',
    }),
    createNoteStep('note-tom', getDayTime(-6, 22), {
      title: 'Rushes off the glass',
      body: 'Play deep into his corner. He takes the ball too early after the back wall.',
      tags: ['padel', 'tactics'],
      playerId: 'tom',
    }),
    createNoteStep('note-lesson', getDayTime(-4, 12), {
      title: 'Kick serve lesson',
      body: 'Toss further over my head and stay side-on for longer. Thirty kick serves at every practice.',
      tags: ['serve', 'technique'],
      activityId: 'lesson-4',
    }),
    createNoteStep('note-third-set', getDayTime(-3, 17), {
      title: 'What won the third set',
      body: 'Slowed down between points at 4–5 and went for first serves in, not aces.',
      tags: ['mental'],
      activityId: 'tennis-3',
    }),
    createNoteStep('note-diego-backhand', getDayTime(-3, 18), {
      title: 'Backhand breaks down',
      body: 'Go high to his backhand. He drops it short from above the shoulder.',
      tags: ['backhand', 'tactics'],
      playerId: 'diego',
    }),
  ];
}
