import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFieldError } from '../../utils/formFields';
import { profileLimits, REQUIRED_FIELD_NAMES } from '../../utils/profileForm';
import { SelectField, TextField } from '../common';

// Other errors wait for the field to be left, since unfinished input has them.
const IMMEDIATE_ERROR_CODES = ['too_long', 'too_many'];

/**
 * Binds the form's field `name` to a control: a SelectField with `options`, or
 * else `component`, which takes a TextField's props.
 */
export default function ProfileField({
  name,
  registerField,
  component: Input = TextField,
  options,
  ...inputProps
}) {
  const { t } = useTranslation();
  const formik = useFormikContext();
  const label = t(`profileFields.${name}`);
  const errorCode = formik.errors[name];

  function getErrorText() {
    if (errorCode === 'required') {
      const key = options
        ? 'profile.selectionRequired'
        : 'fieldErrors.required';
      return formik.submitCount > 0 && t(key, { label });
    }
    const isDue =
      formik.touched[name] || IMMEDIATE_ERROR_CODES.includes(errorCode);
    return isDue && formatFieldError(errorCode, profileLimits[name]);
  }

  const setValue = value => formik.setFieldValue(name, value);
  const fieldProps = {
    label,
    required: REQUIRED_FIELD_NAMES.includes(name),
    error: errorCode && getErrorText(),
    value: formik.values[name],
  };

  return (
    <View ref={view => registerField(name, view)} collapsable={false}>
      {options ? (
        <SelectField {...fieldProps} options={options} onChange={setValue} />
      ) : (
        <Input
          {...fieldProps}
          {...inputProps}
          onChangeText={setValue}
          onBlur={() => formik.setFieldTouched(name)}
        />
      )}
    </View>
  );
}
