import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import PreviewArea from '../../share/components/PreviewArea';
import ShareImageControls from '../../share/components/ShareImageControls';
import NoResultsState from '../../stats/components/NoResultsState';
import { selectSeasonSummary } from '../seasonSummary';
import { createSummaryImage } from '../summaryImage';

const SeasonSummaryScreen = ({ route }) => {
  const { t } = useTranslation();
  const summary = useSelector((state) => selectSeasonSummary(state, route.params.season));
  const [areCompanionsHidden, setAreCompanionsHidden] = useState(false);
  const image = summary && createSummaryImage(summary, { areCompanionsHidden });

  const footer = summary && (
    <ShareImageControls
      image={image}
      hasCompanions={summary.charms.some(({ kind }) => kind === 'companion')}
      areCompanionsHidden={areCompanionsHidden}
      onCompanionsHiddenChange={setAreCompanionsHidden}
    />
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('seasonSummary.title')} />
      {summary ? (
        <PreviewArea
          aspectRatio={image.size.width / image.size.height}
          renderContent={(width) => image.renderContent({ width })}
        />
      ) : (
        <NoResultsState />
      )}
    </Screen>
  );
};

export default SeasonSummaryScreen;
