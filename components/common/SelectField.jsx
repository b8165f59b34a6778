import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import FieldFrame, { getFieldBoxClassName } from './FieldFrame';
import Icon from './Icon';
import OptionSheet from './OptionSheet';
import Touchable from './Touchable';

/** `options` are `{ value, label }`. */
export default function SelectField({
  options,
  value,
  onChange,
  ...frameProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  const text =
    options.find(option => option.value === value)?.label ?? t('common.choose');

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={`flex-row items-center gap-1 ${getFieldBoxClassName({ hasError: Boolean(error) })}`}
      >
        <AppText
          variant="input"
          color={value ? 'primary' : 'textMuted'}
          className="flex-1"
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
