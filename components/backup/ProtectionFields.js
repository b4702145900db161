import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../constants/backup';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { PasswordField } from './PasswordField';

/**
 * @param {object} props
 * @param {{isProtected: boolean, password: string, repetition: string}} props.form
 * @param {Record<string, import('../../lib/values/toFormError').FormError>} props.errors
 */
export function ProtectionFields({ form, errors, onChange }) {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  const repetitionRef = useRef(null);
  const formatError = (error) => error && t(error.key, error);

  // Focus scrolls the invalid field into view.
  useEffect(() => {
    if (errors.password) passwordRef.current?.focus();
    if (errors.repetition) repetitionRef.current?.focus();
  }, [errors]);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="lock-outline"
          label={t('backup.usePassword')}
          value={form.isProtected}
          onValueChange={(isProtected) => onChange({ isProtected })}
        />
      </RowGroup>
      {form.isProtected ? (
        <>
          <PasswordField
            ref={passwordRef}
            label={t('backup.password')}
            hint={t('backup.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            returnKeyType="next"
            submitBehavior="submit"
            value={form.password}
            error={formatError(errors.password)}
            onChangeText={(password) => onChange({ password })}
            onSubmitEditing={() => repetitionRef.current.focus()}
          />
          <PasswordField
            ref={repetitionRef}
            label={t('backup.repeatPassword')}
            autoComplete="new-password"
            returnKeyType="done"
            value={form.repetition}
            error={formatError(errors.repetition)}
            onChangeText={(repetition) => onChange({ repetition })}
          />
          <Banner icon="key-outline" message={t('backup.passwordWarning')} />
        </>
      ) : (
        <Banner icon="lock-open-variant-outline" message={t('backup.noPasswordWarning')} />
      )}
    </>
  );
}
