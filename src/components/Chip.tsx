import { corners, space } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { type Glyph, Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  leading?: Glyph;
  trailing?: Glyph;
}

export function Chip(props: ChipProps) {
  const { label, selected = false, leading, trailing, role = 'button', style, ...rest } = props;
  const styles = useStyles();
  const tone = selected ? 'onSelected' : 'text';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {leading && <Icon glyph={leading} size={16} tone={tone} />}
      <Text size="small" face="medium" tone={tone}>
        {label}
      </Text>
      {trailing && <Icon glyph={trailing} size={16} tone={tone} />}
    </Touchable>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips of which exactly one is chosen. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
