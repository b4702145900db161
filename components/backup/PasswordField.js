import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function PasswordField({ label, ...textFieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={t(isVisible ? 'backup.hidePassword' : 'backup.showPassword', { label })}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...textFieldProps}
    />
  );
}
