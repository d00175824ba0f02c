/** English, then Hindi. Every payslip shows both. */
export type Label = readonly [english: string, hindi: string];

export const LABELS = {
  payslip: ['Payslip', 'वेतन पर्ची'],
  continued: ['Continued', 'जारी'],
  employee: ['Employee', 'कर्मचारी'],
  period: ['Pay period', 'वेतन अवधि'],
  joinDate: ['Date of joining', 'जुड़ने की तारीख़'],
  phone: ['Mobile', 'मोबाइल'],

  attendance: ['Attendance', 'हाज़िरी'],
  full: ['Full days', 'पूरे दिन'],
  half: ['Half days', 'आधे दिन'],
  part: ['Part days', 'कुछ घंटे'],
  absent: ['Absent', 'ग़ैरहाज़िर'],
  leave: ['On leave', 'छुट्टी पर'],
  off: ['Days off', 'ऑफ़'],
  workedTime: ['Worked', 'काम'],
  paidLeave: ['Paid leave', 'पैसे वाली छुट्टी'],
  assumedDays: [
    'Days that had not ended at issue are counted as worked',
    'जारी होते समय बचे दिनों की हाज़िरी मानी गई है',
  ],

  rate: ['Rate', 'दर'],
  monthly: ['a month', 'प्रति माह'],
  daily: ['a day', 'प्रति दिन'],
  hourly: ['an hour', 'प्रति घंटा'],

  description: ['Description', 'विवरण'],
  earnings: ['Earnings', 'कमाई'],
  deductions: ['Deductions', 'कटौती'],
  salary: ['Salary', 'वेतन'],
  overtime: ['Overtime', 'ओवरटाइम'],
  unpaidLeave: ['Unpaid leave', 'बिना पैसे की छुट्टी'],
  advanceRecovery: ['Advance recovery', 'एडवांस की कटौती'],
  carried_forward: ['Deduction brought forward', 'पिछली बाकी कटौती'],
  period_difference: ['Change in earlier pay', 'पिछले वेतन का फ़र्क'],
  carriedToNextMonth: ['Moved to next month', 'कटौती अगले महीने होगी'],
  total: ['Total', 'कुल'],

  netPay: ['Net pay', 'कुल देय वेतन'],
  advanceBalance: ['Advance left to repay', 'बाकी एडवांस'],
  employerSignature: ['Employer’s signature', 'मालिक के हस्ताक्षर'],
  employeeSignature: ['Employee’s signature', 'कर्मचारी के हस्ताक्षर'],
} satisfies Record<string, Label>;

export function formatLabel(label: Label): string {
  return label.join(' / ');
}
