import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import { SetInput } from './SetInput';

/** A new `mountKey` discards the typed text and keeps the stored value, as reopening an editor does. */
function StatefulInput({ field = 'weightKg', units = 'metric', mountKey }) {
  const [value, setValue] = useState(null);
  return (
    <I18nextProvider i18n={i18n}>
      <SetInput
        key={mountKey}
        field={field}
        label="Value"
        units={units}
        value={value}
        defaultValue={null}
        onChange={setValue}
      />
    </I18nextProvider>
  );
}

function getInput() {
  return screen.getByLabelText('Value');
}

function typeText(text) {
  for (const character of text) {
    fireEvent.changeText(getInput(), getInput().props.value + character);
  }
}

test('a typed weight is converted when the units change', () => {
  render(<StatefulInput units="imperial" />);
  typeText('115');

  screen.rerender(<StatefulInput units="metric" />);

  expect(getInput()).toHaveDisplayValue('52.16');
});

test('233 lb is still 233 after switching units ten times', () => {
  render(<StatefulInput units="imperial" />);
  typeText('233');

  for (let switchCount = 0; switchCount < 10; switchCount++) {
    screen.rerender(<StatefulInput units="metric" mountKey="metric" />);
    screen.rerender(<StatefulInput units="imperial" mountKey="imperial" />);
  }

  expect(getInput()).toHaveDisplayValue('233');
});

test('a decimal comma stays while it is being typed', () => {
  render(<StatefulInput />);

  typeText('65,5');

  expect(getInput()).toHaveDisplayValue('65,5');
});

test('digits typed into a time field fill it from the right', () => {
  render(<StatefulInput field="seconds" />);

  typeText('1230');

  expect(getInput()).toHaveDisplayValue('12:30');
});
