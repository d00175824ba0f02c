import { useDevice } from '../../device/DeviceProvider';
import { useAppDispatch } from '../../redux/hooks';
import { reportTrackingStatus } from '../../redux/tracking/reportTrackingStatus';
import { disclosureAnswered } from '../../redux/tracking/trackingSlice';
import { updateTracker } from '../../redux/tracking/updateTracker';

interface LocationSharing {
  /** Shows the system's prompts, and resolves to true if background location is then granted. */
  acceptSharing(): Promise<boolean>;
  declineSharing(): void;
}

export function useLocationSharing(): LocationSharing {
  const dispatch = useAppDispatch();
  const { location, notifications } = useDevice();

  async function requestPermissions(): Promise<boolean> {
    const access = await location.requestForegroundAccess();
    if (access !== 'granted' && access !== 'approximate') {
      return false;
    }
    if ((await location.requestBackgroundPermission()) !== 'granted') {
      return false;
    }

    // From Android 13, the tracker's notification is hidden without this permission.
    await notifications.requestPermission();
    return true;
  }

  return {
    async acceptSharing() {
      dispatch(disclosureAnswered('accepted'));
      const isGranted = await requestPermissions();

      await dispatch(updateTracker());
      void dispatch(reportTrackingStatus());
      return isGranted;
    },
    declineSharing: () => dispatch(disclosureAnswered('declined')),
  };
}
