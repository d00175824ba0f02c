import type { Outlet } from '@dinbahi/domain/outlets';

import type { Option } from '../../components';

export function buildOutletOptions(outlets: readonly Outlet[]): Option<string>[] {
  return outlets.map(({ id, name }) => ({ value: id, label: name }));
}
