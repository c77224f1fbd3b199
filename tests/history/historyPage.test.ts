import { loadHistoryPage } from '@waymeter/mobile/src/history/historyPage';
import { launchRuntime, recordTrip } from '../support/testPhone';

let tripIds;
let pages;

// 60 trips in January, which span two pages, and one in February.
beforeAll(async () => {
  const app = await launchRuntime();
  tripIds = [];
  for (let index = 0; index < 60; index += 1) tripIds.push((await recordTrip(app)).id);
  app.phone.startProcess();
  app.phone.clock.setTime(Date.parse('2027-02-01T00:00:00Z'));
  const laterApp = await launchRuntime(app.phone);
  tripIds.push((await recordTrip(laterApp)).id);

  const firstPage = await loadHistoryPage(laterApp.trips, null);
  pages = [firstPage, await loadHistoryPage(laterApp.trips, firstPage.nextCursor)];
});

function listItems(type) {
  return pages.flatMap((page) => page.items).filter((item) => item.type === type);
}

it('lists each trip once, newest first', () => {
  expect(listItems('record').map(({ record }) => record.id)).toEqual(tripIds.toReversed());
});

it('gives each month one heading that totals all its trips', () => {
  expect(listItems('month')).toMatchObject([
    { start: new Date('2027-02-01'), recordCount: 1, distanceM: expect.closeTo(100, 0) },
    { start: new Date('2027-01-01'), recordCount: 60, distanceM: expect.closeTo(6000, 0) },
  ]);
});

it('has no cursor after the last page', () => {
  expect(pages[1].nextCursor).toBeNull();
});
