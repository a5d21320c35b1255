import AppText from './AppText';

const Wordmark = () => (
  <AppText role="heading" variant="number" maxFontSizeMultiplier={1}>
    Buzzer
    <AppText variant="number" color="accentText">
      Log
    </AppText>
  </AppText>
);

export default Wordmark;
