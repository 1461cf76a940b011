import { format } from 'date-fns/format';
import { useState } from 'react';

import { palettes } from '../../src/constants/colors';
import { fontFamily } from '../../src/constants/typography';
import type { DateTimeFieldProps } from '../../src/services/dateTimeField';

/** The browser's own input, in the place of the phone's picker. */
export function BrowserDateTimeField({ mode, label, value, scheme, onChange }: DateTimeFieldProps) {
  // The input reads as empty while a part of it is being retyped.
  const [halfTyped, setHalfTyped] = useState(false);
  const [date, time] = [format(value, 'yyyy-MM-dd'), format(value, 'HH:mm')];
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ? '' : { date, time }[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={{
        maxWidth: '100%',
        minHeight: 48,
        padding: 0,
        border: 0,
        background: 'none',
        color: palettes[scheme].text,
        fontFamily: fontFamily.regular,
        fontSize: mode === 'time' ? 40 : 24,
        WebkitTextSizeAdjust: '100%',
      }}
      onBlur={() => setHalfTyped(false)}
      onChange={({ target: { value: typed } }) => {
        setHalfTyped(!typed);
        if (typed) onChange(new Date(mode === 'date' ? `${typed}T${time}` : `${date}T${typed}`));
      }}
    />
  );
}
