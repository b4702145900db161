import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { CheckboxRow } from './CheckboxRow';
import { ConsentOptions } from './ConsentOptions';
import { ConsentText } from './ConsentText';

const INITIAL_OPTIONS = { birthYearRange: null, sharesCondition: false, includesHistory: false };

export function ConsentForm({ existingRecordCount, today, onAccept, onDecline }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [hasAgreed, setHasAgreed] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const hasError = wasSubmitted && !hasAgreed;

  const scrollToAgreement = () => scrollViewRef.current.scrollToEnd();

  function submitForm() {
    setWasSubmitted(true);
    if (hasAgreed) onAccept(options);
    else scrollToAgreement();
  }

  return (
    <>
      <ScrollContent
        ref={scrollViewRef}
        onContentSizeChange={() => hasError && scrollToAgreement()}
      >
        <ConsentText />
        <ConsentOptions
          options={options}
          existingRecordCount={existingRecordCount}
          today={today}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
        <SectionTitle>{t('research.consent.required')}</SectionTitle>
        <RowGroup borderColor={hasError ? 'red' : 'border'}>
          <CheckboxRow
            label={t('research.consent.agreement')}
            isChecked={hasAgreed}
            onChange={setHasAgreed}
          />
        </RowGroup>
        <FieldError message={hasError ? t('research.consent.agreementMissing') : null} />
      </ScrollContent>
      <Footer>
        <View style={styles.buttons}>
          <Button
            variant="outline"
            label={t('research.consent.decline')}
            onPress={onDecline}
            style={styles.button}
          />
          <Button label={t('research.consent.accept')} onPress={submitForm} style={styles.button} />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: 130 },
});
