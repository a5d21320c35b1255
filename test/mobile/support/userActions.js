import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Presses the control with `role` and `name`, and applies the updates that need no network. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

export const pullToRefresh = () =>
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

export const setOnline = ({ services, server }, isOnline) => {
  server.setReachable(isOnline);
  return act(async () => services.network.emitEvent(isOnline));
};

export const resumeApp = ({ services }) => act(async () => services.appState.emitEvent(true));

export const chooseDate = async (date) => {
  await pressButton('Choose a date');
  await enterText('Calendar date', date);
};

/** Opens step 2 of Add game for the fixture whose label matches `fixtureName`. */
export const openNewForm = async (date = '2026-12-31', fixtureName = /^Jung Kwan Jang vs/) => {
  await pressButton('Add game');
  await chooseDate(date);
  await pressButton(fixtureName);
};

export const openTicket = (rowName = /^Thu, Dec 31, 2026/) => pressButton(rowName);
