import { findTextError, NAME_RULE, toComparisonKey } from '@buzzerlog/common/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import Section from '../../../components/Section';
import { getTagFieldNames } from '../attendanceForm';
import { selectTagsByUse } from '../attendanceSelectors';
import { isSameName, TAG_ICONS } from '../tags';

const MAX_SUGGESTION_COUNT = 10;

/** Chips for the most used tags of `kind`, narrowed by the input, which also adds a new one. */
const TagField = ({ control, kind }) => {
  const { t } = useTranslation();
  const existingNames = useSelector((state) => selectTagsByUse(state, kind)).map((tag) => tag.name);
  const { field: namesField } = useController({ control, name: `${kind}.names` });
  const { field: draftField } = useController({ control, name: `${kind}.draft` });
  const names = namesField.value;
  const draft = draftField.value;
  const isDraftValid = findTextError(draft, NAME_RULE) === null;

  const suggestedNames = existingNames
    .filter((name) => toComparisonKey(name).includes(toComparisonKey(draft)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const chipNames = [...new Set([...suggestedNames, ...names])];

  const addName = (name) => {
    namesField.onChange(getTagFieldNames({ names, draft: name }));
    draftField.onChange('');
  };

  const handleChipPress = (name) => {
    if (names.includes(name)) {
      namesField.onChange(names.filter((selectedName) => selectedName !== name));
    } else {
      addName(name);
    }
  };

  const handleDraftSubmit = () => {
    if (isDraftValid) {
      addName(existingNames.find((name) => isSameName(name, draft)) ?? draft);
    }
  };

  return (
    <Section icon={TAG_ICONS[kind]} title={t(`attendance.${kind}.title`)}>
      {chipNames.length > 0 && (
        <ChipRow>
          {chipNames.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={names.includes(name)}
              onPress={() => handleChipPress(name)}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name={`${kind}.draft`}
        rule={NAME_RULE}
        label={t(`attendance.${kind}.title`)}
        placeholder={t(`attendance.${kind}.placeholder`)}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleDraftSubmit}
        trailingAction={
          <IconButton
            icon="plus-circle"
            color="accentText"
            label={t(`attendance.${kind}.add`)}
            isDisabled={!isDraftValid}
            onPress={handleDraftSubmit}
          />
        }
      />
    </Section>
  );
};

export default TagField;
