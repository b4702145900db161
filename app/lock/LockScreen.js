import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { verifyOwner } from '../../actions/lock/verifyOwner';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** Prompts once by itself. After that only the button prompts, so a cancel cannot loop. */
export function LockScreen({ onUnlock }) {
  const { t } = useTranslation();
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const [promptOwner] = useAction(async () => {
    const result = await verifyOwner(services, t('lock.prompt.unlock'), t('common.cancel'));
    setHasFailed(result === 'failed');
    if (result === 'success') onUnlock();
  });

  const handleMount = useEffectEvent(promptOwner);
  useEffect(() => {
    Keyboard.dismiss();
    handleMount();
  }, []);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={96} />
        <Text role="heading" aria-level={1} variant="title" style={styles.title}>
          {t('lock.title')}
        </Text>
        <Text color="secondaryText" style={styles.message}>
          {t('lock.message')}
        </Text>
      </ScrollView>
      <Footer>
        {hasFailed && <Banner isAlert icon="lock-alert-outline" message={t('lock.failed')} />}
        <Button icon="fingerprint" label={t('lock.unlock')} onPress={promptOwner} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 32 },
  title: { marginTop: 14, textAlign: 'center' },
  message: { textAlign: 'center' },
});
