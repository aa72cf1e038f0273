import { useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, FONT_FAMILIES, SPACE } from '@/components/theme/tokens';
import type { NativePickerProps } from '@/platform/nativeControls';

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
  label,
  minimumDate,
  maximumDate,
}: NativePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: SPACE.lg,
        border: 'none',
        borderRadius: CORNER_RADIUS.control,
        font: `17px ${FONT_FAMILIES.semibold}`,
        color: colors.text,
        background: colors.surface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
