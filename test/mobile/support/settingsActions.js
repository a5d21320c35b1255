// Switches are found by label: Testing Library's role queries do not recognize Android's switch.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const VALUE_PROP_NAME = Platform.select({ android: 'on', ios: 'value' });

export const setSwitch = async (label, isOn) => {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', isOn));
};

export const isSwitchOn = (label) => screen.getByLabelText(label).props[VALUE_PROP_NAME];
