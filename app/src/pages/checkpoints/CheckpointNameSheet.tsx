import { checkpointSchema } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';

interface CheckpointNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CheckpointNameSheet({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
}: CheckpointNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: checkpointSchema,
    initialValues: { name: initialName },
    async onSubmit({ name }) {
      await onSubmit(name);
      onClose();
    },
  });

  return (
    <FormSheet isOpen form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        name="name"
        label={t('checkpoints.name')}
        hint={t('checkpoints.nameHint')}
        icon="qrCode"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
