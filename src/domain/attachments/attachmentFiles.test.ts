import {device, openSession, setUpTestContext} from '../../test/support/testContext';
import {pickAttachmentFile} from './attachmentFiles';

const JPEG_BYTES = Buffer.from('ffd8ffe0', 'hex');
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic');

setUpTestContext();

async function pickPhoto(content, size) {
  const {account} = await openSession();
  device.fileContents.set('/cache/picked', content);
  device.pickers.pickPhoto.mockResolvedValue({
    outcome: 'picked',
    file: {path: '/cache/picked', name: 'photo.jpg'},
  });
  device.images.getImageSize.mockResolvedValue(size);
  device.images.convertImage.mockImplementation(async () => {
    device.fileContents.set('/cache/converted', JPEG_BYTES);
    return '/cache/converted';
  });
  await pickAttachmentFile(account, 'photos');
}

test('a HEIC photo is converted to JPEG at its own size, also when named .jpg', async () => {
  await pickPhoto(HEIC_BYTES, {width: 800, height: 600});

  expect(device.images.convertImage).toHaveBeenCalledWith(
    expect.stringMatching(/\.heic$/),
    expect.objectContaining({mime: 'image/jpeg', width: 800, height: 600}),
  );
});

test('a JPEG of exactly 2,000 px is not converted', async () => {
  await pickPhoto(JPEG_BYTES, {width: 1500, height: 2000});

  expect(device.images.convertImage).not.toHaveBeenCalled();
});
