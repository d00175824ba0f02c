import {
  broadcastContentSchema,
  isSameContent,
  type BroadcastContent,
  type CreateBroadcastInput,
} from '@dinbahi/domain/broadcasts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { useSendBroadcastMutation } from '../../services/broadcastsApi';

export function useBroadcastForm(): ApiForm<BroadcastContent> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { identity } = useDevice();
  const { businessId, outletId } = useMembership();
  const [sendBroadcast] = useSendBroadcastMutation();
  const lastAttempt = useRef<CreateBroadcastInput>(undefined);

  return useApiForm({
    schema: broadcastContentSchema,
    initialValues: { outletId, body: '' },
    async onSubmit(content) {
      // A failed attempt may have arrived. A retry keeps its id, and an edited text is a new message.
      if (!lastAttempt.current || !isSameContent(lastAttempt.current, content)) {
        lastAttempt.current = { ...content, id: identity.createUuid() };
      }

      await sendBroadcast({ businessId, ...lastAttempt.current }).unwrap();
      navigation.goBack();
      showToast(t('messages.form.sent'));
    },
  });
}
