import {Image} from 'expo-image';
import {useState} from 'react';
import {ScrollView} from 'react-native';

import {Box} from '../Box/Box';

const MAX_PINCH_SCALE = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Scale relative to the size that fits the view. */
  zoom: number;
  onError: () => void;
}

export function ZoomableImage({uri, label, zoom, onError}: ZoomableImageProps) {
  const [size, setSize] = useState({width: 0, height: 0});
  return (
    <Box flex={1} onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <ScrollView maximumZoomScale={MAX_PINCH_SCALE}>
        <ScrollView horizontal>
          <Image
            source={{uri}}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onError={onError}
            style={{width: size.width * zoom, height: size.height * zoom}}
          />
        </ScrollView>
      </ScrollView>
    </Box>
  );
}
