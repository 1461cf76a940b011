import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { palettes, type Scheme } from '../constants/colors';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  scheme: Scheme;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
  onError: () => void;
  /** Draws the control that opens the picker, where the picker is a dialog. */
  renderOpener: (open: () => void) => ReactNode;
}

export type DateTimeField = ComponentType<DateTimeFieldProps>;

/** The platform's own picker: set into the page on iOS, a dialog on Android. */
export function DeviceDateTimeField(props: DateTimeFieldProps) {
  const { mode, label, value, scheme, uses24HourClock, onChange, onError, renderOpener } = props;
  const onValueChange = (_event: unknown, picked: Date) => onChange(picked);

  if (Platform.OS === 'android') {
    return renderOpener(() =>
      DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour: uses24HourClock,
        onValueChange,
        onError,
      }),
    );
  }
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      accentColor={palettes[scheme].done}
      accessibilityLabel={label}
      onValueChange={onValueChange}
    />
  );
}
