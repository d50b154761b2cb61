import Calendar from 'lucide-react-native/icons/calendar';
import { fields } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates, usePlatform, useTheme } from '../../hooks';
import type { DatePickerProps } from '../../platform';
import { Text } from '../text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox } from './InputBox';

export interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'min' | 'max' | 'onChange'> {
  /** YYYY-MM-DD, or empty. */
  value: string;
}

export function DateField({
  value,
  min,
  max,
  onChange,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { DatePicker } = usePlatform();
  const dates = useDates();
  const chosen = fields.calendarDate.safeParse(value).success;
  return (
    <FieldFrame {...field}>
      <DatePicker
        label={field.label}
        value={chosen ? value : ''}
        {...{ min, max, dark, onChange }}
      >
        <InputBox
          icon={Calendar}
          invalid={Boolean(field.error)}
          compact={field.labelHidden}
        >
          <Text tone={chosen ? 'text' : 'muted'}>
            {chosen ? dates.date(value) : t('common.chooseDate')}
          </Text>
        </InputBox>
      </DatePicker>
    </FieldFrame>
  );
}
