import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '../../constants/report';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';
import { TextField } from '../ui/TextField';

/** questions has at least one element. A question is removed by clearing its text. */
export function QuestionFields({ questions, onChange }) {
  const { t } = useTranslation();

  function setQuestion(changedIndex, text) {
    onChange(questions.map((question, index) => (index === changedIndex ? text : question)));
  }

  return (
    <>
      <SectionTitle>{t('report.options.questions')}</SectionTitle>
      {questions.map((question, index) => (
        <TextField
          key={index}
          label={t('report.options.question', { number: index + 1 })}
          value={question}
          onChangeText={(text) => setQuestion(index, text)}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          inputStyle={styles.input}
        />
      ))}
      {questions.length < MAX_QUESTION_COUNT && (
        <Button
          variant="text"
          isCompact
          icon="plus"
          label={t('report.options.addQuestion')}
          onPress={() => onChange([...questions, ''])}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68 },
  addButton: { alignSelf: 'flex-start' },
});
