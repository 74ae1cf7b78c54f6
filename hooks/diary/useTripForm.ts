import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveTrip } from '../../stores/diary/editTrips';
import type { Trip } from '../../types/plannerRecords';
import { tripDetailsSchema, type TripDetails } from '../../utils/diary/trips';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from '../useLeaveGuard';
import { useSession } from '../useSession';

interface TripForm {
  form: UseFormReturn<TripDetails>;
  /** A date after a one-day range ends that range. Any other starts a new one. */
  selectDate: (date: string) => void;
  save: AsyncAction<[]>;
  leaveGuard: LeaveGuard;
}

/** Edits `trip`, or without it creates a trip that starts on `initialDate` and then opens it. */
export function useTripForm(trip: Trip | undefined, initialDate = ''): TripForm {
  const session = useSession();
  const navigation = useAppNavigation();
  const [tripId] = useState(() => trip?.id ?? session.services.createId());
  const { name = '', startDate = initialDate, endDate = initialDate } = trip ?? {};
  const form = useForm<TripDetails>({
    resolver: zodResolver(tripDetailsSchema),
    defaultValues: { name, startDate, endDate },
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const selectDate = (date: string): void => {
    const range = form.getValues();
    const isEnd =
      range.startDate !== '' && range.startDate === range.endDate && date > range.endDate;
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('endDate', date, options);
    form.setValue('startDate', isEnd ? range.startDate : date, options);
  };
  const saveDetails = async (details: TripDetails): Promise<void> => {
    await saveTrip(session, tripId, details);
    leaveGuard.allowLeave();
    if (trip) navigation.goBack();
    else navigation.replace('Trip', { tripId });
  };
  const save = useAsyncAction(() => form.handleSubmit(saveDetails)(), 'inline');

  return { form, selectDate, save, leaveGuard };
}
