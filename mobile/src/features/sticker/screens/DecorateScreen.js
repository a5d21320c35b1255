import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import DiscardGuard from '../../../components/DiscardGuard';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { sizes, spacing } from '../../../theme/theme';
import { selectTicket } from '../../attendance/attendanceSelectors';
import {
  getTicketColor,
  TICKET_HEIGHT,
  TICKET_WIDTH,
} from '../../attendance/components/ticket/ticketLayout';
import PreviewArea from '../../share/components/PreviewArea';
import EditorToolbar from '../components/EditorToolbar';
import StickerCanvas from '../components/StickerCanvas';
import StickerTray from '../components/StickerTray';
import { createEditorState, editorReducer, hasEditorChanges } from '../stickerEditor';
import { MAX_STICKER_COUNT } from '../stickerShapes';
import { saveStickers } from '../stickerThunks';
import { CANVAS_PADDING } from '../useStickerGestures';

const DecorateScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const ticket = useSelector((state) => selectTicket(state, route.params.attendanceId));
  const [editor, dispatchEdit] = useReducer(editorReducer, ticket.stickers, createEditorState);
  const [saveStatus, setSaveStatus] = useState('unsaved');

  // An effect, so that DiscardGuard has rendered without changes before the screen closes.
  useEffect(() => {
    if (saveStatus === 'saved') {
      navigation.goBack();
    }
  }, [navigation, saveStatus]);

  const handleDone = async () => {
    setSaveStatus('saving');
    const isSaved =
      !hasEditorChanges(editor) ||
      (await dispatchWrite(saveStickers(ticket.id, editor.placements)));
    setSaveStatus(isSaved ? 'saved' : 'unsaved');
  };

  return (
    <Screen>
      <StackHeader title={t('sticker.decorate')}>
        <Button
          label={t('common.done')}
          isBusy={saveStatus !== 'unsaved'}
          onPress={handleDone}
          style={styles.done}
        />
      </StackHeader>
      <GestureHandlerRootView>
        <PreviewArea
          aspectRatio={TICKET_WIDTH / TICKET_HEIGHT}
          margin={CANVAS_PADDING}
          renderContent={(width) => (
            <StickerCanvas
              ticket={ticket}
              width={width}
              editor={editor}
              dispatchEdit={dispatchEdit}
            />
          )}
        />
        {editor.isLimitShown && (
          <View style={styles.limit}>
            <Banner
              message={t('sticker.limitReached', { limit: MAX_STICKER_COUNT })}
              onDismiss={() => dispatchEdit({ type: 'dismissLimit' })}
            />
          </View>
        )}
      </GestureHandlerRootView>
      <EditorToolbar editor={editor} dispatchEdit={dispatchEdit} />
      <StickerTray
        teamColor={getTicketColor(ticket)}
        onAdd={(stickerKey) => dispatchEdit({ type: 'add', id: createUuid(), stickerKey })}
      />
      <DiscardGuard hasChanges={hasEditorChanges(editor) && saveStatus !== 'saved'} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  done: { minHeight: sizes.touchTarget, marginRight: spacing.md, paddingHorizontal: spacing.lg },
  limit: { position: 'absolute', right: spacing.gutter, bottom: spacing.sm, left: spacing.gutter },
});

export default DecorateScreen;
