import type { CorrectedClass } from '@dinbahi/domain/attendance';
import { type DayRegister, isUnmarked } from '@dinbahi/domain/corrections';
import type { LocalDate } from '@dinbahi/domain/time';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirmDiscard, useDiscardGuard } from '../../../components';
import { getQueryData, type QueryResult } from '../../../components/query';
import { useVisibleQuery } from '../../../hooks/useVisibleQuery';
import { useWorkdayDate } from '../../../hooks/useWorkdayDate';
import { useAppDispatch } from '../../../redux/hooks';
import { api } from '../../../services/api';
import { useGetDayRegisterQuery, useMarkDayMutation } from '../../../services/correctionsApi';
import { describeActionError } from '../../../services/describeError';

/** Unsaved marks, keyed by staff id. */
type Marks = ReadonlyMap<string, CorrectedClass>;

interface DayRegisterState {
  date: LocalDate;
  query: QueryResult<DayRegister>;
  marks: Marks;
  unmarkedCount: number;
  errorMessage: string | undefined;
  changeDate: (date: LocalDate) => Promise<void>;
  /** An undefined `mark` removes the person's unsaved mark. */
  setMark: (staffId: string, mark: CorrectedClass | undefined) => void;
  markRestPresent: () => void;
  saveMarks: () => Promise<void>;
}

export function useDayRegister(outletId: string): DayRegisterState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const [date, setDate] = useState(useWorkdayDate(outletId));
  const [marks, setMarks] = useState<Marks>(new Map());
  const [markDay, { error, reset: resetError }] = useMarkDayMutation();

  const query = useVisibleQuery(useGetDayRegisterQuery, { outletId, date });
  const unmarkedEntries = (getQueryData(query)?.entries ?? []).filter(
    (entry) => isUnmarked(entry) && !marks.has(entry.staffId),
  );

  useDiscardGuard(marks.size > 0);

  const setMark = useCallback((staffId: string, mark: CorrectedClass | undefined) => {
    setMarks((currentMarks) => {
      const nextMarks = new Map(currentMarks);
      if (mark) {
        nextMarks.set(staffId, mark);
      } else {
        nextMarks.delete(staffId);
      }
      return nextMarks;
    });
  }, []);

  function markRestPresent(): void {
    const newMarks = unmarkedEntries.map(({ staffId }) => [staffId, 'full'] as const);
    setMarks(new Map([...marks, ...newMarks]));
  }

  async function changeDate(nextDate: LocalDate): Promise<void> {
    if (marks.size === 0 || (await confirmDiscard())) {
      resetError();
      setMarks(new Map());
      setDate(nextDate);
    }
  }

  async function saveMarks(): Promise<void> {
    const sentMarks = [...marks].map(([staffId, mark]) => ({ staffId, class: mark }));
    const result = await markDay({ outletId, date, marks: sentMarks });
    if (result.error) {
      return;
    }

    // The marks stay until the register is refetched. Those made meanwhile are still unsaved.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setMarks(
      (currentMarks) =>
        new Map([...currentMarks].filter(([staffId, mark]) => marks.get(staffId) !== mark)),
    );
    showToast(t('corrections.register.saved'));
  }

  return {
    date,
    query,
    marks,
    unmarkedCount: unmarkedEntries.length,
    errorMessage: error && describeActionError(t, error),
    changeDate,
    setMark,
    markRestPresent,
    saveMarks,
  };
}
