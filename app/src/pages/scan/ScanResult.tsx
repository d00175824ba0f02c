import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, GroupedList, Row, Screen } from '../../components';
import type { HapticPattern } from '../../device/haptics/Haptics';
import { useMembership } from '../../hooks/useMembership';
import { useScanDay } from '../../hooks/useScanDay';
import { formatTime, translateErrorCode } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import type { PunchItem } from '../../redux/queue/queueItem';
import { selectScanContext } from '../../redux/scanContextSlice';
import type { Appearance } from '../../theme';
import { PunchDeliveryRow } from './PunchDeliveryRow';
import { getScanOutcome, type ScanOutcomeType } from './getScanOutcome';
import { ResultMark } from './ResultMark';
import { ScanDayRow } from './ScanDayRow';
import { useAnnouncement } from './useAnnouncement';

/** A less accurate fix can put someone who stands at the poster beyond the distance limit. */
const WEAK_FIX_ACCURACY_M = 100;

const OUTCOME_APPEARANCE: Record<ScanOutcomeType, Appearance & { haptic: HapticPattern }> = {
  in: { icon: 'check', tone: 'success', haptic: 'success' },
  out: { icon: 'check', tone: 'success', haptic: 'success' },
  ignored: { icon: 'recurring', tone: 'info', haptic: 'warning' },
  saved: { icon: 'check', tone: 'info', haptic: 'success' },
  unconfirmed: { icon: 'warning', tone: 'warning', haptic: 'error' },
  rejected: { icon: 'close', tone: 'error', haptic: 'error' },
};

interface ScanResultProps {
  item: PunchItem;
  onScanAgain: () => void;
  onDone: () => void;
}

export function ScanResult({ item, onScanAgain, onDone }: ScanResultProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const day = useScanDay(item.atMs);
  const context = useAppSelector((state) => selectScanContext(state, item.staffId));
  const checkpoint = context?.checkpoints.find(({ id }) => id === item.payload.checkpointId);

  const outcome = getScanOutcome(item, day);
  const { icon, tone, haptic } = OUTCOME_APPEARANCE[outcome.type];
  const title = t(`scan.result.${outcome.type}`, { time: formatTime(item.atMs, timeZone) });
  const reason = outcome.reason && translateErrorCode(t, outcome.reason);
  const isFixWeak = outcome.reason === 'moved' && item.payload.accuracyM > WEAK_FIX_ACCURACY_M;
  // Missing while the server knows punches that this phone has not fetched.
  const dayPunch = day?.punches.find(({ id, kind }) => id === item.id && kind === outcome.type);

  useAnnouncement(reason ? `${title}. ${reason}` : title, haptic);

  const footer = (
    <>
      {reason ? <Button icon="scan" label={t('scan.scanAgain')} onPress={onScanAgain} /> : null}
      <Button variant="dark" icon="home" label={t('common.done')} onPress={onDone} />
    </>
  );

  return (
    <Screen isCentered footer={footer}>
      <View style={styles.summary}>
        <ResultMark key={outcome.type} icon={icon} tone={tone} />
        <AppText role="heading" aria-live="polite" variant="title" tone={tone} align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone={reason ? undefined : 'neutral'} align="center">
          {reason ?? (checkpoint && `${checkpoint.name} · ${checkpoint.outletName}`)}
        </AppText>
      </View>
      <GroupedList>
        {day && dayPunch && <ScanDayRow kind={dayPunch.kind} day={day} />}
        {isFixWeak && (
          <Row icon="gps" tone="warning" title={t('scan.weakFix')} detail={t('scan.weakFixHint')} />
        )}
        {item.status !== 'rejected' && <PunchDeliveryRow item={item} />}
      </GroupedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, marginVertical: 18 },
});
