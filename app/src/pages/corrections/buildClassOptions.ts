import type { CorrectedClass } from '@dinbahi/domain/attendance';
import type { TFunction } from 'i18next';

import type { Option } from '../../components';
import { DAY_CLASS_APPEARANCE } from '../attendance/describeDay';

export function buildClassOptions(
  t: TFunction,
  classes: readonly CorrectedClass[],
): Option<CorrectedClass>[] {
  return classes.map((value) => ({
    value,
    label: t(`attendance.classes.${value}`),
    icon: DAY_CLASS_APPEARANCE[value].icon,
  }));
}
