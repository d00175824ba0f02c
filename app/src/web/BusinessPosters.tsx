import type { Membership } from '@dinbahi/domain/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, PillPicker } from '../components';
import { QueryContent } from '../components/query';
import { useMembership } from '../hooks/useMembership';
import { useSelectedOutlet } from '../hooks/useSelectedOutlet';
import { OutletPicker } from '../pages/outlets/OutletPicker';
import { useAppDispatch } from '../redux/hooks';
import { businessSelected } from '../redux/preferencesSlice';
import { spacing } from '../theme';
import { NoCheckpointState } from './NoCheckpointState';
import { OutletPosters } from './OutletPosters';

export function BusinessPosters({
  ownerMemberships,
}: {
  ownerMemberships: Membership[];
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const membership = useMembership();
  const { outlet, query } = useSelectedOutlet();

  return (
    <>
      <AppText role="heading" variant="title">
        {t('web.title')}
      </AppText>
      <View style={styles.pickers}>
        <PillPicker
          label={t('account.business')}
          options={ownerMemberships.map(({ businessId, businessName }) => ({
            value: businessId,
            label: businessName,
          }))}
          value={membership.businessId}
          onChange={(businessId) => dispatch(businessSelected(businessId))}
        />
        <OutletPicker />
      </View>
      <QueryContent query={query}>
        {() => (outlet ? <OutletPosters outlet={outlet} /> : <NoCheckpointState query={query} />)}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
