import Chip from './Chip';
import ChipRow from './ChipRow';

/** A single choice among `options`, each `{ value, label }`. */
const ChoiceChips = ({ label, options, value, isScrollable, onChange }) => (
  <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

export default ChoiceChips;
