import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';

const CountRow = ({ icon, label, count }) => (
  <View accessible aria-label={`${label} ${count}`}>
    <ListRow icon={icon} label={label}>
      <AppText variant="numberSmall" color={count > 0 ? 'text' : 'textSecondary'}>
        {count}
      </AppText>
    </ListRow>
  </View>
);

export default CountRow;
