import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GROUPS, STAGES } from '../../utils/candidates';
import { formatNumber } from '../../utils/formatting';
import { ChipBar, FilterChip, OptionSheet, SearchField } from '../common';

/** The selected group's chip shows `matchCount`. */
export default function CandidateFilters({ filters, matchCount, onChange }) {
  const { t } = useTranslation();
  const [isChoosingStage, setIsChoosingStage] = useState(false);
  const stageOptions = [
    { value: null, label: t('candidates.allStages') },
    ...STAGES.map(value => ({ value, label: t(`candidates.stages.${value}`) })),
  ];

  function formatGroup(group) {
    const label = t(`candidates.groups.${group}`);
    if (group !== filters.group) return label;
    return `${label} ${formatNumber(matchCount)}`;
  }

  return (
    <View className="gap-1 pt-1">
      <SearchField
        placeholder={t('candidates.searchPlaceholder')}
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <ChipBar>
        <View
          role="radiogroup"
          aria-label={t('candidates.groupLabel')}
          className="flex-row gap-2"
        >
          {GROUPS.map(group => (
            <FilterChip
              key={group}
              role="radio"
              label={formatGroup(group)}
              selected={group === filters.group}
              onPress={() => onChange({ ...filters, group })}
            />
          ))}
        </View>
        <FilterChip
          role="button"
          label={t(
            filters.stage
              ? `candidates.stages.${filters.stage}`
              : 'candidates.stage',
          )}
          selected={filters.stage !== null}
          onPress={() => setIsChoosingStage(true)}
        />
      </ChipBar>
      {isChoosingStage && (
        <OptionSheet
          title={t('candidates.stage')}
          options={stageOptions}
          value={filters.stage}
          onChange={stage => onChange({ ...filters, stage })}
          onDismiss={() => setIsChoosingStage(false)}
        />
      )}
    </View>
  );
}
