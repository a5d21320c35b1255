import { Text } from 'react-native';
import { fonts, ticketColors } from '../../../theme/theme';
import ImageBackdrop from './ImageBackdrop';

export const STORY_IMAGE_SIZE = { width: 1080, height: 1920 };

/** A 9:16 image that centres `children` above the BuzzerLog mark. */
const StoryFrame = ({ color, width, children }) => {
  const height = (width * STORY_IMAGE_SIZE.height) / STORY_IMAGE_SIZE.width;
  const markStyle = {
    marginTop: width * 0.04,
    fontFamily: fonts.display,
    fontSize: width * 0.045,
    lineHeight: width * 0.06,
    color: ticketColors.text,
  };

  return (
    <ImageBackdrop color={color} width={width} height={height}>
      {children}
      <Text allowFontScaling={false} style={markStyle}>
        Buzzer<Text style={{ color: ticketColors.accent }}>Log</Text>
      </Text>
    </ImageBackdrop>
  );
};

export default StoryFrame;
