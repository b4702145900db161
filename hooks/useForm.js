import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Holds the inputs of a small form. Errors show from the first submit and then follow each change.
 * @param {(form: object) => {errors?: Record<string, {key: string}>, fields?: object}} parseForm
 */
export function useForm(createInitialForm, parseForm) {
  const { t } = useTranslation();
  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { errors, fields } = parseForm(form);

  return {
    form,
    hasChanges: !isEqual(form, initialForm),
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    getError(name) {
      const error = wasSubmitted && errors?.[name];
      return error ? t(error.key, error) : undefined;
    },
    /** Returns the parsed fields, or undefined if the form has errors. */
    submitForm() {
      setWasSubmitted(true);
      return fields;
    },
  };
}
