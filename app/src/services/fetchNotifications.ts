import type { NotificationList } from '@dinbahi/domain/notifications';

import { selectToken } from '../redux/authSlice';
import type { AppThunk } from '../redux/store';
import { receiveNotifications } from './receiveNotifications';
import { sendRequest } from './sendRequest';

/** Shows what was sent while the phone had no connection. After a failure, the next call does. */
export function fetchNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null) {
      return;
    }

    const { data } = await dispatch(
      sendRequest<NotificationList>({ url: '/notifications/undelivered' }),
    );

    // The user may have signed out during the request.
    if (data && data.notifications.length > 0 && token === selectToken(getState())) {
      await dispatch(receiveNotifications(data.notifications));
    }
  };
}
