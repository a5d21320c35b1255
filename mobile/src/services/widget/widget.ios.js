import { NativeModules } from 'react-native';

export const createWidget = () => {
  const { WidgetBridge } = NativeModules;
  return {
    writeTimeline: (timeline) => WidgetBridge.writeTimeline(JSON.stringify(timeline)),

    // The WidgetKit extension runs the timeline's result checks itself, without JavaScript.
    registerTask: () => {},
  };
};
