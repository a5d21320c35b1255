import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import { spacing } from '../../../theme/theme';
import { selectTagsByUse } from '../../attendance/attendanceSelectors';
import { selectTagsByKind } from '../../attendance/attendanceSlice';
import { TAG_ICONS } from '../../attendance/tags';

const TagListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [kind, setKind] = useState('companion');
  const tags = useSelector((state) => selectTagsByUse(state, kind));
  const tabs = Object.entries(useSelector(selectTagsByKind)).map(([value, tagsById]) => ({
    value,
    label: t(`attendance.${value}.title`),
    count: Object.keys(tagsById).length,
  }));

  const renderRow = (tag) => (
    <ListRow
      key={tag.id}
      icon={TAG_ICONS[kind]}
      label={tag.name}
      description={t('tag.useCount', { count: tag.useCount })}
      onPress={() => navigation.navigate('TagEdit', { kind, tag })}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('tag.title')} />
      <View style={styles.tabs}>
        <UnderlineTabs tabs={tabs} value={kind} onChange={setKind} />
      </View>
      <ScrollContent>
        {tags.length === 0 ? (
          <EmptyState
            icon={TAG_ICONS[kind]}
            title={t('tag.emptyTitle')}
            message={t('tag.emptyMessage')}
          />
        ) : (
          <ListGroup>{tags.map(renderRow)}</ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.gutter },
});

export default TagListScreen;
