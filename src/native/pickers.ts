import {errorCodes, isKnownType, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type {FilePickers, PickResult} from '@infra/device/media';

import {moveToCache} from './files';
import {convertUriToPath} from './fileUri';
import {hasErrorCode} from './hasErrorCode';

const PHOTO_OPTIONS: OptionsCommon = {mediaType: 'photo', assetRepresentationMode: 'compatible'};

async function createPickedResult(uri: string, name: string | null): Promise<PickResult> {
  return {outcome: 'picked', file: {path: await moveToCache(convertUriToPath(uri)), name}};
}

/** iOS filters by uniform type identifier and silently drops MIME types. */
function getPickerType(mime: string): string {
  return Platform.OS === 'ios'
    ? (isKnownType({kind: 'mimeType', value: mime}).UTType ?? mime)
    : mime;
}

async function convertPhotoResponse(
  response: ImagePickerResponse,
  hasOriginalName: boolean,
): Promise<PickResult> {
  if (response.didCancel) {
    return {outcome: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {outcome: 'permission_denied'};
  }
  if (response.errorCode === 'camera_unavailable') {
    return {outcome: 'unavailable'};
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`Image picker failed: ${response.errorMessage ?? 'no asset returned'}`);
  }
  return createPickedResult(asset.uri, hasOriginalName ? (asset.fileName ?? null) : null);
}

export const pickers: FilePickers = {
  async pickFile(mimeTypes) {
    try {
      const [{uri, name}] = await pick({type: mimeTypes.map(getPickerType)});
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: 'document'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`Failed to copy the picked document: ${copy.copyError}`);
      }
      return await createPickedResult(copy.localUri, name);
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return {outcome: 'cancelled'};
      }
      if (hasErrorCode(error, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) {
        return {outcome: 'unavailable'};
      }
      throw error;
    }
  },

  async pickPhoto() {
    // Only Android's library keeps the file name; elsewhere `fileName` is a random identifier.
    return convertPhotoResponse(await launchImageLibrary(PHOTO_OPTIONS), Platform.OS === 'android');
  },

  async takePhoto() {
    return convertPhotoResponse(
      await launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'}),
      false,
    );
  },
};
