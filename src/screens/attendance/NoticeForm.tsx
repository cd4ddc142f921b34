import { attendanceNoticeFormSchema, type AttendanceNotice } from '@kvist/contract/attendance';
import { toSchoolDate } from '@kvist/contract/time';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildField } from './ChildField';
import { Button } from '../../components/ui/Button';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSaveAttendanceNoticeMutation } from '../../hooks/attendance';
import { useSchemaForm } from '../../hooks/form';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

interface NoticeFormProps {
  kind: AttendanceNotice['kind'];
  /** Undefined for a new notice. */
  notice?: AttendanceNotice;
}

export function NoticeForm({ kind, notice }: NoticeFormProps): ReactElement {
  const { t } = useTranslation();
  const { child, isStaff } = useScope();
  const selectId = useSelectId();
  const saveMutation = useSaveAttendanceNoticeMutation(notice);
  const today = toSchoolDate(new Date());
  const form = useSchemaForm(
    attendanceNoticeFormSchema,
    notice ?? {
      kind,
      childId: child?.id ?? '',
      startDate: today,
      endDate: today,
      pickupName: '',
      pickupTime: null,
    }
  );
  const { control } = form;
  const [startDate, endDate, pickupTime] = useWatch({
    control,
    name: ['startDate', 'endDate', 'pickupTime'],
  });
  const { errors, isSubmitted } = useFormState({ control });
  const isPickup = kind === 'pickup';

  function setField(name: 'childId' | 'startDate' | 'endDate' | 'pickupTime', value: string): void {
    form.setValue(name, value, { shouldValidate: isSubmitted });
  }

  function setStartDate(date: string): void {
    setField('startDate', date);
    setField('endDate', isPickup || endDate < date ? date : endDate);
  }

  const submitNotice = form.handleSubmit(values =>
    saveMutation.mutate(values, { onSuccess: () => selectId(undefined) })
  );

  return (
    <>
      {isStaff && !notice && (
        <ChildField
          onChange={id => setField('childId', id)}
          isInvalid={errors.childId !== undefined}
        />
      )}
      {isPickup && (
        <FormTextField
          control={control}
          name="pickupName"
          label={t('attendance.pickupName')}
          hint={t('attendance.pickupNameHint')}
          autoCapitalize="words"
        />
      )}
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t(isPickup ? 'attendance.date' : 'attendance.startDate')}
          value={startDate}
          onChange={setStartDate}
          errorMessage={errors.startDate?.message}
        />
        {isPickup ? (
          <DateTimeRow
            mode="time"
            title={t('attendance.pickupTime')}
            value={pickupTime}
            onChange={time => setField('pickupTime', time)}
            errorMessage={errors.pickupTime?.message}
          />
        ) : (
          <DateTimeRow
            mode="date"
            title={t('attendance.endDate')}
            value={endDate}
            onChange={date => setField('endDate', date)}
            errorMessage={errors.endDate?.message}
          />
        )}
      </RowGroup>
      <Notice tone="primary" icon={Eye} message={t(`attendance.visibility.${kind}`)} />
      <Button
        label={t(notice ? 'common.saveChanges' : `attendance.submit.${kind}`)}
        isLoading={saveMutation.isPending}
        onPress={submitNotice}
      />
    </>
  );
}
