import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../store/ServicesContext';
import { selectIsLiveOn } from '../../liveScore/liveScoreSelectors';
import { selectIsResultPushOn } from '../notificationSlice';
import { useGameDayToggle } from '../useGameDayToggle';
import { usePermissions } from '../usePermissions';
import PermissionNotice from './PermissionNotice';

const PLATFORM_KEY = Platform.OS === 'ios' ? 'notification.ios' : 'notification.android';

const GameDaySettings = () => {
  const { t } = useTranslation();
  const { lockScreen, systemSettings } = useServices();
  const isLiveOn = useSelector(selectIsLiveOn);
  const isResultPushOn = useSelector(selectIsResultPushOn);
  const { areNotificationsDenied, isLockScreenDenied, isAutoStartDenied, requestPermission } =
    usePermissions();
  const setToggle = useGameDayToggle(requestPermission);

  const renderDenial = (messageKey) => (
    <PermissionNotice
      label={t('notification.allowInSettings')}
      message={t(messageKey)}
      onPress={() => systemSettings.openAppSettings()}
    />
  );

  const renderLiveNotice = () => {
    if (areNotificationsDenied) {
      return renderDenial('notification.denied');
    }
    if (isLockScreenDenied) {
      return renderDenial(`${PLATFORM_KEY}.lockScreenDenied`);
    }
    return (
      isAutoStartDenied && (
        <PermissionNotice
          label={t('notification.allowAutoStart')}
          message={t('notification.autoStartDenied')}
          onPress={() => lockScreen.openAutoStartSettings()}
        />
      )
    );
  };

  return (
    <ListGroup title={t('notification.title')}>
      <View>
        <SwitchRow
          icon="scoreboard"
          label={t('liveScore.title')}
          description={t(`${PLATFORM_KEY}.liveHint`)}
          isOn={isLiveOn}
          onChange={(isOn) => setToggle('liveOn', isOn)}
        />
        {isLiveOn && renderLiveNotice()}
      </View>
      <View>
        <SwitchRow
          icon="bell-ring"
          label={t('notification.results')}
          description={t(`${PLATFORM_KEY}.resultHint`)}
          isOn={isResultPushOn}
          onChange={(isOn) => setToggle('resultPushOn', isOn)}
        />
        {isResultPushOn && areNotificationsDenied && renderDenial('notification.denied')}
      </View>
    </ListGroup>
  );
};

export default GameDaySettings;
