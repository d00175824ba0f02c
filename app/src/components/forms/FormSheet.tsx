import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { useExclusiveHandler } from '../controls/useExclusiveHandler';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';
import { FormActions, type FormActionsProps } from './FormActions';
import { useConfirmDiscard } from './useConfirmDiscard';

/** A short form in a bottom sheet. It asks before the user closes it with unsaved changes. */
export function FormSheet<Values>({
  isOpen,
  title,
  subtitle,
  onClose,
  footer,
  children,
  ...actionProps
}: FormActionsProps<Values> & BottomSheetProps): ReactElement {
  const { form } = actionProps;
  const confirmDiscard = useConfirmDiscard();
  const { callHandler: requestClose } = useExclusiveHandler(
    form.dirty ? closeIfConfirmed : closeSheet,
  );

  function closeSheet(): void {
    form.resetForm();
    onClose();
  }

  async function closeIfConfirmed(): Promise<void> {
    if (await confirmDiscard()) closeSheet();
  }

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isOpen={isOpen}
        title={title}
        subtitle={subtitle}
        onClose={requestClose}
        footer={
          <>
            <FormActions {...actionProps} />
            {footer}
          </>
        }
      >
        {children}
      </BottomSheet>
    </FormikProvider>
  );
}
