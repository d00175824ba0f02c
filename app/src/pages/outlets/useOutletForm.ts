import {
  DEFAULT_RADIUS_M,
  isSameSchedule,
  type Outlet,
  type UpdateOutletInput,
  updateOutletSchema,
} from '@dinbahi/domain/outlets';
import { DEFAULT_GRACE_MIN, type Schedule } from '@dinbahi/domain/schedule';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { type ApiForm, useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useMembership';
import { useNewId } from '../../hooks/useNewId';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { outletSelected } from '../../redux/preferencesSlice';
import { useCreateOutletMutation, useUpdateOutletMutation } from '../../services/outletsApi';

export type OutletFormValues = Partial<UpdateOutletInput> & Schedule;

const NEW_OUTLET: OutletFormValues = {
  name: '',
  address: '',
  radiusM: DEFAULT_RADIUS_M,
  shiftStart: '09:00',
  shiftEnd: '18:00',
  graceMin: DEFAULT_GRACE_MIN,
  breakMin: 0,
  weeklyOff: [0],
};

/** Returns a form that edits `outlet`, or creates an outlet if it is undefined. */
export function useOutletForm(outlet: Outlet | undefined): ApiForm<OutletFormValues> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { businessId } = useMembership();
  const today = useToday();
  const newOutletId = useNewId();
  const [createOutlet] = useCreateOutletMutation();
  const [updateOutlet] = useUpdateOutletMutation();

  async function submitNewOutlet({ effectiveFrom, ...fields }: UpdateOutletInput): Promise<void> {
    await createOutlet({ id: newOutletId, businessId, ...fields }).unwrap();

    dispatch(outletSelected(newOutletId));
    navigation.replace('Checkpoints');
  }

  async function submitEdit(previous: Outlet, input: UpdateOutletInput): Promise<void> {
    // Sent with an unchanged schedule, `effectiveFrom` would cancel `nextSchedule`.
    const effectiveFrom = isSameSchedule(previous, input) ? undefined : input.effectiveFrom;
    await updateOutlet({ outletId: previous.id, ...input, effectiveFrom }).unwrap();

    showToast(t('common.saved'));
    navigation.goBack();
  }

  return useApiForm<OutletFormValues, UpdateOutletInput>({
    schema: updateOutletSchema,
    initialValues: outlet ? { ...outlet, effectiveFrom: today } : NEW_OUTLET,
    onSubmit: (input) => (outlet ? submitEdit(outlet, input) : submitNewOutlet(input)),
  });
}
