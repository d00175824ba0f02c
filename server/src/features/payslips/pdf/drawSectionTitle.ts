import { drawText } from '../../../pdf';
import { formatLabel, type Label } from './labels';
import { drawRule, INSET, STYLES } from './layout';
import type { PayslipPages } from './startPayslipPages';

const TITLE_HEIGHT = 18;

export function drawSectionTitle(pages: PayslipPages, label: Label): void {
  const y = pages.allocateBlock(TITLE_HEIGHT);

  drawText(pages.document, formatLabel(label), { ...INSET, ...STYLES.section, y });
  drawRule(pages.document, y + TITLE_HEIGHT);
}
