import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import ScrollContent from '../../../mobile/src/components/ScrollContent';

/** Renders content that is scrolled to 100 and ends at 400 on screen. Returns its `scrollTo`. */
const renderWithFocusedInput = ({ inputBottom, isInputInside = true }) => {
  render(<ScrollContent />);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  const scrollView = Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
    scrollTop: 100,
    contains: () => isInputInside,
    getBoundingClientRect: () => ({ bottom: 400 }),
    scrollTo: jest.fn(),
  });
  return scrollView.scrollTo;
};

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('an input under the keyboard is scrolled to 32 above it', () => {
  const scrollTo = renderWithFocusedInput({ inputBottom: 600 });

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 332 }]]);
});

test('an input that is visible above the keyboard is not scrolled', () => {
  const scrollTo = renderWithFocusedInput({ inputBottom: 300 });

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input outside the content does not scroll it', () => {
  const scrollTo = renderWithFocusedInput({ inputBottom: 600, isInputInside: false });

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

test.each(['layout', 'contentSizeChange'])(
  'a %s event with the keyboard open scrolls to the input',
  (eventName) => {
    showKeyboard();
    const scrollTo = renderWithFocusedInput({ inputBottom: 420 });

    fireEvent(screen.root, eventName);

    expect(scrollTo.mock.calls).toEqual([[{ y: 152 }]]);
  },
);

test('a layout event with the keyboard closed does not scroll', () => {
  const scrollTo = renderWithFocusedInput({ inputBottom: 600 });

  fireEvent(screen.root, 'layout');

  expect(scrollTo).not.toHaveBeenCalled();
});
