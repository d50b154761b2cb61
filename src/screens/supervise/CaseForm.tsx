import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  FormChoice,
  FormDate,
  FormFailure,
  FormText,
  OfflineBanner,
  Row,
  Screen,
} from '../../components';
import { ActionRow, AssigneeField } from '../../components/case-file';
import { ClientInput } from '../../components/clients';
import { AddressField } from '../../components/maps';
import { useDates, useTerms, useWide } from '../../hooks';
import { useCaseForm, type CaseFormOptions } from './useCaseForm';

interface CaseFormProps extends CaseFormOptions {
  title: string;
}

const COLUMN_WIDTH = 360;
const HALF_WIDTH = 240;

export function CaseForm({ title, ...options }: CaseFormProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const wide = useWide();
  const { form, pin, setPin } = useCaseForm(options);
  const {
    control,
    formState: { errors },
  } = form;

  // These are a customer's details, which a browser must not keep as the user's own.
  const text = { control, autoComplete: 'off' } as const;
  const invalid = Object.keys(errors).length > 0;

  return (
    <Screen
      title={title}
      width="broad"
      footer={
        <>
          <FormFailure
            message={
              form.failure ?? (invalid ? terms('error.validation') : undefined)
            }
          />
          <ActionRow>
            <Button
              label={t('caseForm.save')}
              grow={!wide}
              busy={form.busy}
              onPress={form.submit}
            />
          </ActionRow>
        </>
      }
    >
      <OfflineBanner message={t('caseForm.offline')} />
      <Row wrap gap="lg" align="flex-start">
        <Column basis={COLUMN_WIDTH}>
          <FormText
            {...text}
            name="customerName"
            icon={User}
            label={t('field.customerName')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Column>
        <Column basis={COLUMN_WIDTH}>
          <Row wrap gap="lg" align="flex-start">
            <Column basis={HALF_WIDTH}>
              <FormText
                {...text}
                name="customerPhone"
                icon={Phone}
                label={t('field.customerPhone')}
                inputMode="tel"
              />
            </Column>
            <Column basis={HALF_WIDTH}>
              <FormChoice
                control={control}
                name="visitType"
                label={t('field.visitType')}
                options={[
                  {
                    value: 'residence',
                    icon: House,
                    label: terms('visitType.residence'),
                  },
                  {
                    value: 'office',
                    icon: Building,
                    label: terms('visitType.office'),
                  },
                ]}
              />
            </Column>
          </Row>
        </Column>
      </Row>
      <Row wrap gap="lg" align="flex-start">
        <Column basis={COLUMN_WIDTH}>
          <Controller
            control={control}
            name="address"
            render={({ field: address }) => (
              <AddressField
                ref={address.ref}
                address={address.value}
                onAddressChange={address.onChange}
                addressError={errors.address?.message}
                pin={pin}
                onPinChange={setPin}
                pinError={errors.addrLat && t('caseForm.pinMissing')}
              />
            )}
          />
        </Column>
        <Column gap="lg" basis={COLUMN_WIDTH}>
          <AssigneeField control={control} name="assigneeId" />
          <FormDate
            control={control}
            name="dueDate"
            label={t('field.dueDate')}
            min={dates.today}
          />
          <Controller
            control={control}
            name="client"
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <ClientInput
                ref={ref}
                value={value ?? ''}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormText
            {...text}
            optional
            name="clientReference"
            icon={Hash}
            label={t('field.clientReference')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText
            {...text}
            optional
            name="reference"
            icon={Hash}
            label={t('field.reference')}
            hint={options.editing ? undefined : t('caseForm.referenceHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText
            {...text}
            optional
            multiline
            name="instructions"
            label={t('field.instructions')}
            hint={t('caseForm.instructionsHint')}
          />
        </Column>
      </Row>
    </Screen>
  );
}
