import { buildPost } from '../../../test/fixtures/build-post';
import { buildHistoryRows } from './history-rows';

// Times without an offset are local. The week before NOW includes the start of daylight saving time.
const NOW = new Date('2027-03-17T12:00');

function getRowLabels(localTimes: string[], now = NOW) {
  const posts = localTimes.map((time) => buildPost({ createdAt: new Date(time).toISOString() }));
  return buildHistoryRows(posts, now).map(({ type, group }) => (type === 'post' ? type : group));
}

describe('buildHistoryRows', () => {
  it.each([
    ['2027-03-18T09:00', 'today'],
    ['2027-03-17T00:00', 'today'],
    ['2027-03-16T23:59', 'yesterday'],
    ['2027-03-16T00:00', 'yesterday'],
    ['2027-03-15T23:59', 'week'],
    ['2027-03-11T00:00', 'week'],
    ['2027-03-10T23:59', 'month'],
    ['2027-01-01T00:00', 'month'],
    ['2026-12-31T23:59', 'monthWithYear'],
  ])('puts %s in the group "%s"', (localTime, group) => {
    expect(getRowLabels([localTime])).toEqual([group, 'post']);
  });

  it('gives each month one heading', () => {
    const labels = getRowLabels(['2027-02-28T23:00', '2027-02-01T00:00', '2027-01-31T23:00']);

    expect(labels).toEqual(['month', 'post', 'post', 'month', 'post']);
  });

  it("calls New Year's Eve yesterday on New Year's Day", () => {
    const labels = getRowLabels(['2026-12-31T20:00'], new Date('2027-01-01T09:00'));

    expect(labels).toEqual(['yesterday', 'post']);
  });
});
