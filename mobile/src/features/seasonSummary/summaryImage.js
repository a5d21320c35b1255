import StoryFrame, { STORY_IMAGE_SIZE } from '../share/components/StoryFrame';
import SummaryCard from './components/SummaryCard';

const CARD_WIDTH_RATIO = 0.84;

/** Returns the `image` of a `summarizeSeason` result for `useImageCapture`. */
export const createSummaryImage = (summary, { areCompanionsHidden }) => ({
  size: STORY_IMAGE_SIZE,
  hasPhoto: false,
  renderContent: ({ width }) => (
    <StoryFrame color={summary.team.color} width={width}>
      <SummaryCard
        summary={summary}
        areCompanionsHidden={areCompanionsHidden}
        width={width * CARD_WIDTH_RATIO}
      />
    </StoryFrame>
  ),
});
