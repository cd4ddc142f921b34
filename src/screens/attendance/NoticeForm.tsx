import { attendanceNoticeFormSchema, type AttendanceNotice } from '@kvist/contract/attendance';
import { toSchoolDate } from '@kvist/contract/time';
import Eye from 'lucide-react-native/icons/eye';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import {
  useAttendanceChildrenQuery,
  useSaveAttendanceNoticeMutation,
} from '../../hooks/attendance';
import { useSchemaForm } from '../../hooks/form';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

interface ChildFieldProps {
  value: string | undefined;
  onChange: (childId: string) => void;
  isInvalid: boolean;
}

function ChildField({ isInvalid, ...selectProps }: ChildFieldProps): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const query = useAttendanceChildrenQuery();
  const options = (query.data ?? []).map(child => ({
    value: child.id,
    label: child.displayName,
    description: child.groupName,
  }));
  return (
    <>
      <RowGroup>
        <SelectRow
          {...selectProps}
          icon={UserRound}
          title={t(`messages.childLabel.${school.kind}`)}
          options={options}
        />
      </RowGroup>
      <FieldError message={isInvalid ? t('messages.childRequired') : undefined} />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </>
  );
}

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
  const [childId, startDate, endDate, pickupTime] = useWatch({
    control,
    name: ['childId', 'startDate', 'endDate', 'pickupTime'],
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
          value={childId}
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
