import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipBar, FilterChip, SearchField } from '../common';
import IndustrySheet from './IndustrySheet';

export default function ExhibitorFilters({ exhibits, filters, onChange }) {
  const { t } = useTranslation();
  const [isIndustrySheetOpen, setIsIndustrySheetOpen] = useState(false);
  const { searchText, industry, engineerHiringOnly, bookmarkedOnly } = filters;
  const updateFilters = changes => onChange({ ...filters, ...changes });

  return (
    <View className="gap-1">
      <SearchField
        placeholder={t('companies.searchPlaceholder')}
        value={searchText}
        onChangeText={text => updateFilters({ searchText: text })}
      />
      <ChipBar>
        <FilterChip
          role="button"
          label={t(industry ? `industries.${industry}` : 'companies.industry')}
          selected={Boolean(industry)}
          onPress={() => setIsIndustrySheetOpen(true)}
        />
        <FilterChip
          label={t('companies.engineerHiring')}
          selected={engineerHiringOnly}
          onPress={() =>
            updateFilters({ engineerHiringOnly: !engineerHiringOnly })
          }
        />
        <FilterChip
          label={t('companies.bookmarked')}
          selected={bookmarkedOnly}
          onPress={() => updateFilters({ bookmarkedOnly: !bookmarkedOnly })}
        />
      </ChipBar>
      {isIndustrySheetOpen && (
        <IndustrySheet
          exhibits={exhibits}
          industry={industry}
          onChange={value => updateFilters({ industry: value })}
          onDismiss={() => setIsIndustrySheetOpen(false)}
        />
      )}
    </View>
  );
}
