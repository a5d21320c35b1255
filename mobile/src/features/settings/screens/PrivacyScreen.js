import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';

// Group and topic names are keys of the `privacy` translations.
const TOPIC_ICONS_BY_GROUP = {
  phone: { tickets: 'ticket', settings: 'cog' },
  server: { account: 'email', profile: 'podium', friends: 'account-multiple', alerts: 'bell' },
  anonymous: { usage: 'counter' },
  control: { deletion: 'trash-can' },
};

const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <ScrollContent>
        <AppText color="textSecondary">{t('privacy.summary')}</AppText>
        {Object.entries(TOPIC_ICONS_BY_GROUP).map(([group, iconsByTopic]) => (
          <ListGroup key={group} title={t(`privacy.group.${group}`)}>
            {Object.entries(iconsByTopic).map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                label={t(`privacy.${topic}.label`)}
                description={t(`privacy.${topic}.description`)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default PrivacyScreen;
