import { useState } from 'react';

import { useDevice } from '../device/DeviceProvider';

/** Returns the id of the record that a form creates. A retry reuses it, so it creates no duplicate. */
export function useNewId(): string {
  const { identity } = useDevice();
  const [id] = useState(() => identity.createUuid());

  return id;
}
