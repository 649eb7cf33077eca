import type {CSSProperties} from 'react';

/** Makes an iframe fill a React Native `View`. */
export const FRAME_STYLE: CSSProperties = {flex: 1, width: '100%', minHeight: 0, border: 0};
