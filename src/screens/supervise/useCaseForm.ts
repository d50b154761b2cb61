import { caseDetailsSchema, pointOf, type Case } from '@doorproof/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlacedPin } from '../../components/maps';
import {
  useCheckedForm,
  useDates,
  useLeaveGuard,
  usePlatform,
  useToast,
} from '../../hooks';
import {
  useCreateCaseMutation,
  useUpdateCaseMutation,
} from '../../redux/queries/case-queries';

export interface CaseFormOptions {
  /** The case to edit, or else to start the new one from. */
  source: Case | undefined;
  editing: boolean;
}

const BLANK = {
  customerName: '',
  customerPhone: '',
  visitType: 'residence',
  address: '',
  assigneeId: '',
  client: '',
  clientReference: '',
  instructions: '',
} as const;

export function useCaseForm({ source, editing }: CaseFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const dates = useDates();
  const [createCase] = useCreateCaseMutation();
  const [updateCase] = useUpdateCaseMutation();
  // One id for every try, so that a lost reply never makes a second case.
  const [newId] = useState(usePlatform().newId);

  const form = useCheckedForm({
    schema: caseDetailsSchema,
    defaults: {
      ...BLANK,
      ...source,
      ...(!editing && { reference: '', dueDate: dates.fromToday(1) }),
    },
    save: body =>
      editing && source
        ? updateCase({ params: { id: source.id }, body })
        : createCase({ body: { ...body, id: newId } }),
    onSaved: leave,
  });
  const allowLeaving = useLeaveGuard(form.unsaved);

  function leave({ reference, assigneeName }: Case): void {
    allowLeaving();
    if (editing) {
      toast(t('caseForm.saved'));
      navigation.goBack();
    } else {
      toast(t('caseForm.created', { reference, executive: assigneeName }));
      navigation.navigate(
        'Tabs',
        { screen: 'Cases', params: {} },
        { pop: true },
      );
    }
  }

  function setPin({ lat, lon, precision }: PlacedPin) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('addrLat', lat, options);
    form.setValue('addrLon', lon, options);
    form.setValue('pinPrecision', precision, options);
  }

  const [lat = null, lon = null, precision = 'manual'] = form.watch([
    'addrLat',
    'addrLon',
    'pinPrecision',
  ]);
  const point = pointOf(lat, lon);

  return { form, pin: point && { ...point, precision }, setPin };
}
