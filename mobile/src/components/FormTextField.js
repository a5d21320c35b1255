import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A TextField for the form field `name`, whose schema is `createTextSchema(rule)`. */
const FormTextField = ({ control, name, rule, ...textFieldProps }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      lengthLimit={rule.maxLength}
      errorMessage={fieldState.error && t(`common.textError.${fieldState.error.message}`, rule)}
      onChangeText={field.onChange}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
