import { applySportLevels } from './sportLevels';

function applyTennisLevel(matchesCounted) {
  return applySportLevels({ tennis: { rating: 3.65, matchesCounted } }, [{ sport: 'tennis', level: 5 }], 0)
    .tennis.rating;
}

it('changes a level before the first counted match', () => {
  expect(applyTennisLevel(0)).toBe(5);
});

it('keeps a rating after the first counted match', () => {
  expect(applyTennisLevel(1)).toBe(3.65);
});

it('keeps the rating of a removed sport', () => {
  const ratings = applySportLevels(
    { padel: { rating: 2.8, matchesCounted: 4 } },
    [{ sport: 'tennis', level: 3 }],
    0,
  );

  expect(ratings.padel.rating).toBe(2.8);
});
