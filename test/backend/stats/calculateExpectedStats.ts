// An independent calculation of a player's statistics. It imports nothing from the product, and finds
// local dates through Intl with an explicit time zone.

const DATE_FORMAT = new Intl.DateTimeFormat('sv', { timeZone: 'Pacific/Auckland' });

/** Returns the date in Auckland, such as "2026-01-31". */
export function formatLocalDate(instant) {
  return DATE_FORMAT.format(instant);
}

function sumValues(entries, getValue) {
  return entries.reduce((sum, entry) => sum + getValue(entry), 0);
}

function countResults(matches) {
  return {
    wins: matches.filter(({ result }) => result.isWin).length,
    losses: matches.filter(({ result }) => !result.isWin).length,
  };
}

/** Returns the player's rating after each of `matches`, all against one opponent, with both starting at 3.5. */
function replayRatings(matches) {
  let ownRating = 3.5;
  let opponentRating = 3.5;

  return matches.map(({ result }, index) => {
    const expectedScore = 1 / (1 + 10 ** ((opponentRating - ownRating) / 1.5));
    const difference = (index < 10 ? 0.3 : 0.15) * (Number(result.isWin) - expectedScore);
    ownRating = Math.round((ownRating + difference) * 100 + 1e-9) / 100;
    opponentRating = Math.round((opponentRating - difference) * 100 + 1e-9) / 100;
    return ownRating;
  });
}

/** `entries` are in order of confirmation, and every confirmation happened within the period. */
export function calculateExpectedStats(entries, sport, firstDate) {
  const sportEntries = entries.filter((entry) => entry.sport === sport);
  const periodEntries = sportEntries.filter(({ start }) => formatLocalDate(start) >= firstDate);
  const matches = periodEntries.filter(({ type, isConfirmed }) => type === 'match' && isConfirmed);
  const measuredEntries = periodEntries.filter(({ health }) => health);
  const months = new Set(matches.map(({ start }) => formatLocalDate(start).slice(0, 7)));

  const beatCount = sumValues(measuredEntries, ({ health, durationMin }) => health.heart_rate * durationMin);
  const measuredMinutes = sumValues(measuredEntries, ({ durationMin }) => durationMin);
  const calories = sumValues(measuredEntries, ({ health }) => health.calories);

  return {
    ratings: replayRatings(sportEntries.filter(({ type, isConfirmed }) => type === 'match' && isConfirmed)),
    record: countResults(matches),
    decidingSetRecord: countResults(matches.filter(({ result }) => result.hasDecidingSet)),
    lostFirstSetRecord: countResults(matches.filter(({ result }) => result.isFirstSetLost)),
    recordsByMonth: Object.fromEntries(
      [...months].map((month) => [
        month,
        countResults(matches.filter(({ start }) => formatLocalDate(start).startsWith(month))),
      ]),
    ),
    practiceMinutes: sumValues(periodEntries, ({ type, durationMin }) =>
      type === 'practice' ? durationMin : 0,
    ),
    averageHeartRate: measuredEntries.length > 0 ? Math.round(beatCount / measuredMinutes) : null,
    averageCalories: measuredEntries.length > 0 ? Math.round(calories / measuredEntries.length) : null,
  };
}
