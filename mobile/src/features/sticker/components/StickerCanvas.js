import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import TicketCard from '../../attendance/components/ticket/TicketCard';
import { TICKET_WIDTH } from '../../attendance/components/ticket/ticketLayout';
import { CANVAS_PADDING, useStickerGestures } from '../useStickerGestures';
import EditableSticker from './EditableSticker';
import SelectionFrame from './SelectionFrame';

/** The ticket at `width` with the editor's placements in place of its stored ones. */
const StickerCanvas = ({ ticket, width, editor: { placements, selectedId }, dispatchEdit }) => {
  const unit = width / TICKET_WIDTH;
  const { gesture, scene } = useStickerGestures({ placements, selectedId, unit, dispatchEdit });

  const renderSticker = (placement, teamColor) => (
    <EditableSticker
      key={placement.id}
      placement={placement}
      teamColor={teamColor}
      scene={scene}
      dispatchEdit={dispatchEdit}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <View>
          <TicketCard
            ticket={{ ...ticket, stickers: placements }}
            width={width}
            renderSticker={renderSticker}
          />
          <SelectionFrame scene={scene} unit={unit} />
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  canvas: { padding: CANVAS_PADDING },
});

export default StickerCanvas;
