import { NAME_RULE } from '@buzzerlog/common/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DiscardGuard from '../../../components/DiscardGuard';
import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import StackHeader from '../../../components/StackHeader';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { createTextSchema } from '../../../utils/textSchema';
import { selectTagsByUse } from '../../attendance/attendanceSelectors';
import { isSameName, TAG_ICONS } from '../../attendance/tags';
import ReplaceTagDialog from '../components/ReplaceTagDialog';
import { renameTag, replaceTag } from '../tagThunks';

const FORM_SCHEMA = object({ name: createTextSchema(NAME_RULE) });

const TagEditScreen = ({ navigation, route }) => {
  const { kind, tag } = route.params;
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const otherTags = useSelector((state) => selectTagsByUse(state, kind)).filter(
    ({ id }) => id !== tag.id,
  );
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: yupResolver(FORM_SCHEMA),
    defaultValues: { name: tag.name },
  });
  const [confirmation, setConfirmation] = useState(null); // null | { replacement }
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const handleSave = handleSubmit(async ({ name }) => {
    const sameNameTag = otherTags.find((otherTag) => isSameName(otherTag.name, name));
    if (sameNameTag) {
      setConfirmation({ replacement: sameNameTag });
    } else {
      setIsSaved(await dispatchWrite(renameTag({ kind, tagId: tag.id, name })));
    }
  });

  const handleConfirm = async () => {
    const replacementId = confirmation.replacement?.id ?? null;
    setConfirmation(null);
    setIsSaved(await dispatchWrite(replaceTag({ kind, tagId: tag.id, replacementId })));
  };

  return (
    <Screen footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <StackHeader title={tag.name}>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('common.delete')}
          onPress={() => setConfirmation({ replacement: null })}
        />
      </StackHeader>
      <ScrollContent>
        <Section icon={TAG_ICONS[kind]} title={t('tag.name')}>
          <FormTextField
            control={control}
            name="name"
            rule={NAME_RULE}
            label={t('tag.name')}
            autoCorrect={false}
          />
        </Section>
        {otherTags.length > 0 && (
          <Section icon="call-merge" title={t('tag.mergeInto')}>
            <ChipRow>
              {otherTags.map((otherTag) => (
                <Chip
                  key={otherTag.id}
                  role="button"
                  label={otherTag.name}
                  onPress={() => setConfirmation({ replacement: otherTag })}
                />
              ))}
            </ChipRow>
          </Section>
        )}
      </ScrollContent>
      {confirmation && (
        <ReplaceTagDialog
          tag={tag}
          replacement={confirmation.replacement}
          onConfirm={handleConfirm}
          onCancel={() => setConfirmation(null)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
};

export default TagEditScreen;
