interface PayslipRow {
  id: string;
  sentAt: Date | null;
}

export function serialisePayslipRow<Row extends PayslipRow>(
  row: Row,
): Omit<Row, 'sentAt'> & { pdfUrl: string; sentAt: string | null } {
  return { ...row, pdfUrl: `/payslips/${row.id}/pdf`, sentAt: row.sentAt?.toISOString() ?? null };
}
