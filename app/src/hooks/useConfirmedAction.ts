import { useConfirm } from '../components';
import type { ConfirmOptions } from '../components/overlays/ConfirmDialog';
import { useApiAction } from './useApiAction';

interface ConfirmedAction extends ConfirmOptions {
  /** Must reject on failure. */
  action: () => Promise<unknown>;
  successMessage?: string;
}

/**
 * Returns a function that shows a confirmation dialog and then runs `action` as `useApiAction` does.
 * It resolves to true if the user confirmed and `action` succeeded.
 */
export function useConfirmedAction(): (options: ConfirmedAction) => Promise<boolean> {
  const confirm = useConfirm();
  const runAction = useApiAction();

  return async ({ action, successMessage, ...dialogOptions }) => {
    const isConfirmed = await confirm(dialogOptions);

    return isConfirmed && runAction(action, successMessage);
  };
}
