import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { findCurrentEntry } from '../../features/widget/widgetTimeline';
import AndroidWidgetView from './AndroidWidgetView';

// The name of the Kotlin provider class.
const WIDGET_NAME = 'NextGameWidget';

export const createWidget = () => {
  // Null in a new process, where the registered task writes it.
  let timeline = null;

  const drawWidgets = () =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width, height }) => (
        <AndroidWidgetView
          entry={findCurrentEntry(timeline, Date.now())}
          width={width}
          height={height}
        />
      ),
    });

  return {
    writeTimeline: (newTimeline) => {
      timeline = newTimeline;
      return drawWidgets();
    },

    /** Runs `task` when a widget is added or resized, every 30 minutes, and after KST midnight. */
    registerTask: (task) =>
      registerWidgetTaskHandler(async ({ widgetAction }) => {
        if (widgetAction === 'WIDGET_DELETED') {
          return;
        }
        if (timeline) {
          await drawWidgets();
        }
        await task();
      }),
  };
};
