import { printToFileAsync } from 'expo-print';

import { shareContent } from './files';

export const printer = {
  /** Renders html as a PDF and opens the share sheet. page is { width, height, margin } in points. */
  async sharePdf({ fileName, html, page: { width, height, margin } }) {
    const { base64 } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads margins. Android reads the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Without it, Android scales the report's text by the phone's font size.
      textZoom: 100,
      // expo-print gives its own file a random name, so the content is written again as fileName.
      base64: true,
    });
    await shareContent({
      fileName,
      mimeType: 'application/pdf',
      content: base64,
      encoding: 'base64',
    });
  },
};
