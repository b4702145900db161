import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** The margins option works only on iOS, and Android reads only the CSS page rule. */
function getMarginOptions(html, points) {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: points, right: points, bottom: points, left: points } };
  }
  return { html: html.replace('</head>', `<style>@page { margin: ${points}pt }</style></head>`) };
}

export const printer = {
  async printToFile({ html, paperSize, marginPoints }) {
    const { uri } = await printToFileAsync({
      ...PAPER_POINTS[paperSize],
      ...getMarginOptions(html, marginPoints),
      // Android's WebView would otherwise apply the system's font scale.
      textZoom: 100,
    });
    return uri;
  },
};
