import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** @typedef {import('../lib/values/toFormError').FormError} FormError */

/**
 * Holds the inputs of a small form. Errors show from the first submit and then follow each change.
 * @param {(form: object) => {errors?: Record<string, FormError>, fields?: object}} parseForm
 */
export function useForm(createInitialForm, parseForm) {
  const { t } = useTranslation();
  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { errors, fields } = parseForm(form);

  return {
    form,
    /** The parsed fields, or undefined while the form has errors. */
    fields,
    hasChanges: !isEqual(form, initialForm),
    changeForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    getError(name) {
      const error = wasSubmitted && errors?.[name];
      return error ? t(error.key, error) : undefined;
    },
    /** Shows the errors, and returns fields. */
    submitForm() {
      setWasSubmitted(true);
      return fields;
    },
  };
}
