// The drawing kit of the PDF worker. The main thread calls `context.pdfRenderer` instead.
export * from './drawText';
export * from './measureText';
export * from './pdfColors';
export * from './wrapText';
