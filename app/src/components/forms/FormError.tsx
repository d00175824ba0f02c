import type { ReactElement } from 'react';

import { Banner } from '../feedback/Banner';

export function FormError({ message }: { message?: string | null }): ReactElement | null {
  return message ? <Banner tone="error" message={message} /> : null;
}
