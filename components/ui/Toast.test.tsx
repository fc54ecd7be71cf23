import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { ToastHost } from './Toast';

test('a toast stays above the open keyboard', () => {
  useKeyboardState.mockImplementation((selectState) =>
    selectState({ isVisible: true, height: 300 })
  );

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});
