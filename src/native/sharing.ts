import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {Sharing} from '@infra/device/media';

import {convertPathToUri} from './fileUri';
import {hasErrorCode} from './hasErrorCode';

export const sharing: Sharing = {
  async shareFile({path, mime}) {
    await Share.open({url: convertPathToUri(path), type: mime, failOnCancel: false});
  },

  async openInSystemViewer({path, mime}) {
    const isIos = Platform.OS === 'ios';
    try {
      await (isIos
        ? BlobUtil.ios.openDocument(path)
        : BlobUtil.android.actionViewIntent(path, mime));
      return true;
    } catch (error) {
      if (hasErrorCode(error, isIos ? 'EINVAL' : 'ENOAPP')) {
        return false;
      }
      throw error;
    }
  },
};
