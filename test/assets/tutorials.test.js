import { SHIPPED_VIDEOS } from '../../assets/tutorials';
import { createI18n } from '../../i18n';
import { listSteps } from '../../lib/tutorials/listSteps';
import manifest from '../../server/media/tutorials.json';

describe.each(['en', 'de'])('language %s', (language) => {
  const { t } = createI18n(language);

  test('the shipped list matches the server manifest', () => {
    const shippedVideos = SHIPPED_VIDEOS[language].map(({ id, durationSec }) => ({
      id,
      durationSec,
      title: t(`tutorials.videos.${id}.title`),
    }));

    expect(manifest.filter((video) => video.language === language)).toMatchObject(shippedVideos);
  });

  test('every label that a step quotes resolves to a translation', () => {
    const steps = SHIPPED_VIDEOS[language].flatMap(({ id }) => listSteps(id, t));

    expect(steps.filter(({ text }) => /\$t\(|\w\.\w/.test(text))).toEqual([]);
  });
});
