import {
  type FigureKey,
  rankRows,
  type Report,
  REPORT_TABLES,
  REPORT_TEXTS,
} from '@dinbahi/domain/reports';
import { escapeHtml, type Language } from '@dinbahi/domain/text';

import type { MailMessage } from '../../../mail/mailer';
import { formatFigure, formatRange, formatScope, listHighlights } from '../files/formatters';

const MAX_NAMED_STAFF_COUNT = 5;

const MAIL_TEXTS = {
  en: {
    title: 'Weekly report',
    mostAbsent: 'Most absent',
    most: 'Most',
    footer: 'The full reports are attached. To stop this e-mail, open More > Reports in Dinbahi.',
  },
  hi: {
    title: 'हफ़्ते की रिपोर्ट',
    mostAbsent: 'सबसे ज़्यादा नागा',
    most: 'सबसे ज़्यादा',
    footer: 'पूरी रिपोर्ट साथ में लगी हैं। यह ई-मेल बंद करने के लिए दिनबही में रिपोर्ट खोलें।',
  },
} satisfies Record<Language, object>;

interface Section {
  title: string;
  totals: { label: string; value: string }[];
  /** Names the people with the highest figures. Empty if every figure is 0. */
  ranking: string;
}

/** `reports` cover the same week and the same outlets. */
export function buildWeeklyMail(
  to: string,
  reports: [Report, ...Report[]],
  language: Language,
): MailMessage {
  const { title, footer } = MAIL_TEXTS[language];
  const [firstReport] = reports;
  const heading = `${title}, ${formatRange(firstReport.range, language)}`;
  const scope = formatScope(firstReport, language);
  const sections = reports.map((report) => buildSection(report, language));

  return {
    to,
    subject: `${heading}: ${firstReport.businessName}`,
    text: [`${heading}\n${scope}`, ...sections.map(renderSectionText), footer].join('\n\n'),
    html: `
      <div lang="${language}" style="font-family: sans-serif; line-height: 1.5; max-width: 480px">
        <h1 style="font-size: 20px; margin: 0">${heading}</h1>
        <p style="margin: 0">${escapeHtml(scope)}</p>
        ${sections.map(renderSectionHtml).join('')}
        <p style="font-size: 13px; margin-top: 24px">${escapeHtml(footer)}</p>
      </div>
    `,
  };
}

function buildSection(report: Report, language: Language): Section {
  const isMusterRoll = report.kind === 'muster-roll';
  const key: FigureKey = isMusterRoll ? 'absentCount' : REPORT_TABLES[report.kind].highlights[0];
  const label = MAIL_TEXTS[language][isMusterRoll ? 'mostAbsent' : 'most'];
  const names = rankRows(report.rows, key)
    .slice(0, MAX_NAMED_STAFF_COUNT)
    .filter((row) => row[key] !== 0)
    .map((row) => `${row.name} (${formatFigure(row, key, language)})`);

  return {
    title: REPORT_TEXTS[language].titles[report.kind],
    totals: listHighlights(report, language),
    ranking: names.length > 0 ? `${label}: ${names.join(', ')}` : '',
  };
}

function renderSectionText({ title, totals, ranking }: Section): string {
  return [title, ...totals.map(({ label, value }) => `${label}: ${value}`), ranking]
    .join('\n')
    .trimEnd();
}

function renderSectionHtml({ title, totals, ranking }: Section): string {
  const rows = totals.map(
    ({ label, value }) => `<tr><td>${label}</td><td align="right"><b>${value}</b></td></tr>`,
  );

  return `
    <h2 style="font-size: 16px; color: #B94A00; margin: 20px 0 4px">${title}</h2>
    <table width="100%" cellpadding="0">${rows.join('')}</table>
    <p style="font-size: 13px; margin: 4px 0 0">${escapeHtml(ranking)}</p>
  `;
}
