import Share from 'react-native-share';

import {sharing} from './sharing';
import {blobUtilDouble} from './test/blobUtilDouble';
import {createNativeError} from './test/nativeError';
import {setPlatform} from './test/platform';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

const file = {path: '/cache/Survey #4.pdf', mime: 'application/pdf'};

it('resolves when the share sheet is dismissed', async () => {
  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});

it('shares a percent-encoded URI', async () => {
  await sharing.shareFile(file);
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({url: 'file:///cache/Survey%20%234.pdf'}),
  );
});

describe.each([
  {platform: 'ios', openViewer: blobUtilDouble.ios.openDocument, noViewerCode: 'EINVAL'},
  {
    platform: 'android',
    openViewer: blobUtilDouble.android.actionViewIntent,
    noViewerCode: 'ENOAPP',
  },
] as const)('openInSystemViewer on $platform', ({platform, openViewer, noViewerCode}) => {
  beforeEach(() => setPlatform(platform));

  it('resolves to true when a viewer opens', async () => {
    expect(await sharing.openInSystemViewer(file)).toBe(true);
    expect(openViewer.mock.lastCall[0]).toBe(file.path);
  });

  it('resolves to false when no viewer exists', async () => {
    openViewer.mockRejectedValueOnce(createNativeError(noViewerCode));
    expect(await sharing.openInSystemViewer(file)).toBe(false);
  });

  it('rejects on any other error', async () => {
    openViewer.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
    await expect(sharing.openInSystemViewer(file)).rejects.toThrow('EUNSPECIFIED');
  });
});
