import { z } from 'zod/v3';

// These schemas check the shape of JSON columns and no limit of a form, because a stored value
// stays valid when a limit changes. Unknown properties are accepted.

const textsSchema = z.array(z.string());
const timestampSchema = z.string().datetime({ offset: true }).nullable();

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'de']),
  calendarModuleId: z.string().nullable(),
  patientName: z.string(),
  reportQuestions: textsSchema,
  reportExclusions: z.object({ moduleIds: textsSchema, sectionIds: textsSchema }),
  isAppLockEnabled: z.boolean(),
  wasReminderOffered: z.boolean(),
  lastExportAt: timestampSchema,
  lastUploadAt: timestampSchema,
  lastBackupAt: timestampSchema,
  backupPromptDismissedAt: timestampSchema,
  isCleanupPending: z.boolean(),
});

export const optionsSchema = z.array(
  z.object({ code: z.string(), label: z.string().nullable(), isArchived: z.boolean() }),
);

export const weekdaysSchema = z.array(z.number().int().min(1).max(7));

/** The schema of a saved answer, by field type. */
export const VALUE_SCHEMAS = {
  scale: z.number().finite(),
  boolean: z.boolean(),
  number: z.number().finite(),
  choice: z.string(),
  multichoice: textsSchema,
  duration: z.number().finite(),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  text: z.string(),
};

const INPUT_SCHEMAS = {
  ...VALUE_SCHEMAS,
  number: z.string(),
  duration: z.object({ hours: z.string(), minutes: z.string() }),
};

/** Returns the schema of an entry draft's inputs, in which each key is the ID of one of modules. */
export function createInputsSchema(modules) {
  const schemas = modules.map(({ id, fieldType }) => [id, INPUT_SCHEMAS[fieldType].optional()]);
  return z.object(Object.fromEntries(schemas)).strict();
}
