import '../../test/native-libraries';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {memoryDisk} from '../../test/memory-disk';
import {files} from './files';
import {share} from './share';

jest.mock('@/shared/device/data-uri', () => ({readAsDataUri: async () => 'data:;base64,JVBERg=='}));

const disk = memoryDisk.entries;
const photo = {uri: 'file:///tmp/left%20mirror.jpg', name: 'photo.jpg', type: 'image/jpeg'};

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  disk.set('/tmp/left mirror.jpg', 'mirror');
});

test('keeps several files at once on a new phone, and again under the same name', async () => {
  const signature = {...photo, uri: `data:image/png;base64,${btoa('ink')}`};
  await Promise.all([files.keep(photo, 'a.jpg'), files.keep(signature, 'b.png')]);
  await files.keep(photo, 'a.jpg');

  expect((await files.list()).sort()).toEqual(['a.jpg', 'b.png']);
  expect(await files.uriOf('a.jpg')).toBe('file:///documents/kept/a.jpg');
  expect(disk.get('/documents/kept/b.png')).toBe('ink');
});

test('does not lose a kept file that is kept again', async () => {
  await files.keep(photo, 'a.jpg');
  await files.keep({...photo, uri: 'file:///documents/kept/a.jpg'}, 'a.jpg');
  expect(disk.get('/documents/kept/a.jpg')).toBe('mirror');
});

test('keeps files out of iCloud', async () => {
  await files.keep(photo, 'a.jpg');
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('treats a missing file as gone, not as a failure', async () => {
  await files.remove('a.jpg');
  expect(await files.uriOf('a.jpg')).toBeNull();
  expect(await files.list()).toEqual([]);
});

test('shares a file under a name that cannot leave its folder, and clears the one before', async () => {
  const pdf = {type: 'application/pdf', content: new Blob()};
  await share({...pdf, name: 'first.pdf'});
  await share({...pdf, name: '../Zoë #2.pdf'});

  expect(await memoryDisk.ls('/cache/shared')).toEqual(['..-Zoë-2.pdf']);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared/..-Zo%C3%AB-2.pdf',
    type: pdf.type,
    failOnCancel: false,
  });
});
