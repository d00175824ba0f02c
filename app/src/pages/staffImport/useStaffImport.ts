import type { PayType } from '@dinbahi/domain/staff';
import {
  MAX_IMPORT_BYTES,
  type StaffImportPreview,
  type StaffImportResult,
} from '@dinbahi/domain/staffImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceProvider';
import type { LocalFile } from '../../device/files/LocalFile';
import { describeActionError } from '../../services/describeError';
import {
  useImportStaffMutation,
  usePreviewStaffImportMutation,
  type ImportUpload,
} from '../../services/staffImportApi';

// Android gives a CSV file any of the first five types, depending on the app that saved it.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export interface ImportSettings {
  outletId: string;
  payType: PayType;
  sheetName: string;
}

/** A file, and how the server read it with `settings`. */
export interface ImportDraft {
  file: LocalFile;
  settings: ImportSettings;
  preview: StaffImportPreview;
}

export interface StaffImport {
  draft: ImportDraft | null;
  result: StaffImportResult | undefined;
  isReadingFile: boolean;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  loadDraft: (file: LocalFile, settings: ImportSettings) => Promise<void>;
  submitDraft: (draft: ImportDraft) => Promise<void>;
}

export function useStaffImport(outletId: string): StaffImport {
  const { t } = useTranslation();
  const { filePicker, files } = useDevice();
  const [previewImport, { isLoading: isReadingFile }] = usePreviewStaffImportMutation();
  const [importStaff, { data: result }] = useImportStaffMutation();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function buildUpload(file: LocalFile, settings: ImportSettings): ImportUpload {
    const data = new FormData();
    data.append('payType', settings.payType);
    data.append('sheetName', settings.sheetName);
    data.append('fileName', file.name);
    files.appendToFormData(data, 'file', file);

    return { outletId: settings.outletId, data, sizeBytes: file.sizeBytes };
  }

  async function loadDraft(file: LocalFile, settings: ImportSettings): Promise<void> {
    const { data: preview, error } = await previewImport(buildUpload(file, settings));

    setErrorMessage(error ? describeActionError(t, error) : null);
    if (preview) {
      setDraft({ file, settings, preview });
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickDocument(MIME_TYPES).catch(() => {
      setErrorMessage(t('staffImport.cannotOpenFile'));
      return null;
    });
    if (!file) return;

    setDraft(null);
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      setErrorMessage(t('staffImport.fileTooLarge'));
      return;
    }
    await loadDraft(file, { outletId, payType: 'monthly', ...draft?.settings, sheetName: '' });
  }

  async function submitDraft({ file, settings }: ImportDraft): Promise<void> {
    const { error } = await importStaff(buildUpload(file, settings));

    setErrorMessage(error ? describeActionError(t, error) : null);
  }

  return { draft, result, isReadingFile, errorMessage, chooseFile, loadDraft, submitDraft };
}
