import {Image} from 'expo-image';
import {useEffect, useRef, useState} from 'react';
import {ResumableZoom, type ResumableZoomRefType} from 'react-native-zoom-toolkit';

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
  const zoomRef = useRef<ResumableZoomRefType>(null);
  useEffect(() => zoomRef.current?.zoom(zoom), [zoom]);

  return (
    <Box flex={1} overflow="hidden" onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <ResumableZoom ref={zoomRef} maxScale={MAX_PINCH_SCALE}>
        <Image
          source={{uri}}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          draggable={false}
          onError={onError}
          style={{width: size.width, height: size.height}}
        />
      </ResumableZoom>
    </Box>
  );
}
