import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, Pressable } from 'react-native';
import type { DatePickerProps } from '../views';

/** A dialog on Android, and a calendar that unfolds under the field on iOS. */
export function CalendarPicker({
  label,
  value,
  min,
  max,
  dark,
  onChange,
  children,
}: DatePickerProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        {children}
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          value={value ? parseISO(value) : new Date()}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            // In local time, because toISOString can shift the day.
            onChange(lightFormat(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </>
  );
}
