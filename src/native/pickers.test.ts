import {pathToFileURL} from 'node:url';

import {files} from './files';
import {pickers} from './pickers';
import {writeTemporaryFile} from './test/blobUtilDouble';
import {createNativeError} from './test/nativeError';
import {setPlatform} from './test/platform';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);
jest.mock('expo-crypto', () => require('./test/cryptoDouble').cryptoDouble);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  },
  isKnownType: ({value}: {value: string}) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const {launchCamera, launchImageLibrary} = jest.requireMock('react-native-image-picker');
const {pick, keepLocalCopy} = jest.requireMock('@react-native-documents/picker');

function writePickedUri(): string {
  return pathToFileURL(writeTemporaryFile('Skjöld 50% #1', 'content')).href;
}

function createExpectedResult(name: string | null) {
  return {
    outcome: 'picked',
    file: {name, path: expect.stringContaining(`${files.cacheDirectory}/`)},
  };
}

describe('pickFile', () => {
  const pickPdf = () => pickers.pickFile(['application/pdf']);

  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://documents/1', name: null, type: null, size: null}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: writePickedUri()}]);
  });

  it.each(['Report.pdf', null])(
    'moves the percent-encoded copy named %s to the cache',
    async name => {
      pick.mockResolvedValue([{uri: 'content://documents/1', name}]);
      expect(await pickPdf()).toEqual(createExpectedResult(name));
    },
  );

  it.each([
    ['ios', 'com.adobe.pdf'],
    ['android', 'application/pdf'],
  ] as const)('filters on %s by %s', async (platform, type) => {
    setPlatform(platform);
    await pickPdf();
    expect(pick).toHaveBeenLastCalledWith({type: [type]});
  });

  it.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('translates the rejection %s to %s', async (code, outcome) => {
    pick.mockRejectedValue(createNativeError(code));
    expect(await pickPdf()).toEqual({outcome});
  });

  it('rejects when the copy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
    await expect(pickPdf()).rejects.toThrow('No space left');
  });
});

describe('photos', () => {
  it.each([
    ['ios', '5F3A-91C2.jpg', null],
    ['android', 'Rudder.jpg', 'Rudder.jpg'],
  ] as const)('on %s reports the file name %s as %s', async (platform, fileName, expectedName) => {
    setPlatform(platform);
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: writePickedUri(), fileName, type: 'image/jpg'}],
    });
    expect(await pickers.pickPhoto()).toEqual(createExpectedResult(expectedName));
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'permission_denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ])('translates %j to %s', async (response, outcome) => {
    launchCamera.mockResolvedValue(response);
    expect(await pickers.takePhoto()).toEqual({outcome});
  });

  it('rejects when the picker resolves with another error', async () => {
    launchCamera.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});
    await expect(pickers.takePhoto()).rejects.toThrow('Activity error');
  });
});
