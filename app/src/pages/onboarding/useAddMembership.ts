import type { Account } from '@dinbahi/domain/auth';
import { useRef } from 'react';

import { accountLoaded } from '../../redux/authSlice';
import { useAppDispatch } from '../../redux/hooks';
import { businessSelected } from '../../redux/preferencesSlice';
import { sendRequest } from '../../services/sendRequest';

/** `createMembership` creates or joins a business, and resolves to that business's id. */
type AddMembership = (createMembership: () => Promise<string>) => Promise<void>;

/**
 * Returns a function that adds a business to the account and opens it. If only the account's reload
 * fails, a retry repeats just that, because an invite code works only once.
 */
export function useAddMembership(): AddMembership {
  const dispatch = useAppDispatch();
  const businessId = useRef<string>(undefined);

  return async (createMembership) => {
    businessId.current ??= await createMembership();

    // Not the `getAccount` query, which could join a request that began before the change.
    const result = await dispatch(sendRequest<Account>({ url: '/me' }));
    if (result.error) {
      throw result.error;
    }

    dispatch(businessSelected(businessId.current));
    dispatch(accountLoaded(result.data));
  };
}
