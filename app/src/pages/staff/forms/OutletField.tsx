import type { ReactElement } from 'react';

import { SelectField } from '../../../components';
import { useSelectedOutlet } from '../../../hooks/useSelectedOutlet';

export function OutletField({ label }: { label: string }): ReactElement {
  const { outlets } = useSelectedOutlet();
  const options = outlets.map(({ id, name, address }) => ({
    value: id,
    label: name,
    detail: address,
  }));

  return <SelectField name="outletId" label={label} options={options} />;
}
