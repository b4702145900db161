import { shareAsync } from 'expo-sharing';

import { showSystemUi } from './lifecycle';

export const shareSheet = {
  shareFile: (uri, { mimeType, title }) =>
    showSystemUi(() => shareAsync(uri, { mimeType, dialogTitle: title })),
};
