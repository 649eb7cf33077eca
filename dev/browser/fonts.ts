import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {loadAsync} from 'expo-font';

import poppinsBold from '../../src/assets/fonts/Poppins-Bold.ttf';
import poppinsMedium from '../../src/assets/fonts/Poppins-Medium.ttf';
import poppinsRegular from '../../src/assets/fonts/Poppins-Regular.ttf';

/** Registers the fonts that the native projects bundle, under the same family names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'Poppins-Regular': poppinsRegular,
    'Poppins-Medium': poppinsMedium,
    'Poppins-Bold': poppinsBold,
    MaterialDesignIcons: iconFont,
  });
}
