import { createDocumentSchema } from '@dinbahi/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, ChoiceChips, FormScreen, showToast, TextField } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import type { LocalFile } from '../../device/files/LocalFile';
import { useApiForm } from '../../hooks/useApiForm';
import type { AppScreenProps } from '../../navigation';
import { useAddDocumentMutation } from '../../services/documentsApi';
import { FileSourceMenu } from './FileSourceMenu';
import { PickedFileCard } from './PickedFileCard';

const COMMON_NAMES = ['aadhaar', 'pan', 'passbook', 'licence', 'joiningLetter'] as const;

const formSchema = createDocumentSchema.extend({ file: z.custom<LocalFile>(Boolean) });

interface FormValues {
  id: string;
  name: string;
  file: LocalFile | null;
}

const INITIAL_VALUES: FormValues = { id: '', name: '', file: null };

export function AddDocumentScreen({
  navigation,
  route,
}: AppScreenProps<'AddDocument'>): ReactElement {
  const { staffId, staffName } = route.params;
  const { t } = useTranslation();
  const { files, identity } = useDevice();
  const [addDocument] = useAddDocumentMutation();

  const form = useApiForm({
    schema: formSchema,
    initialValues: INITIAL_VALUES,
    async onSubmit({ id, name, file }) {
      const data = new FormData();
      data.append('id', id);
      data.append('name', name);
      files.appendToFormData(data, 'file', file);

      await addDocument({ staffId, data, sizeBytes: file.sizeBytes }).unwrap();
      showToast(t('documents.added'));
      navigation.goBack();
    },
  });
  const { name, file } = form.values;
  const commonNames = COMMON_NAMES.map((key) => t(`documents.names.${key}`));

  // The server treats a repeated `id` as a retry, so each file gets its own.
  function setFile(nextFile: LocalFile | null): void {
    void form.setValues((values) => ({ ...values, id: identity.createUuid(), file: nextFile }));
  }

  return (
    <FormScreen
      form={form}
      title={t('documents.add')}
      subtitle={staffName}
      submitLabel={t('common.save')}
      errorMessage={form.submitCount > 0 && !file ? t('documents.fileRequired') : undefined}
    >
      <Card variant="form">
        <TextField name="name" label={t('documents.name')} icon="document" />
        <ChoiceChips
          options={commonNames.map((label) => ({ value: label, label }))}
          value={name}
          onChange={(nextName) => void form.setFieldValue('name', nextName)}
        />
      </Card>
      {file ? (
        <PickedFileCard file={file} onRemove={() => setFile(null)} />
      ) : (
        <FileSourceMenu onPick={setFile} />
      )}
    </FormScreen>
  );
}
