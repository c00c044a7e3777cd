import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhonePicker } from '../../components/fields/PhonePicker';
import { launch, press, shown } from '../app/driver';
import { fakePhone } from '../fakePhone';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="system picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

async function pickInSystemPicker(picked) {
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  } else {
    fireEvent(screen.getByTestId('system picker'), 'valueChange', {}, picked);
    await press('Done');
  }
}

test.each([
  ['Time date: Today', 'Mon 4 May, 12:00'],
  ['Time: 12:00', 'Today, 10 May, 08:15'],
])('picking 4 May 08:15 from "%s" changes only that part, to %s', async (button, expected) => {
  await launch(await fakePhone(), PhonePicker);
  await press('Add behavior');

  await press(button);
  await pickInSystemPicker(new Date(2026, 4, 4, 8, 15));

  expect(await shown(expected)).toBeVisible();
});
