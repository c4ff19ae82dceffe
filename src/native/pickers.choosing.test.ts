import '../../test/native-libraries';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickPhoto} from './photo-picker';
import {pickSpreadsheet} from './spreadsheet-picker';

const routesFile = {uri: 'content://drive/7', name: 'routes.csv', type: 'text/csv'};
const details = {
  error: null,
  nativeType: null,
  size: 9,
  isVirtual: false,
  convertibleToMimeTypes: null,
};
jest.mocked(pick).mockResolvedValue([{...routesFile, ...details, hasRequestedType: true}]);

test('backing out of either picker is not a failure', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({didCancel: true});
  jest.mocked(pick).mockRejectedValueOnce({code: errorCodes.OPERATION_CANCELED});
  expect([await pickPhoto(), await pickSpreadsheet()]).toEqual([null, null]);
});

test('corrects the media type that iOS gives a JPEG', async () => {
  const assets = [{uri: 'file:///tmp/1.jpg', type: 'image/jpg'}];
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets});
  expect(await pickPhoto()).toMatchObject({uri: 'file:///tmp/1.jpg', type: 'image/jpeg'});
});

test('gives the app’s own copy of a spreadsheet, under its name', async () => {
  const localUri = 'file:///cache/routes.csv';
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{status: 'success', sourceUri: routesFile.uri, localUri}]);
  expect(await pickSpreadsheet()).toEqual({...routesFile, uri: localUri});
});

test('throws the failures that the libraries only return', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({errorCode: 'others', errorMessage: 'Broken'});
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{status: 'error', sourceUri: routesFile.uri, copyError: 'Disk full'}]);
  await expect(pickPhoto()).rejects.toThrow('Broken');
  await expect(pickSpreadsheet()).rejects.toThrow('Disk full');
});
