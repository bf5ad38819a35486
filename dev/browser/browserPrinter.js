const FRAME_ID = 'print-frame';

/** Stands in for services/printer.js with the browser's print dialog, which can save a PDF. */
export const browserPrinter = {
  async sharePdf({ html }) {
    // The frame must outlive the dialog, so the next call removes it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },
};
