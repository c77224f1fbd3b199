import { createExpoFileSaver } from '@waymeter/mobile/src/platform/expo/expoFileSaver';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { describePlatform } from './platformTests';

const GPX_FILE = { name: 'St. Ives.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

const fileSaver = createExpoFileSaver();
const directory = new Directory(Paths.document, 'exports');

function readDirectory() {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  // The library's mock of createFile omits the percent-encoding that the native modules apply.
  jest.spyOn(directory, 'createFile').mockImplementation((name) => {
    const file = new File(directory, name);
    file.create();
    return file;
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

test('writes the file to the picked directory', async () => {
  expect(await fileSaver.saveFile(GPX_FILE)).toBe('saved');
  expect(readDirectory()).toEqual({ 'St. Ives.gpx': '<gpx/>' });
});

test('numbers a file whose name exists, before the extension', async () => {
  for (const content of ['first', 'second', 'third']) {
    await fileSaver.saveFile({ ...GPX_FILE, content });
  }
  expect(readDirectory()).toEqual({
    'St. Ives.gpx': 'first',
    'St. Ives (2).gpx': 'second',
    'St. Ives (3).gpx': 'third',
  });
});

test('treats a name in another letter case as existing', async () => {
  await fileSaver.saveFile({ ...GPX_FILE, name: 'ST. IVES.gpx' });
  await fileSaver.saveFile(GPX_FILE);
  expect(Object.keys(readDirectory())).toContain('St. Ives (2).gpx');
});

describePlatform('android', () => {
  test('recognises an existing name inside a content URI', async () => {
    const treeUri = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments';
    const existingFile = new File(`${treeUri}/document/primary%3ADocuments%2FSt.%20Ives.gpx`);
    jest.spyOn(directory, 'list').mockReturnValueOnce([existingFile]);
    await fileSaver.saveFile(GPX_FILE);
    expect(directory.createFile).toHaveBeenCalledWith('St. Ives (2).gpx', GPX_FILE.mimeType);
  });
});

test('reports a cancelled picker as a result', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));
  expect(await fileSaver.saveFile(GPX_FILE)).toBe('cancelled');
});

test('rejects on any other picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));
  await expect(fileSaver.saveFile(GPX_FILE)).rejects.toThrow('no activity');
});

test('leaves no partial file after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('disk full'));
  await expect(fileSaver.saveFile(GPX_FILE)).rejects.toThrow('disk full');
  expect(readDirectory()).toEqual({});
});
