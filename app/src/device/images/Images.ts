import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { LocalFile } from '../files/LocalFile';

export interface Images {
  /** Returns a JPEG whose longer side is at most `maxSidePx`. A smaller image is not enlarged. */
  resize(image: LocalFile, maxSidePx: number): Promise<LocalFile>;
  /** Returns a JPEG of a mounted view. On Android the view needs `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<LocalFile>;
}
