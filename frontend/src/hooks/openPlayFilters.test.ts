import { getStartRange } from './openPlayFilters';

function getJanuaryTime(day, hour = 0) {
  return new Date(2027, 0, day, hour).getTime();
}

it.each([
  ['today', 6, 6, 7],
  ['tomorrow', 6, 7, 8],
  ['week', 6, 6, 13],
  ['weekend', 4, 9, 11],
  ['weekend', 10, 9, 11],
])(
  'on the filter "%s", January %d gives the range from day %d until day %d',
  (preset, today, fromDay, untilDay) => {
    expect(getStartRange(preset, getJanuaryTime(today, 15))).toEqual({
      from: getJanuaryTime(fromDay),
      until: getJanuaryTime(untilDay),
    });
  },
);
