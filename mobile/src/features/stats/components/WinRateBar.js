import { calculateWinRate } from '@buzzerlog/common/winRate';
import PercentageBar from '../../../components/PercentageBar';

const WinRateBar = ({ totals }) => <PercentageBar percentage={calculateWinRate(totals) ?? 0} />;

export default WinRateBar;
