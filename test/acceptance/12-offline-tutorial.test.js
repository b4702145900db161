import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controls';
import { setConnected } from '../support/researchScreens';
import { launchWithVideos, openTutorials } from '../support/tutorialScreens';

test.each(['documentation', 'research'])(
  'an uncached tutorial opened offline in %s mode shows the message and its steps',
  async (mode) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await launchWithVideos({ mode });
    services.researchServer.setOffline(true);
    await setConnected(services, false);
    await openTutorials();

    await pressButton(/^Your first entry/);

    expect(await screen.findByText('Video needs an internet connection.')).toBeOnTheScreen();
    expect(screen.getByText('In the “Diary” tab, tap “New entry”.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  },
);
