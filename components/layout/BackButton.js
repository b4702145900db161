import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function BackButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="chevron-left"
      color="red"
      size={28}
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
