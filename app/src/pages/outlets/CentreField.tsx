import type { MeasuredPosition, Position } from '@dinbahi/domain/geo';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { CentreStatus } from './CentreStatus';
import { type CentreFailure, measureCentre } from './measureCentre';
import type { OutletFormValues } from './useOutletForm';

/** Sets the form's `lat` and `lng` from the phone's location. A failure keeps the previous values. */
export function CentreField({ savedCentre }: { savedCentre: Position | undefined }): ReactElement {
  const { t } = useTranslation();
  const { linking, location } = useDevice();
  const { setValues } = useFormikContext<OutletFormValues>();
  const [isLocating, setIsLocating] = useState(false);
  const [fix, setFix] = useState<MeasuredPosition>();
  const [failure, setFailure] = useState<CentreFailure>();

  async function updateCentre(): Promise<void> {
    setFailure(undefined);
    setIsLocating(true);
    const result = await measureCentre(location);
    setIsLocating(false);
    setFailure(result.failure);

    if (result.fix) {
      const { lat, lng } = result.fix;
      setFix(result.fix);
      await setValues((values) => ({ ...values, lat, lng }));
    }
  }

  return (
    <>
      <AppText variant="label">{t('outlets.location.title')}</AppText>
      {failure ? (
        <Banner
          tone="error"
          icon="locationOff"
          message={t(`outlets.location.failures.${failure}.title`)}
          detail={t(`outlets.location.failures.${failure}.detail`)}
        />
      ) : (
        <CentreStatus isLocating={isLocating} fix={fix} savedCentre={savedCentre} />
      )}
      {(failure === 'blocked' || failure === 'approximate') && (
        <Button
          label={t('common.openSettings')}
          icon="settings"
          variant="neutral"
          onPress={() => linking.openSettings()}
        />
      )}
      <Button
        label={t('outlets.location.useCurrent')}
        icon="gps"
        variant="tonal"
        onPress={updateCentre}
      />
    </>
  );
}
