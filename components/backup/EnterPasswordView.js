import { useTranslation } from 'react-i18next';

import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PasswordField } from './PasswordField';

export function EnterPasswordView({
  fileName,
  password,
  isPasswordWrong,
  onChangePassword,
  onSubmit,
  onChooseFile,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <ListRow
          icon="file-lock-outline"
          color="indigo"
          title={fileName}
          subtitle={t('backup.restore.protected')}
        />
        <PasswordField
          autoFocus
          label={t('backup.restore.passwordLabel')}
          autoComplete="current-password"
          returnKeyType="go"
          value={password}
          error={isPasswordWrong ? t('backup.restore.wrongPassword') : undefined}
          onChangeText={onChangePassword}
          onSubmitEditing={onSubmit}
        />
        <Button variant="text" label={t('backup.restore.chooseOtherFile')} onPress={onChooseFile} />
      </ScrollContent>
      <Footer>
        <Button label={t('backup.restore.open')} onPress={onSubmit} />
      </Footer>
    </>
  );
}
