import { TextInput } from 'react-native';

const FakeDatePicker = ({ date, onConfirm }) => (
  <TextInput aria-label="Calendar date" defaultValue={date} onChangeText={onConfirm} />
);

export default FakeDatePicker;
