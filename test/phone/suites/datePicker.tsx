import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NativeModules, Platform } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { i18n } from '@/locales/i18n';
import { pressButton } from '../support/device';

const LATE_EVENING = new Date(2027, 2, 9, 23, 30);
const onChange = jest.fn();

const picker = Platform.select({
  android: {
    async selectDate(date) {
      const timestamp = date.getTime();
      NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
      NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
      await pressButton(/^Start:/);
    },
    async dismiss() {
      NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
      await pressButton(/^Start:/);
    },
  },
  ios: {
    async selectDate(date, closingLabel = 'Done') {
      await pressButton(/^Start:/);
      const nativePicker = screen.UNSAFE_getByType(DateTimePicker).findByType('RNDateTimePicker');
      fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } });
      await pressButton(closingLabel);
    },
    dismiss() {
      return this.selectDate(LATE_EVENING, 'Close');
    },
  },
});

function renderField(mode, value, limits = {}) {
  render(
    <I18nextProvider i18n={i18n}>
      <DateTimeField label="Start" mode={mode} value={value} onChange={onChange} {...limits} />
    </I18nextProvider>
  );
}

describe('the date picker', () => {
  test('reports the local date', async () => {
    renderField('date', '2027-03-03');

    await picker.selectDate(LATE_EVENING);

    expect(onChange.mock.calls).toEqual([['2027-03-09']]);
  });

  test('reports the local time', async () => {
    renderField('time', '09:00');

    await picker.selectDate(LATE_EVENING);

    expect(onChange.mock.calls).toEqual([['23:30']]);
  });

  test('reports nothing when it is dismissed', async () => {
    renderField('date', '2027-03-03');

    await picker.dismiss();

    expect(onChange).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    test.each([
      ['minimumDate', '2027-03-09'],
      ['maximumDate', '2027-03-01'],
    ])('reports the %s that it shows for a value beyond it', async (limitName, limitDate) => {
      renderField('date', '2027-03-03', { [limitName]: limitDate });

      await pressButton(/^Start:/);
      await pressButton('Done');

      expect(onChange.mock.calls).toEqual([[limitDate]]);
    });
  }
});
