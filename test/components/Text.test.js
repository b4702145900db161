import { render, screen } from '@testing-library/react-native';

import { Text } from '../../components/ui/Text';
import { FormatterContext } from '../../context/FormatterContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { setWindow } from '../support/window';

test.each([
  ['en', 320, 1, 'Documentation', 'none'],
  ['en', 320, 1.2, 'Documen\u00ADtation', 'normal'],
  ['de', 320, 1, 'Documen\u00ADtation', 'normal'],
  ['de', 390, 1, 'Documentation', 'none'],
])(
  'language %s at %i pt and text scale %d gives %j',
  (language, width, fontScale, expectedText, expectedFrequency) => {
    setWindow({ width, fontScale });

    render(
      <ThemeProvider appearance="light">
        <FormatterContext value={{ language }}>
          <Text>Documentation</Text>
        </FormatterContext>
      </ThemeProvider>,
    );

    expect(screen.getByText(expectedText)).toHaveProp(
      'android_hyphenationFrequency',
      expectedFrequency,
    );
  },
);
