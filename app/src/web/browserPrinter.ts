import type { Printer } from '../device/printer/Printer';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, because expo-print's web build prints the whole page. */
export const browserPrinter: Printer = {
  async printHtml(html) {
    // Some browsers return from print() before they have read the frame, so it is removed only here.
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.srcdoc = html;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';

    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
