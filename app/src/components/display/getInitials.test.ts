import { getInitials } from './getInitials';

it.each([
  ['Pooja Verma', 'PV'],
  [' ravi  kumar  yadav ', 'RY'],
  ['Meena', 'M'],
  ['Ravi (cook) 2', 'RC'],
  ['किशोर कुमार', 'क'],
  ['முருகன்', 'ம'],
  ['123', ''],
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
