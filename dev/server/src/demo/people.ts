import type { Schedule } from '@dinbahi/domain/schedule';
import type { PayTerms } from '@dinbahi/domain/staff';

export interface DemoPerson {
  name: string;
  email: string;
  phone: string;
  pay: PayTerms;
  isManager?: boolean;
  isField?: boolean;
  ownSchedule?: Schedule;
}

export const DEMO_OWNER = { name: 'Anil Agrawal', email: 'owner@example.com' };

export const DAY_SHIFT: Schedule = {
  shiftStart: '09:00',
  shiftEnd: '18:00',
  graceMin: 15,
  breakMin: 60,
  weeklyOff: [0],
};

export const DEMO_PEOPLE = {
  kavita: {
    name: 'Kavita Rathore',
    email: 'kavita@example.com',
    phone: '9876543201',
    pay: { payType: 'monthly', ratePaise: 35_000_00, otRatePerHourPaise: 0 },
    isManager: true,
  },
  meena: {
    name: 'Meena Joshi',
    email: 'meena@example.com',
    phone: '9876543202',
    pay: { payType: 'monthly', ratePaise: 30_000_00, otRatePerHourPaise: 0 },
  },
  pooja: {
    name: 'Pooja Verma',
    email: 'pooja@example.com',
    phone: '9876543203',
    pay: { payType: 'monthly', ratePaise: 18_000_00, otRatePerHourPaise: 100_00 },
  },
  ravi: {
    name: 'Ravi Kumar',
    email: 'ravi@example.com',
    phone: '9876543210',
    pay: { payType: 'daily', ratePaise: 400_00, otRatePerHourPaise: 60_00 },
  },
  suresh: {
    name: 'Suresh Yadav',
    email: 'suresh@example.com',
    phone: '9876543204',
    pay: { payType: 'hourly', ratePaise: 60_00, otRatePerHourPaise: 30_00 },
  },
  arif: {
    name: 'Arif Sheikh',
    email: 'arif@example.com',
    phone: '9876543205',
    pay: { payType: 'monthly', ratePaise: 16_000_00, otRatePerHourPaise: 90_00 },
    isField: true,
  },
  sunita: {
    name: 'सुनीता मालवीय',
    email: 'sunita@example.com',
    phone: '9876543206',
    pay: { payType: 'daily', ratePaise: 450_00, otRatePerHourPaise: 60_00 },
  },
  gopal: {
    name: 'Gopal Thakur',
    email: 'gopal@example.com',
    phone: '9876543207',
    pay: { payType: 'monthly', ratePaise: 14_000_00, otRatePerHourPaise: 80_00 },
    ownSchedule: { ...DAY_SHIFT, shiftStart: '22:00', shiftEnd: '06:00', weeklyOff: [3] },
  },
} satisfies Record<string, DemoPerson>;

export type DemoPersonKey = keyof typeof DEMO_PEOPLE;

export const RESTAURANT_SHIFT: Schedule = {
  shiftStart: '16:00',
  shiftEnd: '01:00',
  graceMin: 15,
  breakMin: 0,
  weeklyOff: [1],
};

export const RESTAURANT_PEOPLE = {
  ramesh: {
    name: 'रमेश प्रजापत',
    email: 'ramesh@example.com',
    phone: '9876543221',
    pay: { payType: 'monthly', ratePaise: 21_000_00, otRatePerHourPaise: 120_00 },
  },
  imran: {
    name: 'Imran Qureshi',
    email: 'imran@example.com',
    phone: '9876543222',
    pay: { payType: 'daily', ratePaise: 500_00, otRatePerHourPaise: 70_00 },
  },
  neha: {
    name: 'Neha Solanki',
    email: 'neha@example.com',
    phone: '9876543223',
    pay: { payType: 'hourly', ratePaise: 70_00, otRatePerHourPaise: 0 },
    ownSchedule: { ...RESTAURANT_SHIFT, shiftStart: '19:00', shiftEnd: '23:30' },
  },
} satisfies Record<string, DemoPerson>;

/** Added today, and has not accepted the invite. */
export const INVITED_PERSON: DemoPerson = {
  name: 'Deepak Chouhan',
  email: 'deepak@example.com',
  phone: '9876543208',
  pay: { payType: 'daily', ratePaise: 500_00, otRatePerHourPaise: 0 },
};
