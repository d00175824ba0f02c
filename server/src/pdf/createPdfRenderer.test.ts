import { expect, it } from 'vitest';

import { startTestServer } from '../../test';
import { readPdfPages } from '../../test/readPdf';
import { buildPrintablePayslip } from '../features/payslips/test/buildPrintablePayslip';

const { pdfRenderer } = (await startTestServer()).context;

it('renders the largest part of a run within the heap limit', async () => {
  const pdf = await pdfRenderer.render('payslips', Array(200).fill(buildPrintablePayslip()));

  expect(pdf.toString('latin1')).toContain('/Count 200');
});

it('renders the next document after one fails', async () => {
  await expect(pdfRenderer.render('payslips', [{}])).rejects.toThrow();

  const pdf = await pdfRenderer.render('payslips', [buildPrintablePayslip()]);

  expect(await readPdfPages(pdf)).toHaveLength(1);
});

it('keeps a letter searchable after an earlier document used its accented form', async () => {
  await pdfRenderer.render('payslips', [buildPrintablePayslip({ staffName: 'Žoya' })]);

  const pdf = await pdfRenderer.render('payslips', [buildPrintablePayslip({ staffName: 'Zoya' })]);

  expect(await readPdfPages(pdf)).toEqual([expect.stringContaining('Zoya')]);
});
