import type { ViewStyle } from 'react-native';

import { radii } from '../../theme';

/** The camera, the preview and the received photo share one frame, so they show the same crop. */
export const photoFrameStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 420,
  aspectRatio: 4 / 5,
  overflow: 'hidden',
  borderRadius: radii.statusCard,
};
