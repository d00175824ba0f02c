import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
