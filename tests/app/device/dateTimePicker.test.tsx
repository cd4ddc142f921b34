import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDateTimePicker } from '../../../src/services/device/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

function createPicker(onChange = jest.fn()) {
  const { Picker } = nativeDateTimePicker;
  return <Picker mode="date" value="2027-01-11" onChange={onChange} onDismiss={jest.fn()} />;
}

describeOnAndroid("Android's date dialog", () => {
  test('is not reopened when its parent renders again', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the selected date to the latest onChange', () => {
    const onChange = jest.fn();
    render(createPicker());
    screen.rerender(createPicker(onChange));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, new Date(2027, 1, 3));

    expect(onChange).toHaveBeenCalledWith('2027-02-03');
  });

  test('closes on unmount', () => {
    render(createPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
