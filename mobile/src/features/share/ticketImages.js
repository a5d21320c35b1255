import TicketCard from '../attendance/components/ticket/TicketCard';
import { getTicketColor } from '../attendance/components/ticket/ticketLayout';
import ImageBackdrop from './components/ImageBackdrop';
import StoryFrame, { STORY_IMAGE_SIZE } from './components/StoryFrame';

// The story's card is narrower, to stay clear of the controls that story viewers draw over it.
const LAYOUTS_BY_FORMAT = {
  ticket: { size: { width: 1080, height: 1620 }, Frame: ImageBackdrop, cardWidthRatio: 0.9 },
  story: { size: STORY_IMAGE_SIZE, Frame: StoryFrame, cardWidthRatio: 0.8 },
};

export const TICKET_IMAGE_FORMATS = Object.keys(LAYOUTS_BY_FORMAT);

/** Returns the `image` of `ticket` for `useImageCapture`. */
export const createTicketImage = (ticket, format) => {
  const { size, Frame, cardWidthRatio } = LAYOUTS_BY_FORMAT[format];
  return {
    size,
    hasPhoto: ticket.photoPath !== null,
    renderContent: ({ width, onPhotoLoadEnd }) => (
      <Frame
        color={getTicketColor(ticket)}
        width={width}
        height={(width * size.height) / size.width}
      >
        <TicketCard
          ticket={ticket}
          width={width * cardWidthRatio}
          onPhotoLoadEnd={onPhotoLoadEnd}
        />
      </Frame>
    ),
  };
};
