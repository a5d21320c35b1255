import { buildTestTimeline } from '../support/gameDay';
import { buildFixture } from '../support/testData';

const TIMELINE = buildTestTimeline([buildFixture({ date: '2027-01-10', status: 'scheduled' })]);

const listTexts = ({ props, children }) => [props.text ?? [], children.flatMap(listTexts)].flat();

/** Loads the adapter and its library over a mock of the native module, with one placed widget. */
const loadWidget = (width = 160) => {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const drawWidgetById = jest.fn();
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async () => [{ widgetId: 1, width, height: 160 }],
  };
  return {
    widget: require('../../../mobile/src/services/widget/widget.android').createWidget(),
    readDrawnTree: () => drawWidgetById.mock.lastCall[0].light,
    emitAction: (widgetAction) => registerHeadlessTask.mock.lastCall[1]()({ widgetAction }),
  };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:50:00+09:00') }));
afterEach(() => jest.useRealTimers());

test('a square widget draws the crest, day count, opponent and date', async () => {
  const { widget, readDrawnTree } = loadWidget();

  await widget.writeTimeline(TIMELINE);

  expect(listTexts(readDrawnTree())).toEqual([
    'SS',
    'Home',
    'D-2',
    'vs Samsung',
    'Sun, Jan 10 · 19:00',
  ]);
});

test('a wide widget adds the arena', async () => {
  const { widget, readDrawnTree } = loadWidget(330);

  await widget.writeTimeline(TIMELINE);

  expect(listTexts(readDrawnTree())).toContain('Anyang Jung Kwan Jang Arena');
});

test('the widget is one labelled control that opens the app', async () => {
  const { widget, readDrawnTree } = loadWidget();

  await widget.writeTimeline(TIMELINE);

  expect(readDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: 'D-2, vs Samsung, Sun, Jan 10 · 19:00',
  });
});

test('a win turns the widget yellow', async () => {
  const { widget, readDrawnTree } = loadWidget();

  await widget.writeTimeline(buildTestTimeline([buildFixture({ date: '2027-01-08' })]));

  expect(readDrawnTree().props.backgroundColor).toBe('#FFCC00');
});

test('an update after midnight draws the next entry without a new timeline', async () => {
  const { widget, readDrawnTree, emitAction } = loadWidget();
  widget.registerTask(async () => {});
  await widget.writeTimeline(TIMELINE);
  jest.setSystemTime(Date.parse('2027-01-09T00:05:00+09:00'));

  await emitAction('WIDGET_UPDATE');

  expect(listTexts(readDrawnTree())).toContain('D-1');
});

test('a widget added in a new process draws what the task writes', async () => {
  const { widget, readDrawnTree, emitAction } = loadWidget();
  widget.registerTask(() => widget.writeTimeline(TIMELINE));

  await emitAction('WIDGET_ADDED');

  expect(listTexts(readDrawnTree())).toContain('D-2');
});

test('deleting a widget does not run the task', async () => {
  const { widget, emitAction } = loadWidget();
  const task = jest.fn();
  widget.registerTask(task);

  await emitAction('WIDGET_DELETED');

  expect(task).not.toHaveBeenCalled();
});
