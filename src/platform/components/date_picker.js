import {Platform} from 'react-native';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {Chip} from '../../components/common/chip';
import {useTheme} from '../../theme/theme';

const PATTERN_BY_MODE = {date: 'MMM d, yyyy', time: 'HH:mm'};

/** A compact field that opens the system picker. iOS has one; Android has only the dialog. */
export function DatePicker({mode, value, onChange, accessibilityLabel}) {
  const {colors, isDark} = useTheme();
  const pickerProps = {mode, value, onValueChange: (event, date) => onChange(date)};

  if (Platform.OS === 'android') {
    const label = format(value, PATTERN_BY_MODE[mode]);
    return (
      <Chip
        label={label}
        accessibilityLabel={`${accessibilityLabel}, ${label}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
