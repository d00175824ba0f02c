import type { JoinCode } from '@dinbahi/domain/auth';

import { startSession } from '../../../redux/session';
import type { CoreThunk } from '../../../redux/store';
import { accountApi } from '../../../services/accountApi';

export function signInWithJoinCode({
  phone,
  code,
  inviteCode,
}: JoinCode): CoreThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const { verifySignInCode } = accountApi.endpoints;
    const signInResult = await dispatch(
      verifySignInCode.initiate({ phone, code }, { track: false }),
    ).unwrap();

    // Verifying has activated the record. This only closes its invite, so a failure is ignored.
    if (inviteCode) {
      await httpClient.send(
        { method: 'POST', url: '/invites/accept', data: { inviteCode } },
        signInResult.token,
      );
    }

    await dispatch(startSession(signInResult));
  };
}
