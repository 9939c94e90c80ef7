import releaseCases from '@/server/internal/notification/testdata/release-cases.json';
import { buildCatalog, buildItem, buildPerson } from '@/test/builders';
import { setTimeZone } from '@/test/deviceClock';

import { listFollowedReleases } from './followedReleases';
import { buildNotificationSchedule } from './notificationSchedule';
import { hasExactDate } from './releaseGroups';

function listCaseReleases({ items, follows }) {
  const people = items
    .flatMap((item) => item.personIds)
    .map((id) => {
      const works = items.filter((item) => item.personIds.includes(id));
      return buildPerson({ id, workIds: works.map((work) => work.id) });
    });
  const liveFollows = follows.filter((follow) => !follow.deletedAt);
  return listFollowedReleases(liveFollows, buildCatalog(items.map(buildItem), people));
}

describe.each(releaseCases)('the case shared with the server: $name', (releaseCase) => {
  beforeEach(() => setTimeZone(releaseCase.timeZone));

  it('yields the expected releases', () => {
    const releases = listCaseReleases(releaseCase).map(({ release }) => release);

    const actualIds = releases.filter(hasExactDate).map((release) => release.id);
    expect(actualIds.sort()).toEqual([...releaseCase.expectedReleaseIds].sort());
  });

  it('schedules the expected notifications', () => {
    const schedule = buildNotificationSchedule({
      releases: listCaseReleases(releaseCase),
      preferences: releaseCase,
      log: {},
      nowMs: Date.parse(releaseCase.now),
    });

    const actual = schedule.map(({ releaseId, timeMs }) => [releaseId, timeMs]);
    const expected = releaseCase.expectedNotifications.map(({ releaseId, at }) => [
      releaseId,
      Date.parse(at),
    ]);
    expect(actual.sort()).toEqual(expected.sort());
  });
});
