import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listSkills, profileLimits } from '../../utils/profileForm';
import { AppButton, TextField } from '../common';
import SkillChip from './SkillChip';

/**
 * `value` is `{ added, draft }`. The draft is split only when it is submitted:
 * splitting at each typed comma would interrupt an IME conversion.
 */
export default function SkillsField({ value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const { added, draft } = value;

  function addDraft() {
    if (fieldProps.error) return;
    onChangeText({ added: listSkills(value), draft: '' });
  }

  function removeSkill(skill) {
    onChangeText({ added: added.filter(other => other !== skill), draft });
  }

  const addButton = (
    <AppButton
      variant="link"
      icon="add"
      label={t('profile.addSkill')}
      onPress={addDraft}
    />
  );

  return (
    <View className="gap-1">
      <TextField
        {...fieldProps}
        value={draft}
        placeholder={t('profile.skillExample')}
        hint={t('profile.skillHint', {
          skillCount: added.length,
          maxItems: profileLimits.skills.maxItems,
        })}
        trailing={addButton}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={text => onChangeText({ added, draft: text })}
        onSubmitEditing={addDraft}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {added.map(skill => (
          <SkillChip
            key={skill}
            skill={skill}
            onRemove={() => removeSkill(skill)}
          />
        ))}
      </View>
    </View>
  );
}
