import type { ReactElement } from 'react';

import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { useExclusiveHandler } from './useExclusiveHandler';

interface TouchableProps extends Omit<ScalePressableProps, 'onPress'> {
  onPress: () => unknown;
}

/** A pressable area that ignores presses until the promise returned by `onPress` settles. */
export function Touchable({ onPress, ...pressableProps }: TouchableProps): ReactElement {
  const { callHandler, isPending } = useExclusiveHandler(onPress);

  return <ScalePressable aria-busy={isPending} {...pressableProps} onPress={callHandler} />;
}
