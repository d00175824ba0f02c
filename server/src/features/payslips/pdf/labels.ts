/** English, then Hindi. Every payslip shows both. */
export type Label = readonly [english: string, hindi: string];

export const LABELS = {
  payslip: ['Payslip', 'सैलरी स्लिप'],
  continued: ['Continued', 'जारी'],
  employee: ['Employee', 'नाम'],
  period: ['Pay period', 'कब से कब तक'],
  joinDate: ['Date of joining', 'कब से काम पर'],
  phone: ['Mobile', 'मोबाइल'],

  attendance: ['Attendance', 'हाज़िरी'],
  full: ['Full days', 'पूरे दिन'],
  half: ['Half days', 'आधे दिन'],
  part: ['Part days', 'कुछ घंटे'],
  absent: ['Absent', 'नागा'],
  leave: ['On leave', 'छुट्टी पर'],
  off: ['Days off', 'ऑफ़'],
  workedTime: ['Worked', 'काम'],
  paidLeave: ['Paid leave', 'पैसे वाली छुट्टी'],
  assumedDays: [
    'Days that had not ended at issue are counted as worked',
    'स्लिप बनते समय बचे दिनों की हाज़िरी मानी गई है',
  ],

  rate: ['Rate', 'रेट'],
  monthly: ['a month', 'महीना'],
  daily: ['a day', 'रोज़'],
  hourly: ['an hour', 'घंटा'],

  description: ['Description', 'हिसाब'],
  earnings: ['Earnings', 'कमाई'],
  deductions: ['Deductions', 'कटौती'],
  salary: ['Salary', 'सैलरी'],
  overtime: ['Overtime', 'ओवरटाइम'],
  unpaidLeave: ['Unpaid leave', 'बिना पैसे की छुट्टी'],
  advanceRecovery: ['Advance recovery', 'एडवांस की कटौती'],
  carried_forward: ['Deduction brought forward', 'पिछली बाकी कटौती'],
  period_difference: ['Change in earlier pay', 'पिछली सैलरी का फ़र्क'],
  carriedToNextMonth: ['Moved to next month', 'कटौती अगले महीने होगी'],
  total: ['Total', 'कुल'],

  netPay: ['Net pay', 'हाथ में सैलरी'],
  advanceBalance: ['Advance left to repay', 'बाकी एडवांस'],
  employerSignature: ['Employer’s signature', 'मालिक के साइन'],
  employeeSignature: ['Employee’s signature', 'स्टाफ़ के साइन'],
} satisfies Record<string, Label>;

export function formatLabel(label: Label): string {
  return label.join(' / ');
}
