import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';

export default function SkillChip({ skill, onRemove }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('profile.removeSkill', { skill })}
      className="min-h-touchTarget max-w-full justify-center py-1"
      onPress={onRemove}
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-[18px] border border-divider bg-surface py-1 pl-3.5 pr-2.5">
        <AppText variant="secondaryStrong" className="shrink">
          {skill}
        </AppText>
        <Icon name="close" size={16} color="textMuted" />
      </View>
    </Touchable>
  );
}
