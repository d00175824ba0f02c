import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, type ConfirmDialogProps, type ConfirmOptions } from './ConfirmDialog';

interface ConfirmActions {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Returns a function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

interface ActiveDialog {
  request?: ConfirmDialogProps;
  hostId?: string;
}

const ActionsContext = createContext<ConfirmActions | null>(null);
const ActiveDialogContext = createContext<ActiveDialog>({});

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [requests, setRequests] = useState<ConfirmDialogProps[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const actions = useMemo<ConfirmActions>(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => {
          function onAnswer(isConfirmed: boolean): void {
            setRequests((current) => current.filter((request) => request.onAnswer !== onAnswer));
            resolve(isConfirmed);
          }

          Keyboard.dismiss();
          setRequests((current) => [...current, { ...options, onAnswer }]);
        }),
      registerHost: (hostId) => {
        setHostIds((current) => [...current, hostId]);
        return () => setHostIds((current) => current.filter((id) => id !== hostId));
      },
    }),
    [],
  );

  const request = requests[0];
  const hostId = hostIds.at(-1);
  const isDialogAtRoot = request !== undefined && hostId === undefined;

  return (
    <ActionsContext value={actions}>
      <View aria-hidden={isDialogAtRoot} collapsable={false} style={styles.content}>
        <ActiveDialogContext value={{ request, hostId }}>{children}</ActiveDialogContext>
      </View>
      {isDialogAtRoot && <ConfirmDialog {...request} />}
    </ActionsContext>
  );
}

/** Shows the dialog inside a native modal, which would otherwise cover it. The newest host wins. */
export function ConfirmDialogHost(): ReactElement | null {
  const id = useId();
  const { registerHost } = useConfirmActions();
  const { request, hostId } = use(ActiveDialogContext);

  useEffect(() => registerHost(id), [registerHost, id]);

  return request && hostId === id ? <ConfirmDialog {...request} /> : null;
}

/** Returns a function that cancels the open dialog, or undefined when none is open. */
export function useCancelOpenDialog(): (() => void) | undefined {
  const { request } = use(ActiveDialogContext);

  return request && (() => request.onAnswer(false));
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmActions['confirm'] {
  return useConfirmActions().confirm;
}

function useConfirmActions(): ConfirmActions {
  const actions = use(ActionsContext);
  if (!actions) {
    throw new Error('useConfirm and BottomSheet require a ConfirmProvider ancestor');
  }
  return actions;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
