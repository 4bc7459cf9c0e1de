import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import {
  BinaryBitmap,
  Code128Reader,
  DecodeHintType,
  HybridBinarizer,
  RGBLuminanceSource,
} from '@zxing/library';

const THERMAL_PRINTER_DPI = 203;

async function eachPage<T>(
  pdf: Uint8Array,
  read: (page: PDFiumPage) => T | Promise<T>,
) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const results: T[] = [];
  for (const page of document.pages()) results.push(await read(page));
  document.destroy();
  library.destroy();
  return results;
}

/** The text of each page, as Chrome's viewer extracts it, on one line. */
export const pdfPages = (pdf: Uint8Array) =>
  eachPage(pdf, page => page.getText().replace(/\s+/g, ' '));

/** What a scanner reads from each page, once a label printer has printed it. */
export const pdfBarcodes = (pdf: Uint8Array) =>
  eachPage(pdf, async page => {
    const { data, width, height } = await page.render({
      scale: THERMAL_PRINTER_DPI / 72,
      colorSpace: 'Gray',
    });
    const image = new RGBLuminanceSource(
      Uint8ClampedArray.from(data),
      width,
      height,
    );
    return new Code128Reader()
      .decode(
        new BinaryBitmap(new HybridBinarizer(image)),
        new Map([[DecodeHintType.TRY_HARDER, true]]),
      )
      .getText();
  });
