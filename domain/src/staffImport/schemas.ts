import { z } from 'zod';

import { createTextSchema } from '../api';
import { PAY_TYPES } from '../staff';
import { LANGUAGES } from '../text';

const MAX_FILE_NAME_LENGTH = 255;

/** The text parts beside the uploaded file. */
export const importOptionsSchema = z.object({
  /** For rows that state no pay type. */
  payType: z.enum(PAY_TYPES).default('monthly'),
  /** Without it, the first sheet that has a staff table is read. */
  sheetName: z.string().optional(),
  /** For the audit log. */
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH).default(''),
});

export const importTemplateQuerySchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
});

export type ImportOptions = z.infer<typeof importOptionsSchema>;
