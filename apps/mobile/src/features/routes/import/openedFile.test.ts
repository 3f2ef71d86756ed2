import { getGpxFileName, redirectSystemPath } from './openedFile';

it('leaves a link that is not a file unchanged', () => {
  expect(redirectSystemPath({ path: 'hiking://team?code=ABC234' })).toBe(
    'hiking://team?code=ABC234',
  );
});

it.each([
  ['file:///Documents/Inbox/H%C3%B6henweg%202.gpx', 'Höhenweg 2.gpx'],
  ['content://documents/document/primary%3ADownload%2FTour.GPX', 'Tour.GPX'],
  ['content://media/external/downloads/1042', null],
  ['file:///sdcard/100%.gpx', null],
])('reads the file name of %s as %s', (uri, expectedName) => {
  expect(getGpxFileName(uri)).toBe(expectedName);
});
