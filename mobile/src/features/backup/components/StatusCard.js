import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';

const StatusCard = ({ icon, title, message }) => (
  <Card isHighlighted accessible role="alert" aria-live="polite" style={styles.card}>
    <ListRow icon={icon} label={title} description={message} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0 },
});

export default StatusCard;
